import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

import { simulateChunk } from '../../engine/chunk';
import type { SimulationRunner } from './SimulationRunner';

export function createWorkletRunner(): SimulationRunner {
  // Created on first use, so that a launch does not pay for a second JavaScript runtime.
  let runtime: WorkletRuntime | undefined;
  return {
    async runChunk(request) {
      runtime ??= createWorkletRuntime({ name: 'simulation' });
      return runOnRuntimeAsync(runtime, simulateChunk, request);
    },
  };
}
