import { createStore } from 'zustand';

import { DEFAULT_RUN_SETTINGS, DEFAULT_SHOE_COUNT } from '../config/defaults';
import type { Services } from '../services/Services';
import { DRILL_PROGRESS_RECORD, LESSON_PROGRESS_RECORD } from '../storage/records/learningRecords';
import { LANGUAGE_RECORD, SIMULATION_OPTIONS_RECORD } from '../storage/records/preferenceRecords';
import { removeUserData } from '../storage/removeUserData';
import { createAccessStore } from './access/accessStore';
import { createRunStore } from './runs/runStore';
import { createSimulationStore } from './runs/simulationStore';
import { createShoeStore } from './shoeStore';
import { createSingletonStore } from './singletonStore';
import { createStrategyStore } from './strategies/strategyStore';
import { createStrategyTransfer } from './strategies/strategyTransfer';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const userData = {
    lessonProgress: createSingletonStore(LESSON_PROGRESS_RECORD, {}),
    drillProgress: createSingletonStore(DRILL_PROGRESS_RECORD, {}),
    shoes: createShoeStore(services),
    strategies: createStrategyStore(services),
    runs: createRunStore(),
    simulationOptions: createSingletonStore(SIMULATION_OPTIONS_RECORD, {
      ...DEFAULT_RUN_SETTINGS,
      shoeCount: DEFAULT_SHOE_COUNT,
      seed: null,
    }),
  };
  const simulation = createSimulationStore(services, userData.runs);

  async function deleteAllData(): Promise<void> {
    await simulation.cancelRun();
    services.files.removeTemporaryFiles();
    try {
      await removeUserData();
    } finally {
      // After a failure part-way, the lists show what is left.
      await Promise.all(Object.values(userData).map((store) => store.reloadValue()));
    }
  }

  return {
    ...userData,
    simulation,
    access: createAccessStore(services),
    language: createSingletonStore(LANGUAGE_RECORD, 'system'),
    /** The gated action that opened the Paywall, which continues after a purchase. */
    paywall: createStore<{ pendingAction: (() => void) | null }>(() => ({ pendingAction: null })),
    transfer: createStrategyTransfer(services, userData.strategies),
    deleteAllData,
  };
}
