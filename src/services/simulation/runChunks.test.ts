import { buildRules, buildSettings } from '../../../test/builders/engineBuilders';
import { FakeRunner } from '../../../test/fakes/FakeRunner';
import type { RunPlan } from '../../engine/runPlan';
import { runChunks } from './runChunks';

const SAVE_DURATION_MS = 100;

const PLAN: RunPlan = {
  strategies: [{ rules: buildRules(), seriesResolution: 'hand' }],
  settings: buildSettings(),
  source: { kind: 'random', seed: 'abc', shoeCount: 300 },
};

/** Resolves with the indexes of the chunks that were saved when the run ended, whether or not it failed. */
async function runWithSlowSaves(runner: FakeRunner) {
  const savedIndexes: number[] = [];
  await Promise.allSettled([
    runChunks(runner, PLAN, {
      signal: new AbortController().signal,
      onChunk: async (_, chunkIndex) => {
        await new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
        savedIndexes.push(chunkIndex);
      },
    }),
  ]);
  return [...savedIndexes];
}

jest.useFakeTimers();

it('computes only one chunk ahead of the save in progress', async () => {
  const runner = new FakeRunner();

  void runWithSlowSaves(runner);
  await jest.advanceTimersByTimeAsync(SAVE_DURATION_MS - 1);

  expect(runner.requestedShoeIndexes).toEqual([0, 100]);
});

it('ends after the last chunk is saved', async () => {
  const savedIndexes = runWithSlowSaves(new FakeRunner());

  await jest.runAllTimersAsync();

  expect(await savedIndexes).toEqual([0, 1, 2]);
});

it('waits for the save in progress when the next chunk fails', async () => {
  const runner = new FakeRunner();
  runner.failingShoeIndex = 100;

  const savedIndexes = runWithSlowSaves(runner);
  await jest.runAllTimersAsync();

  expect(await savedIndexes).toEqual([0]);
});
