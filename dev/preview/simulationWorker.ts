import { type ChunkRequest, simulateChunk } from '../../src/engine/chunk';

self.onmessage = ({ data: request, ports: [replyPort] }: MessageEvent<ChunkRequest>) => {
  try {
    replyPort.postMessage(simulateChunk(request));
  } catch (error) {
    replyPort.postMessage(error);
  }
};
