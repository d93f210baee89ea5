import { ENGINE_VERSION } from '../../engine/runPlan';
import type { RunSettings } from '../../engine/types';
import type { RunInput } from '../../storage/records/runRecords';
import { readStrategyRecord } from '../strategies/strategyStore';

export interface RunRequest {
  id: string;
  strategyIds: string[];
  settings: RunSettings;
  source: RunInput['source'];
}

export async function createRunInput({ strategyIds, settings, source }: RunRequest): Promise<RunInput> {
  const records = await Promise.all(strategyIds.map(readStrategyRecord));
  const strategies = records.map(({ id, name, lock, rules }) => ({ id, name, locked: lock !== null, rules }));
  if (source.kind === 'recorded' && strategies.some(({ locked }) => locked)) {
    throw new TypeError(
      `A backtest must not include a locked strategy, received ids ${strategyIds.join(', ')}`,
    );
  }
  return { engineVersion: ENGINE_VERSION, strategies, settings, source };
}
