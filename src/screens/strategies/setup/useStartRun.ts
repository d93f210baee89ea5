import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../../context/AppContext';
import type { SimulationOptions } from '../../../storage/records/preferenceRecords';
import type { Shoe } from '../../../storage/records/shoeRecord';
import type { RunRequest } from '../../../stores/runs/runRequest';
import type { Strategy } from '../../../stores/strategies/strategy';
import { generateId, generateSeed } from '../../../utils/identifiers';
import { useShowFinishedRun } from '../../reports/useShowFinishedRun';

export type RunState = 'idle' | 'running' | 'failed' | 'other_run_active';

/**
 * Starts a run from the setup form and shows its report. A retry replaces the attempt that failed.
 * `initialSeed` is what the form opened with.
 */
export function useStartRun(initialSeed: string | null, onOptionsSaved: () => void) {
  const { runs, simulation, simulationOptions } = useStores();
  const showFinishedRun = useShowFinishedRun();
  const [latestRunId, setLatestRunId] = useState<string>();
  const activeRunId = useStore(simulation, ({ activeRun }) => activeRun?.runId);
  const failedRun = useStore(runs, (state) =>
    state.value.find(({ id, status }) => id === latestRunId && status === 'failed'),
  );

  /** `recordedShoes` is null for random shoes. */
  async function startRun(strategies: Strategy[], options: SimulationOptions, recordedShoes: Shoe[] | null) {
    const { shoeCount, seed, ...settings } = options;
    const source: RunRequest['source'] = recordedShoes
      ? { kind: 'recorded', shoes: recordedShoes }
      : { kind: 'random', seed: seed ?? generateSeed(), shoeCount };

    Keyboard.dismiss();
    if (failedRun) await runs.deleteItem(failedRun.id);
    // Only a seed that the user typed is remembered. One that "Run again" filled in would repeat in every
    // run.
    const remembered = simulationOptions.getState().value;
    const randomOptions = { shoeCount, seed: seed === initialSeed ? remembered.seed : seed };
    await simulationOptions.saveValue({ ...(recordedShoes ? remembered : randomOptions), ...settings });
    onOptionsSaved();
    const id = generateId();
    setLatestRunId(id);
    const strategyIds = strategies.map((strategy) => strategy.id);
    showFinishedRun(await simulation.startRun({ id, strategyIds, settings, source }));
  }

  function getRunState(): RunState {
    if (activeRunId === undefined) return failedRun ? 'failed' : 'idle';
    return activeRunId === latestRunId ? 'running' : 'other_run_active';
  }

  return { startRun, runState: getRunState() };
}
