'worklet';

import type { Account } from './betting';
import type { Stop } from './types';

/** Sums over the completed sessions of a run. Amounts are in units. */
export interface SessionTotals {
  stopCounts: Record<Stop, number>;
  totalWagered: number;
  largestStake: number;
  expectedLoss: number;
}

export function createSessionTotals(): SessionTotals {
  return {
    stopCounts: { bankrupt: 0, stop_loss: 0, take_profit: 0, balance_limit: 0 },
    totalWagered: 0,
    largestStake: 0,
    expectedLoss: 0,
  };
}

/** Adds the `account` of a completed session to `totals`, in place. */
export function recordSession(totals: SessionTotals, account: Account): void {
  if (account.stop !== null) totals.stopCounts[account.stop]++;
  totals.totalWagered += account.totalWagered;
  totals.largestStake = Math.max(totals.largestStake, account.largestStake);
  totals.expectedLoss += account.expectedLoss;
}
