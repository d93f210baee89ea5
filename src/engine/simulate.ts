import { type ChunkResult, type ShoeSource, simulateChunk } from './chunk';
import { buildReports, listShoeResults, type Report, type ShoeResult } from './report';
import { createNextRequest, type RunPlan } from './runPlan';
import type { Outcome, RunSettings, StrategyRules } from './types';

interface SimulationSettings extends RunSettings {
  shoeCount: number;
  seed: string;
}

interface DetailedReport extends Report {
  shoeResults: ShoeResult[];
}

/** Runs every chunk of `plan` on the calling thread and returns one report for each strategy. */
export function executePlan(plan: RunPlan, shoesPerChunk?: number): Report[] {
  const chunks: ChunkResult[] = [];
  let request = createNextRequest(plan, chunks, shoesPerChunk);
  while (request !== null) {
    chunks.push(simulateChunk(request));
    request = createNextRequest(plan, chunks, shoesPerChunk);
  }
  return buildReports(plan, chunks);
}

function runStrategy(rules: StrategyRules, settings: RunSettings, source: ShoeSource): DetailedReport {
  const [report] = executePlan({ strategies: [{ rules, seriesResolution: 'hand' }], settings, source });
  const runSeed = source.kind === 'random' ? source.seed : null;
  return { ...report, shoeResults: listShoeResults(report.shoeNets, runSeed) };
}

export function simulateStrategy(
  rules: StrategyRules,
  { shoeCount, seed, ...settings }: SimulationSettings,
): DetailedReport {
  if (!Number.isInteger(shoeCount) || shoeCount < 1) {
    throw new RangeError(`shoeCount must be a positive integer, received ${shoeCount}`);
  }
  return runStrategy(rules, settings, { kind: 'random', seed, shoeCount });
}

export function backtestStrategy(
  rules: StrategyRules,
  settings: RunSettings,
  outcomesByShoe: Outcome[][],
): DetailedReport {
  return runStrategy(rules, settings, { kind: 'recorded', outcomesByShoe });
}
