import { type ChunkRequest, simulateChunk } from '../../src/engine/chunk';
import type { SimulationRunner } from '../../src/services/simulation/SimulationRunner';

/** Runs chunks on the calling thread. The chunk that starts at a chosen shoe index can wait or fail. */
export class FakeRunner implements SimulationRunner {
  pausingShoeIndex?: number;
  failingShoeIndex?: number;
  readonly requestedShoeIndexes: number[] = [];
  resumeChunk = () => {};

  async runChunk(request: ChunkRequest) {
    const { firstShoeIndex } = request;
    this.requestedShoeIndexes.push(firstShoeIndex);
    if (firstShoeIndex === this.failingShoeIndex) throw new Error(`failingShoeIndex is ${firstShoeIndex}`);
    if (firstShoeIndex === this.pausingShoeIndex) {
      await new Promise<void>((resolve) => {
        this.resumeChunk = resolve;
      });
    }
    return simulateChunk(request);
  }
}
