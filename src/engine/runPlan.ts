import type { ChunkRequest, ChunkResult, RunStrategy, ShoeSource } from './chunk';
import { calculateEdges, calculateOdds } from './odds';
import type { Outcome, RunSettings } from './types';

/** Increases when the same plan would give another result. */
export const ENGINE_VERSION = 1;

const SHOES_PER_CHUNK = 100;

export interface RunPlan {
  strategies: RunStrategy[];
  settings: RunSettings;
  source: ShoeSource;
}

export function calculateRunEdges({ deckCount, commissionPct }: RunSettings): Record<Outcome, number> {
  return calculateEdges(calculateOdds(deckCount), commissionPct);
}

export function countShoes(source: ShoeSource): number {
  return source.kind === 'random' ? source.shoeCount : source.outcomesByShoe.length;
}

function sliceSource(source: ShoeSource, startIndex: number, endIndex: number): ShoeSource {
  return source.kind === 'random'
    ? { ...source, shoeCount: endIndex - startIndex }
    : { ...source, outcomesByShoe: source.outcomesByShoe.slice(startIndex, endIndex) };
}

/** Returns the request that follows the completed `chunks` of `plan`, or null when no shoe is left. */
export function createNextRequest(
  plan: RunPlan,
  chunks: readonly ChunkResult[],
  shoesPerChunk = SHOES_PER_CHUNK,
): ChunkRequest | null {
  const previousChunk = chunks.length > 0 ? chunks[chunks.length - 1] : null;
  const firstShoeIndex = previousChunk?.endShoeIndex ?? 0;
  const endShoeIndex = Math.min(firstShoeIndex + shoesPerChunk, countShoes(plan.source));
  if (previousChunk && firstShoeIndex >= endShoeIndex) return null;
  return {
    strategies: plan.strategies,
    settings: plan.settings,
    edges: calculateRunEdges(plan.settings),
    firstShoeIndex,
    source: sliceSource(plan.source, firstShoeIndex, endShoeIndex),
    states: previousChunk?.strategies.map(({ state }) => state) ?? null,
  };
}
