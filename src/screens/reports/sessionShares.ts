import { LIMITS } from '../../config/limits';
import type { StrategyReport, VisibleRisk } from '../../stores/runs/runDetail';
import { apportionCounts } from '../../utils/apportion';

/** A report with enough sessions for its Risk figures to be shown. */
export type RiskReport = StrategyReport & { risk: VisibleRisk };

export function hasEnoughSessions(report: StrategyReport): report is RiskReport {
  return report.risk !== null && report.risk.sessionCount >= LIMITS.minRiskSessionCount;
}

/** Splits 100 sessions by how they ended. An ending that occurred is never labelled 0. */
export function calculateSessionShares({ aheadCount, levelOrBehindCount, stopCounts }: VisibleRisk) {
  const sessionCounts = [aheadCount, levelOrBehindCount, stopCounts.bankrupt];
  const shares = apportionCounts(sessionCounts, 100);
  return (['ahead', 'levelOrBehind', 'bankrupt'] as const).map((ending, index) => ({
    ending,
    count: shares[index],
    label: shares[index] === 0 && sessionCounts[index] > 0 ? '<1' : String(shares[index]),
  }));
}
