import type { ChunkRequest, ChunkResult } from '../../engine/chunk';

export interface SimulationRunner {
  /** Runs `simulateChunk` off the main thread. */
  runChunk(request: ChunkRequest): Promise<ChunkResult>;
}
