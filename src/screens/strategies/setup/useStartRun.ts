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

/** Starts a run from the setup form and shows its report. A retry replaces the attempt that failed. */
export function useStartRun() {
  const { runs, simulation, simulationOptions } = useStores();
  const showFinishedRun = useShowFinishedRun();
  const [latestRunId, setLatestRunId] = useState<string>();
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
    await simulationOptions.saveValue(
      recordedShoes ? { ...simulationOptions.getState().value, ...settings } : options,
    );
    const id = generateId();
    setLatestRunId(id);
    const strategyIds = strategies.map((strategy) => strategy.id);
    showFinishedRun(await simulation.startRun({ id, strategyIds, settings, source }));
  }

  return { startRun, hasFailed: failedRun !== undefined };
}
