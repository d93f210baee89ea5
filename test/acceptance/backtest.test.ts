import { screen } from '@testing-library/react-native';

import { buildRules } from '../builders/engineBuilders';
import {
  buildRandomShoe,
  buildResultShoe,
  buildShoeEntry,
  buildStrategy,
  buildStrategyEntry,
  SAMPLE_LOCK,
} from '../builders/recordBuilders';
import { getButton, launchApp, openTab, pressButtons, restartApp, selectOption } from './appDriver';
import { calculateReportLabels, openSetup, readReportLabels } from './runDriver';

const FLAT_BANKER = buildStrategy('Hundred', {
  rules: buildRules({ sideRule: 'always_banker', baseUnit: 100 }),
});

async function openBacktestOfBankerWin(strategy = FLAT_BANKER) {
  await launchApp([buildStrategyEntry(strategy), buildShoeEntry(buildResultShoe('B'))]);
  await openTab('Shoe');
  await pressButtons('Options for Saved shoe', 'Test a strategy on it');
}

it('nets +95 on one Banker win with a flat 100', async () => {
  await openBacktestOfBankerWin();

  await pressButtons('Run');

  expect(screen.getByLabelText('Net result: +95')).toBeOnTheScreen();
});

it('replays a shoe that has since been deleted', async () => {
  await openBacktestOfBankerWin();
  await pressButtons('Run');
  await openTab('Shoe');
  await pressButtons('Options for Saved shoe', 'Delete shoe', 'Delete');

  await restartApp();
  await openTab('Reports');
  await pressButtons('Hundred');
  await selectOption('Shoes');
  await pressButtons(/^Shoe 1: /);

  expect(screen.getByText('Bet 100 on Banker: +95')).toBeOnTheScreen();
});

it('cannot run a locked strategy', async () => {
  await openBacktestOfBankerWin({ ...FLAT_BANKER, lock: SAMPLE_LOCK });

  expect(getButton('Run')).toBeDisabled();
});

it("equals a run when it plays that run's shoes, oldest first", async () => {
  await openSetup(
    [1, 2, 3].map((number) =>
      buildShoeEntry(buildRandomShoe(`abc/${number}`), { name: `Shoe ${number}`, createdAt: number }),
    ),
  );

  await selectOption('My shoes');
  await pressButtons('Run');

  expect(readReportLabels()).toEqual(calculateReportLabels(3));
});

it('offers only ended shoes of one deck count', async () => {
  await openSetup([
    buildShoeEntry(buildResultShoe('B', 8), { name: 'Eight decks' }),
    buildShoeEntry(buildResultShoe('B', 6), { name: 'Six decks' }),
    buildShoeEntry(buildResultShoe('B', 6), { name: 'Open', status: 'in_progress' }),
  ]);

  await selectOption('My shoes');
  await selectOption('6 decks');

  expect(getButton('1 of 1 shoe chosen')).toBeOnTheScreen();
});
