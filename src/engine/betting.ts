'worklet';

import { calculatePayouts, convertToMoney, MONEY_SCALE } from './money';
import type { BetSides } from './sideRules';
import { createProgression, createStaking, type Progression, type Staking } from './stakingRules';
import { calculateStopLevels, findStop, type StopLevels } from './stops';
import type { Money, Outcome, RunSettings, Stop, StrategyRules } from './types';

/** The constants of one strategy at one table. */
export interface BettingTerms {
  rules: StrategyRules;
  staking: Staking;
  stopLevels: StopLevels;
  /** In whole units. Infinity is no maximum. */
  tableMaximum: number;
  payouts: Record<Outcome, Money>;
  edges: Record<Outcome, number>;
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

/** Receives each settled hand. Stakes are in whole units, and 0 for a bet that was not placed. */
export type HandListener = (
  handIndex: number,
  balance: Money,
  expectedLoss: number,
  stake: number,
  tieStake: number,
) => void;

export function createBettingTerms(
  rules: StrategyRules,
  settings: RunSettings,
  edges: Record<Outcome, number>,
): BettingTerms {
  return {
    rules,
    staking: createStaking(rules),
    stopLevels: calculateStopLevels(rules),
    tableMaximum: settings.tableMaximum ?? Infinity,
    payouts: calculatePayouts(settings.commissionPct),
    edges,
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
  const { rules, stopLevels, tableMaximum, payouts, edges } = terms;
  const { advanceProgression } = terms.staking;
  const { baseUnit } = rules;
  const { progression } = account;
  const flatTieStake = rules.betTie ? Math.min(baseUnit, tableMaximum) : 0;
  const lowerStopLevel = Math.max(stopLevels.bankrupt, stopLevels.stop_loss);
  const upperStopLevel = Math.min(stopLevels.take_profit, stopLevels.balance_limit);
  const handCount = outcomes.length;
  let { balance, totalWagered, largestStake, expectedLoss } = account;

  for (let handIndex = 0; handIndex < handCount; handIndex++) {
    const side = sides[handIndex];
    let stake = 0;
    let tieStake = 0;
    if (side !== null) {
      const outcome = outcomes[handIndex];
      const isBankerBet = side === 'banker';
      const availableUnits = balance / MONEY_SCALE;

      stake = progression.multiplier * baseUnit;
      if (stake > tableMaximum) stake = tableMaximum;
      if (stake > availableUnits) stake = Math.floor(availableUnits);
      if (stake > largestStake) largestStake = stake;
      totalWagered += stake;
      expectedLoss += stake * (isBankerBet ? edges.banker : edges.player);
      if (outcome === side) {
        balance += stake * (isBankerBet ? payouts.banker : payouts.player);
        advanceProgression(progression, true);
      } else if (outcome !== 'tie') {
        balance -= stake * MONEY_SCALE;
        advanceProgression(progression, false);
      }

      if (flatTieStake > 0 && stake + flatTieStake <= availableUnits) {
        tieStake = flatTieStake;
        totalWagered += tieStake;
        expectedLoss += tieStake * edges.tie;
        balance += tieStake * (outcome === 'tie' ? payouts.tie : -MONEY_SCALE);
      }
    }
    if (onHand !== null) onHand(handIndex, balance, expectedLoss, stake, tieStake);
    if (balance <= lowerStopLevel || balance >= upperStopLevel) break;
  }

  account.balance = balance;
  account.totalWagered = totalWagered;
  account.largestStake = largestStake;
  account.expectedLoss = expectedLoss;
  account.stop = findStop(balance, stopLevels);
}

/** Converts an expected loss in units to the signed result. Subtracting from 0 avoids negative zero. */
export function calculateExpectedNet(expectedLoss: number): Money {
  return 0 - Math.round(convertToMoney(expectedLoss));
}
