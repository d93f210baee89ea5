import { calculateExpectedNet } from './betting';
import { buildHistogram, type Histogram } from './histogram';
import type { SessionTotals } from './sessions';
import type { Money, Stop } from './types';

/** The distribution of the results of independent sessions. Amounts are per session. */
export interface Risk {
  sessionCount: number;
  aheadCount: number;
  /** Excludes bankrupt sessions. */
  levelOrBehindCount: number;
  stopCounts: Record<Stop, number>;
  percentile5: Money;
  percentile25: Money;
  median: Money;
  percentile75: Money;
  percentile95: Money;
  mean: Money;
  /** Half the width of the 95% confidence interval of `mean`. */
  meanMargin: Money;
  expectedNet: Money;
  /** In units. */
  meanWagered: number;
  /** In whole units. */
  largestStake: number;
  histogram: Histogram;
}

const Z_SCORE_95 = 1.96;

/** Returns the nearest-rank percentile. `percent` is above 0 and at most 100. */
function getPercentile(sortedValues: Float64Array, percent: number): number {
  return sortedValues[Math.ceil((percent * sortedValues.length) / 100) - 1];
}

function calculateStandardError(values: readonly number[], mean: number): number {
  if (values.length < 2) return 0;
  const squaredDeviationSum = values.reduce((sum, value) => sum + (value - mean) * (value - mean), 0);
  return Math.sqrt(squaredDeviationSum / (values.length - 1) / values.length);
}

/** Returns null when no session was completed. */
export function calculateRisk(sessionNets: readonly Money[], totals: SessionTotals): Risk | null {
  const sessionCount = sessionNets.length;
  if (sessionCount === 0) return null;
  const sortedNets = new Float64Array(sessionNets).sort();
  const aheadCount = sessionNets.filter((net) => net > 0).length;
  const mean = sessionNets.reduce((sum, net) => sum + net, 0) / sessionCount;
  return {
    sessionCount,
    aheadCount,
    levelOrBehindCount: sessionCount - aheadCount - totals.stopCounts.bankrupt,
    stopCounts: totals.stopCounts,
    percentile5: getPercentile(sortedNets, 5),
    percentile25: getPercentile(sortedNets, 25),
    median: getPercentile(sortedNets, 50),
    percentile75: getPercentile(sortedNets, 75),
    percentile95: getPercentile(sortedNets, 95),
    mean: Math.round(mean),
    meanMargin: Math.round(Z_SCORE_95 * calculateStandardError(sessionNets, mean)),
    expectedNet: calculateExpectedNet(totals.expectedLoss / sessionCount),
    meanWagered: totals.totalWagered / sessionCount,
    largestStake: totals.largestStake,
    histogram: buildHistogram(sortedNets),
  };
}
