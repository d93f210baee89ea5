import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { buildRules, buildSettings } from '../../../test/builders/engineBuilders';
import { simulateChunk } from '../../engine/chunk';
import { createNextRequest } from '../../engine/runPlan';
import { createWorkletRunner } from './workletRunner';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => 'runtime'),
  runOnRuntimeAsync: jest.fn(),
}));

it('runs every chunk on one worklet runtime', async () => {
  const request = createNextRequest(
    {
      strategies: [{ rules: buildRules(), seriesResolution: 'hand' }],
      settings: buildSettings(),
      source: { kind: 'random', seed: 'abc', shoeCount: 1 },
    },
    [],
  )!;
  const runner = createWorkletRunner();

  await runner.runChunk(request);
  await runner.runChunk(request);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  expect(runOnRuntimeAsync).toHaveBeenNthCalledWith(2, 'runtime', simulateChunk, request);
});
