import { convertToMoney } from './money';
import type { Odds } from './odds';
import { replayBets } from './replayBets';
import { calculateStopLevels, findStop } from './stops';
import type { Money, Outcome, Stop, StrategyRules } from './types';

interface StreakOptions {
  lossCount?: number;
  winCount?: number;
  tableMaximum?: number | null;
}

interface StreakResult {
  /** In whole units. Fewer than the streak's hands when a stop applied. */
  stakes: number[];
  net: Money;
  stop: Stop | null;
}

/** Plays the staking of `rules` on even-money bets through `lossCount` losses and then `winCount` wins. */
export function playStreak(
  rules: StrategyRules,
  { lossCount = 0, winCount = 0, tableMaximum = null }: StreakOptions,
): StreakResult {
  const outcomes = new Array<Outcome>(lossCount + winCount).fill('banker').fill('player', lossCount);
  const bets = replayBets(
    {
      rules: { ...rules, sideRule: 'always_player' },
      // The deck count and commission do not affect the stakes or the result of Player bets.
      settings: { deckCount: 8, commissionPct: 0, tableMaximum, shoesPerSession: 1 },
      source: { kind: 'recorded', outcomesByShoe: [outcomes] },
      checkpoints: [],
    },
    0,
  );
  const net = bets.reduce((sum, bet) => sum + bet.net, 0);
  const stop = findStop(convertToMoney(rules.bankroll) + net, calculateStopLevels(rules));
  return { stakes: bets.map(({ stake }) => stake), net, stop };
}

/**
 * Returns the probability that Player bets lose `streakLength` times in a row within `handCount` hands.
 * A tie neither extends nor ends a streak. Hands are treated as independent.
 */
export function calculateLosingStreakProbability(
  odds: Odds,
  streakLength: number,
  handCount: number,
): number {
  // probabilities[length] is the probability of a current streak of `length`, with no full streak so far.
  let probabilities = new Array<number>(streakLength).fill(0).fill(1, 0, 1);
  let streakProbability = 0;
  for (let handIndex = 0; handIndex < handCount; handIndex++) {
    const resetProbability = (1 - streakProbability) * odds.player;
    streakProbability += probabilities[streakLength - 1] * odds.banker;
    probabilities = probabilities.map(
      (probability, length, previous) =>
        probability * odds.tie + (length === 0 ? resetProbability : previous[length - 1] * odds.banker),
    );
  }
  return streakProbability;
}
