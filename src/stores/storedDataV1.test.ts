import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestServices } from '../../test/fakes/createTestServices';
import STORED_DATA from '../../test/fixtures/storedDataV1.json';
import { dealShoe } from '../engine/hands';
import { createStores, type Stores } from './createStores';
import { replayRunShoe } from './runs/replayRunShoe';
import { readRunDetail } from './runs/runDetail';

// The fixture is what users of version 1 have on their devices. Never regenerate it; add a migration.

let stores: Stores;

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(STORED_DATA));
  stores = createStores(createTestServices());
});

it.each([
  ['trial', () => stores.access.trial, { trialEndsAt: Date.UTC(2027, 0, 9, 12) }],
  ['entitlement', () => stores.access.entitlement, { productId: 'third_card_yearly', status: 'active' }],
  ['language', () => stores.language, 'zh'],
  ['simulation options', () => stores.simulationOptions, { commissionPct: 2.75, seed: 'abc' }],
  ['lesson progress', () => stores.lessonProgress, { basics: Date.UTC(2027, 0, 8, 12) }],
  ['drill progress', () => stores.drillProgress, { 'banker_table:3:8': 'missed' }],
  [
    'strategies',
    () => stores.strategies,
    [{ notes: '备注', rules: { sequence: [1, 2, 3] } }, { locked: true }],
  ],
  ['shoes', () => stores.shoes, [{ seed: 'abc' }, { cards: [2, 6, 3, 13, 4] }, { mode: 'results' }]],
  ['runs', () => stores.runs, [{ status: 'running' }, { status: 'completed' }, { isBacktest: true }]],
])('opens the %s', async (_, getStore, expected) => {
  await getStore().loadValue();

  expect(getStore().getState()).toMatchObject({ value: expected, loadState: { unreadableCount: 0 } });
});

it.each(['completed', 'backtest'])('replays every shoe of the %s run to its stored net', async (runId) => {
  const detail = await readRunDetail(runId);
  const { shoeNets } = detail.reports[0];

  const replayedNets = shoeNets.map((_, shoeIndex) =>
    replayRunShoe(detail, 0, shoeIndex).bets?.reduce((sum, { net }) => sum + net, 0),
  );

  expect(replayedNets).toEqual(shoeNets);
});

it('finishes the interrupted run with the reports of the completed one', async () => {
  const [interruptedRun] = await stores.runs.loadValue();

  await stores.simulation.resumeRun(interruptedRun);

  expect((await readRunDetail('interrupted')).reports).toEqual((await readRunDetail('completed')).reports);
});

it('continues the random shoe from the cards that it has dealt', async () => {
  const [shoe] = (await stores.shoes.loadValue()).filter((candidate) => candidate.mode === 'random');

  expect(dealShoe(shoe.deckCount, shoe.seed).slice(0, shoe.cards.length)).toEqual(shoe.cards);
});
