import { TRIAL_DURATION_MS } from '../../src/config/durations';
import { dealShoe } from '../../src/engine/hands';
import { ENGINE_VERSION } from '../../src/engine/runPlan';
import { listHandBoundaries, type ShoeContent } from '../../src/engine/shoe';
import { executePlan } from '../../src/engine/simulate';
import type { RunSettings } from '../../src/engine/types';
import type { RecordType } from '../../src/storage/recordFormat';
import { TRIAL_RECORD } from '../../src/storage/records/accessRecords';
import { REPORTS_RECORD } from '../../src/storage/records/reportsRecord';
import { type Run, RUN_INPUT_RECORD, RUN_RECORD, type RunInput } from '../../src/storage/records/runRecords';
import { type Shoe, SHOE_RECORD } from '../../src/storage/records/shoeRecord';
import { STRATEGY_RECORD, type StrategyRecord } from '../../src/storage/records/strategyRecord';
import { createRunPlan } from '../../src/stores/runs/runInput';
import { summarizeReport } from '../../src/stores/runs/summarizeReport';
import { decodeOutcomes } from '../../src/utils/parseOutcomes';
import { buildRules, buildSettings } from './engineBuilders';

/** A storage key and its text. */
export type StorageEntry = [string, string];

type ShoeDetails = Partial<Pick<Shoe, 'id' | 'name' | 'status' | 'createdAt'>>;

/** Marks a strategy as locked. Its file is not a valid one. */
export const SAMPLE_LOCK = { originHash: 'hash', file: 'e30=' };

export function buildEntry<Value>(type: RecordType<Value>, value: Value, id = '0'): StorageEntry {
  return [type.keyPrefix + id, type.serializeValue(value)];
}

export function buildTrialEntry(firstLaunchAt = Date.now()): StorageEntry {
  return buildEntry(TRIAL_RECORD, {
    firstLaunchAt,
    noticeAcceptedAt: firstLaunchAt,
    trialEndsAt: firstLaunchAt + TRIAL_DURATION_MS,
  });
}

/** The id is the name. */
export function buildStrategy(name: string, overrides: Partial<StrategyRecord> = {}): StrategyRecord {
  const now = Date.now();
  return {
    id: name,
    name,
    notes: '',
    rules: buildRules(),
    lock: null,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function buildStrategyEntry(strategy: StrategyRecord): StorageEntry {
  return buildEntry(STRATEGY_RECORD, strategy, strategy.id);
}

/** The first `handCount` hands of an eight-deck shoe, or all of it. */
export function buildRandomShoe(seed: string, handCount = Infinity): ShoeContent & { mode: 'random' } {
  const cards = dealShoe(8, seed);
  return { mode: 'random', deckCount: 8, seed, cards: cards.slice(0, listHandBoundaries(cards)[handCount]) };
}

export function buildResultShoe(letters: string, deckCount = 8): ShoeContent {
  return { mode: 'results', deckCount, outcomes: decodeOutcomes(letters) };
}

export function buildShoeEntry(
  content: ShoeContent,
  { name = 'Saved shoe', ...details }: ShoeDetails = {},
): StorageEntry {
  const shoe: Shoe = { ...content, id: name, name, status: 'ended', createdAt: Date.now(), ...details };
  return buildEntry(SHOE_RECORD, shoe, shoe.id);
}

interface RunOptions extends Partial<Pick<Run, 'id' | 'shoeCount' | 'startedAt'>> {
  status?: 'completed' | 'running' | 'failed';
  seed?: string;
  settings?: RunSettings;
}

/** The records of a run over random shoes. A completed run is simulated to get its reports. */
export function buildRunEntries(
  strategies: StrategyRecord[],
  {
    id = 'run',
    status = 'completed',
    shoeCount = 40,
    seed = 'abc',
    settings = buildSettings(),
    startedAt = Date.now(),
  }: RunOptions = {},
): StorageEntry[] {
  const input: RunInput = {
    engineVersion: ENGINE_VERSION,
    strategies: strategies.map((strategy) => ({ ...strategy, locked: strategy.lock !== null })),
    settings,
    source: { kind: 'random', seed, shoeCount },
  };
  const isCompleted = status === 'completed';
  const reports = isCompleted ? executePlan(createRunPlan(input)) : [];
  const run: Run = {
    id,
    status,
    startedAt,
    finishedAt: isCompleted ? startedAt : null,
    strategyNames: strategies.map(({ name }) => name),
    shoeCount,
    isBacktest: false,
    results: reports.map(summarizeReport),
  };
  return [
    buildEntry(RUN_RECORD, run, id),
    buildEntry(RUN_INPUT_RECORD, input, id),
    ...(isCompleted ? [buildEntry(REPORTS_RECORD, { dealtShoeCount: shoeCount, reports }, id)] : []),
  ];
}
