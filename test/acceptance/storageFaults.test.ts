import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { RUN_INPUT_RECORD } from '../../src/storage/records/runRecords';
import { readRecord } from '../../src/storage/recordStorage';
import { createStores } from '../../src/stores/createStores';
import { readRunDetail } from '../../src/stores/runs/runDetail';
import { buildRunEntries, buildShoeEntry, buildStrategyEntry } from '../builders/recordBuilders';
import { createTestServices, type TestServices } from '../fakes/createTestServices';
import {
  clearStorageFaults,
  failCallsFrom,
  failOneCall,
  failWritesFrom,
  readStoredEntries,
} from '../fakes/storageFaults';
import { fillFields, launchApp, openTab, pressButtons } from './appDriver';
import { STEADY_STRATEGY } from './runDriver';
import { createSharedFile, prepareImport } from './transferDriver';

interface Operation {
  tab: string;
  prepareOperation: (services: TestServices) => Promise<unknown>;
  buttonName: string;
  /** Matches the keys that the operation is meant to remove. */
  removedKeys?: RegExp;
}

const EARLIER_ENTRIES = [
  buildStrategyEntry(STEADY_STRATEGY),
  buildShoeEntry({ mode: 'manual', deckCount: 8, cards: [10, 4, 11, 4] }, { status: 'in_progress' }),
  ...buildRunEntries([STEADY_STRATEGY], { id: 'target' }),
  ...buildRunEntries([{ ...STEADY_STRATEGY, name: 'Other' }], { id: 'other' }),
];

const OPERATIONS: Record<string, Operation> = {
  'saving a strategy': {
    tab: 'Strategies',
    prepareOperation: () => pressButtons('Steady', 'Edit'),
    buttonName: 'Save',
  },
  importing: {
    tab: 'Strategies',
    prepareOperation: async (services) => prepareImport(services, await createSharedFile(services)),
    buttonName: 'Import',
  },
  'entering a card': { tab: 'Shoe', prepareOperation: () => pressButtons('Saved shoe'), buttonName: 'K' },
  'ending a shoe': {
    tab: 'Shoe',
    prepareOperation: () => pressButtons('Saved shoe'),
    buttonName: 'End shoe',
  },
  running: {
    tab: 'Strategies',
    prepareOperation: () => pressButtons('Steady', 'Simulate').then(() => fillFields({ Shoes: '101' })),
    buttonName: 'Run',
  },
  'deleting a strategy': {
    tab: 'Strategies',
    prepareOperation: () => pressButtons('Steady', 'Delete strategy'),
    buttonName: 'Delete',
  },
  'deleting a shoe': {
    tab: 'Shoe',
    prepareOperation: () => pressButtons('Options for Saved shoe', 'Delete shoe'),
    buttonName: 'Delete',
  },
  'deleting a report': {
    tab: 'Reports',
    prepareOperation: () => pressButtons('Steady', 'Delete report'),
    buttonName: 'Delete',
    removedKeys: /target$/,
  },
  'deleting all data': {
    tab: 'Settings',
    prepareOperation: () => pressButtons('Delete all data'),
    buttonName: 'Delete',
    removedKeys: /\/(run|shoe|strategy)/,
  },
};

/** Reads storage with new stores, as a restart does, and counts the listed runs that cannot be opened. */
async function countRunsWithoutBody() {
  const runs = await createStores(createTestServices()).runs.loadValue();
  const reads = await Promise.allSettled(
    runs.map(({ id, results }) =>
      results.length > 0 ? readRunDetail(id) : readRecord(RUN_INPUT_RECORD, id),
    ),
  );
  return reads.filter(({ status }) => status === 'rejected').length;
}

/** Returns null when the operation makes too few storage calls to reach the fault. */
async function attemptOperation(
  { tab, prepareOperation, buttonName, removedKeys }: Operation,
  injectFault: () => { faultCount: number },
) {
  await AsyncStorage.clear();
  const services = await launchApp(EARLIER_ENTRIES);
  await openTab(tab);
  await prepareOperation(services);
  const before = await readStoredEntries();

  const counter = injectFault();
  await pressButtons(buttonName);
  const showsError = screen.queryByText(/could not be (saved|opened)/) !== null;
  screen.unmount();
  clearStorageFaults();

  if (counter.faultCount === 0) return null;
  const after = await readStoredEntries();
  const damagedKeys = Object.keys(before).filter((key) =>
    key in after ? after[key] !== before[key] : !removedKeys?.test(key),
  );
  return { showsError, damagedKeys, runsWithoutBody: await countRunsWithoutBody() };
}

describe.each([
  ['one storage call fails', failOneCall],
  ['storage stops answering', failCallsFrom],
  ['storage becomes full', failWritesFrom],
])('when %s', (_, injectFaultAt) => {
  it.each(Object.entries(OPERATIONS))(
    'shows an error and loses nothing at each step of %s',
    async (_name, operation) => {
      const results = [];
      for (let callIndex = 0; ; callIndex++) {
        const result = await attemptOperation(operation, () => injectFaultAt(callIndex));
        if (result === null) break;
        results.push(result);
      }

      expect(results).not.toHaveLength(0);
      expect(results).toEqual(results.map(() => ({ showsError: true, damagedKeys: [], runsWithoutBody: 0 })));
    },
  );
});
