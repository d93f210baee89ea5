import type { ChartPoint } from '../../../components/charts/seriesScales';
import { DEFAULT_RULES, DEFAULT_RUN_SETTINGS } from '../../../config/defaults';
import { LIMITS } from '../../../config/limits';
import { convertToUnits } from '../../../engine/money';
import { buildReports, type Report } from '../../../engine/report';
import type { RunPlan } from '../../../engine/runPlan';
import { runChunks } from '../../../services/simulation/runChunks';
import type { SimulationRunner } from '../../../services/simulation/SimulationRunner';

export const BETTOR_COUNT = 20;

/** From this many shoes, one point for each shoe draws a smooth enough line. */
const SHOE_RESOLUTION_COUNT = 10;

/** The bankroll is large enough that no bettor stops early. */
const RULES = { ...DEFAULT_RULES, bankroll: LIMITS.bankroll };

export interface FlatBettors {
  /** Each bettor's net result, in units. */
  lines: ChartPoint[][];
  expectedLine: ChartPoint[];
  aheadCount: number;
  /** In units, averaged over the bettors. */
  expectedNet: number;
}

function summarizeReports(reports: Report[]): FlatBettors {
  const longest = reports.reduce((first, second) =>
    second.handsPlayed > first.handsPlayed ? second : first,
  );
  return {
    lines: reports.map(({ bankrollSeries }) =>
      bankrollSeries.map(({ handIndex, balance }) => [handIndex, convertToUnits(balance) - RULES.bankroll]),
    ),
    expectedLine: [
      [0, 0],
      [longest.handsPlayed, convertToUnits(longest.expectedNet)],
    ],
    aheadCount: reports.filter(({ net }) => net > 0).length,
    expectedNet: convertToUnits(
      reports.reduce((sum, { expectedNet }) => sum + expectedNet, 0) / reports.length,
    ),
  };
}

/** Simulates flat Banker bettors, each on their own shoes, on the background runner. */
export async function simulateFlatBettors(
  runner: SimulationRunner,
  { shoeCount, seed }: { shoeCount: number; seed: string },
  signal: AbortSignal,
): Promise<FlatBettors> {
  const reports: Report[] = [];
  do {
    const plan: RunPlan = {
      strategies: [{ rules: RULES, seriesResolution: shoeCount < SHOE_RESOLUTION_COUNT ? 'hand' : 'shoe' }],
      settings: DEFAULT_RUN_SETTINGS,
      source: { kind: 'random', seed: `${seed}-${reports.length}`, shoeCount },
    };
    reports.push(...buildReports(plan, await runChunks(runner, plan, { signal })));
  } while (reports.length < BETTOR_COUNT && !signal.aborted);
  return summarizeReports(reports);
}
