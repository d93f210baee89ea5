'worklet';

import type { Money, Outcome, Side } from './types';

/** Running figures of the continuous bankroll. `wins`, `losses` and `ties` count main bets. */
export interface Statistics {
  peak: Money;
  low: Money;
  maxDrawdown: Money;
  wins: number;
  losses: number;
  ties: number;
  losingStreak: number;
  longestLosingStreak: number;
  playerHands: number;
  bankerHands: number;
  tieHands: number;
  handsPlayed: number;
}

export function createStatistics(startingBalance: Money): Statistics {
  return {
    peak: startingBalance,
    low: startingBalance,
    maxDrawdown: 0,
    wins: 0,
    losses: 0,
    ties: 0,
    losingStreak: 0,
    longestLosingStreak: 0,
    playerHands: 0,
    bankerHands: 0,
    tieHands: 0,
    handsPlayed: 0,
  };
}

/** Adds one hand to `statistics`, in place. `side` is the main bet and `balance` is after settlement. */
export function recordHand(
  statistics: Statistics,
  outcome: Outcome,
  side: Side | null,
  balance: Money,
): void {
  statistics.handsPlayed++;
  if (outcome === 'tie') {
    statistics.tieHands++;
    if (side !== null) statistics.ties++;
  } else {
    if (outcome === 'banker') statistics.bankerHands++;
    else statistics.playerHands++;

    if (outcome === side) {
      statistics.wins++;
      statistics.losingStreak = 0;
    } else if (side !== null) {
      statistics.losses++;
      const losingStreak = ++statistics.losingStreak;
      if (losingStreak > statistics.longestLosingStreak) statistics.longestLosingStreak = losingStreak;
    }
  }

  const drawdown = statistics.peak - balance;
  if (drawdown < 0) statistics.peak = balance;
  if (drawdown > statistics.maxDrawdown) statistics.maxDrawdown = drawdown;
  if (balance < statistics.low) statistics.low = balance;
}
