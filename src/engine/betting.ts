'worklet';

import { calculatePayouts, convertToMoney, MONEY_SCALE } from './money';
import type { BetSides } from './sideRules';
import { createProgression, createStaking, type Progression, type Staking } from './stakingRules';
import { calculateStopLevels, findStop, type StopLevels } from './stops';
import type { Money, Outcome, RunSettings, Side, Stop, StrategyRules } from './types';

/** The constants of one strategy at one table. */
export interface BettingTerms {
  rules: StrategyRules;
  staking: Staking;
  stopLevels: StopLevels;
  /** In whole units. Infinity is no maximum. */
  tableMaximum: number;
  /** The profit of a win and the expected loss, for one unit on each outcome. */
  bets: Record<Outcome, { payout: Money; edge: number }>;
}

/** One bankroll in play. */
export interface Account {
  balance: Money;
  progression: Progression;
  stop: Stop | null;
  /** In whole units, over main and Tie bets. */
  totalWagered: number;
  /** In whole units. */
  largestStake: number;
  /** In units, not rounded. */
  expectedLoss: number;
}

/**
 * Is called after each hand is settled on the account. Stakes are in whole units, and 0 for a bet that was
 * not placed.
 */
type HandListener = (outcome: Outcome, side: Side | null, stake: number, tieStake: number) => void;

export function createBettingTerms(
  rules: StrategyRules,
  settings: RunSettings,
  edges: Record<Outcome, number>,
): BettingTerms {
  const payouts = calculatePayouts(settings.commissionPct);
  return {
    rules,
    staking: createStaking(rules),
    stopLevels: calculateStopLevels(rules),
    tableMaximum: settings.tableMaximum ?? Infinity,
    bets: {
      player: { payout: payouts.player, edge: edges.player },
      banker: { payout: payouts.banker, edge: edges.banker },
      tie: { payout: payouts.tie, edge: edges.tie },
    },
  };
}

export function createAccount({ rules, staking }: BettingTerms): Account {
  return {
    balance: convertToMoney(rules.bankroll),
    progression: createProgression(staking),
    stop: null,
    totalWagered: 0,
    largestStake: 0,
    expectedLoss: 0,
  };
}

export function copyAccount(account: Account): Account {
  return { ...account, progression: { ...account.progression } };
}

/** Places and settles the bets of one shoe on `account`, in place, until the shoe ends or a stop applies. */
export function playShoe(
  terms: BettingTerms,
  account: Account,
  outcomes: readonly Outcome[],
  sides: BetSides,
  onHand: HandListener | null,
): void {
  if (account.stop !== null) return;

  // Hermes has no JIT, so the loop reads local variables and uses comparisons in place of Math calls.
  const { rules, stopLevels, tableMaximum, bets } = terms;
  const { advanceProgression } = terms.staking;
  const { baseUnit } = rules;
  const { progression } = account;
  const flatTieStake = rules.betTie ? Math.min(baseUnit, tableMaximum) : 0;
  const lowerStopLevel = Math.max(stopLevels.bankrupt, stopLevels.stop_loss);
  const upperStopLevel = Math.min(stopLevels.take_profit, stopLevels.balance_limit);
  const handCount = outcomes.length;

  for (let handIndex = 0; handIndex < handCount; handIndex++) {
    const outcome = outcomes[handIndex];
    const side = sides[handIndex];
    let stake = 0;
    let tieStake = 0;
    if (side !== null) {
      const bet = side === 'banker' ? bets.banker : bets.player;
      const availableUnits = account.balance / MONEY_SCALE;

      stake = progression.multiplier * baseUnit;
      if (stake > tableMaximum) stake = tableMaximum;
      if (stake > availableUnits) stake = Math.floor(availableUnits);
      if (stake > account.largestStake) account.largestStake = stake;
      account.totalWagered += stake;
      account.expectedLoss += stake * bet.edge;
      if (outcome !== 'tie') {
        const isWin = outcome === side;
        account.balance += stake * (isWin ? bet.payout : -MONEY_SCALE);
        advanceProgression?.(progression, isWin);
      }

      if (flatTieStake > 0 && stake + flatTieStake <= availableUnits) {
        tieStake = flatTieStake;
        account.totalWagered += tieStake;
        account.expectedLoss += tieStake * bets.tie.edge;
        account.balance += tieStake * (outcome === 'tie' ? bets.tie.payout : -MONEY_SCALE);
      }
    }
    if (onHand !== null) onHand(outcome, side, stake, tieStake);
    if (account.balance <= lowerStopLevel || account.balance >= upperStopLevel) break;
  }
  account.stop = findStop(account.balance, stopLevels);
}

/** Converts an expected loss in units to the signed result. Subtracting from 0 avoids negative zero. */
export function calculateExpectedNet(expectedLoss: number): Money {
  return 0 - Math.round(convertToMoney(expectedLoss));
}
