import type { ChunkResult } from '../../src/engine/chunk';
import type { SimulationRunner } from '../../src/services/simulation/SimulationRunner';

/** Runs chunks on a Web Worker, which replies to each request on its own message channel. */
export function createWorkerRunner(): SimulationRunner {
  const worker = new Worker(new URL('./simulationWorker', window.location.href));
  return {
    runChunk: (request) =>
      new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<ChunkResult | Error>) => {
          port1.close();
          if (data instanceof Error) reject(data);
          else resolve(data);
        };
        worker.postMessage(request, [port2]);
      }),
  };
}
