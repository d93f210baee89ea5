import { createStore } from 'zustand';

import type { Services } from '../../services/Services';
import { type Run, RUN_INPUT_RECORD, type RunInput } from '../../storage/records/runRecords';
import { readRecord, writeRecord } from '../../storage/recordStorage';
import { removeChunks, removeUnusedRunBodies } from '../../storage/runStorage';
import { executeRun } from './executeRun';
import { countSourceShoes } from './runInput';
import { createRunInput, type RunRequest } from './runRequest';
import type { RunStore } from './runStore';

interface ActiveRun {
  runId: string;
  shoeCount: number;
  dealtShoeCount: number;
}

interface SimulationState {
  activeRun: ActiveRun | null;
  /** The run started last since launch. Its report opens even if the entitlement ended while it ran. */
  latestRunId: string | null;
}

/**
 * Runs one simulation at a time. A stored run with status running that is not the active one was interrupted.
 */
export function createSimulationStore(services: Services, runs: RunStore) {
  const store = createStore<SimulationState>(() => ({ activeRun: null, latestRunId: null }));
  let abortController = new AbortController();
  let latestTask: Promise<unknown> = Promise.resolve();

  function setProgress(dealtShoeCount: number): void {
    store.setState(({ activeRun }) => ({ activeRun: activeRun && { ...activeRun, dealtShoeCount } }));
  }

  /** Marks `runId` as the active run until `task` settles. */
  function runExclusively(runId: string, shoeCount: number, task: () => Promise<Run>): Promise<Run> {
    const { activeRun } = store.getState();
    if (activeRun) throw new Error(`Cannot start run ${runId} while run ${activeRun.runId} is active`);
    abortController = new AbortController();
    store.setState({
      activeRun: { runId, shoeCount, dealtShoeCount: 0 },
      latestRunId: runId,
    });
    const result = task().finally(() => store.setState({ activeRun: null }));
    latestTask = result;
    return result;
  }

  async function finishRun(run: Run, input: RunInput): Promise<Run> {
    let finishedRun: Run;
    try {
      finishedRun = await executeRun(services, run, input, {
        signal: abortController.signal,
        onProgress: setProgress,
      });
      await runs.saveRecord(finishedRun);
    } catch (error) {
      // If this write fails too, the stored run stays running and shows as interrupted after a restart.
      await runs.applyRecord({ ...run, status: 'failed' });
      throw error;
    }
    await removeChunks(run.id);
    return finishedRun;
  }

  /** Resolves with the completed or cancelled run. A run that fails keeps its chunks for `resumeRun`. */
  function startRun(request: RunRequest): Promise<Run> {
    const { id } = request;
    const shoeCount = countSourceShoes(request.source);
    return runExclusively(id, shoeCount, async () => {
      await removeUnusedRunBodies(await runs.loadValue());
      const input = await createRunInput(request);
      const run: Run = {
        id,
        status: 'running',
        startedAt: services.clock.getTime(),
        finishedAt: null,
        strategyNames: input.strategies.map(({ name }) => name),
        shoeCount,
        isBacktest: input.source.kind === 'recorded',
        results: [],
      };
      await writeRecord(RUN_INPUT_RECORD, id, input);
      await runs.saveRecord(run);
      return finishRun(run, input);
    });
  }

  /** Finishes an interrupted or failed run. */
  function resumeRun(run: Run): Promise<Run> {
    return runExclusively(run.id, run.shoeCount, async () => {
      const input = await readRecord(RUN_INPUT_RECORD, run.id);
      return finishRun(run, input);
    });
  }

  /** Ends the active run after its current chunk, and resolves when it has stopped writing. */
  async function cancelRun(): Promise<void> {
    abortController.abort();
    await Promise.allSettled([latestTask]);
  }

  return { ...store, startRun, resumeRun, cancelRun };
}
