import type { ShoeSource } from '../../engine/chunk';
import type { RunPlan } from '../../engine/runPlan';
import { listOutcomes } from '../../engine/shoe';
import type { RunInput } from '../../storage/records/runRecords';

export function countSourceShoes(source: RunInput['source']): number {
  return source.kind === 'random' ? source.shoeCount : source.shoes.length;
}

export function createShoeSource(source: RunInput['source']): ShoeSource {
  return source.kind === 'random'
    ? source
    : { kind: 'recorded', outcomesByShoe: source.shoes.map(listOutcomes) };
}

export function createRunPlan({ strategies, settings, source }: RunInput): RunPlan {
  return {
    // Per-hand balances would reveal every stake of a locked strategy.
    strategies: strategies.map(({ rules, locked }) => ({
      rules,
      seriesResolution: locked ? 'shoe' : 'hand',
    })),
    settings,
    source: createShoeSource(source),
  };
}
