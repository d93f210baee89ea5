import type { ChunkResult } from '../../engine/chunk';
import { createNextRequest, type RunPlan } from '../../engine/runPlan';
import type { SimulationRunner } from './SimulationRunner';

interface RunOptions {
  /** Aborting ends the run after the chunk in progress, so there is always at least one chunk. */
  signal: AbortSignal;
  /** The chunks that an interrupted run had completed. */
  completedChunks?: readonly ChunkResult[];
  /** Runs while the next chunk is computed. Calls never overlap, and one that rejects ends the run. */
  onChunk?: (chunk: ChunkResult, chunkIndex: number) => Promise<void>;
}

/** Runs the remaining chunks of `plan` on `runner`, and returns all the completed ones. */
export async function runChunks(
  runner: SimulationRunner,
  plan: RunPlan,
  { signal, completedChunks = [], onChunk }: RunOptions,
): Promise<ChunkResult[]> {
  const chunks = [...completedChunks];
  let request = createNextRequest(plan, chunks);
  let pendingHandler: Promise<void> | undefined;
  try {
    while (request !== null) {
      const [chunk] = await Promise.all([runner.runChunk(request), pendingHandler]);
      pendingHandler = onChunk?.(chunk, chunks.length);
      chunks.push(chunk);
      request = signal.aborted ? null : createNextRequest(plan, chunks);
    }
  } finally {
    // Also after a failed chunk, so that nothing is written once the run has ended.
    await pendingHandler;
  }
  return chunks;
}
