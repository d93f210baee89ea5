import { screen } from '@testing-library/react-native';

import { buildStrategy, buildStrategyEntry, SAMPLE_LOCK } from '../builders/recordBuilders';
import { launchApp, openTab, pressButtons, restartApp, selectOption } from './appDriver';
import { calculateReportLabels, readReportLabels, runShoes, STEADY_STRATEGY } from './runDriver';

/** Newest first, so a comparison starts with the first two. */
const STRATEGIES = [
  buildStrategy('Secret', { lock: SAMPLE_LOCK }),
  STEADY_STRATEGY,
  ...['Third', 'Fourth', 'Fifth'].map((name) => buildStrategy(name)),
];

async function openComparisonSetup() {
  await launchApp(
    STRATEGIES.map((strategy, index) => buildStrategyEntry({ ...strategy, updatedAt: Date.now() - index })),
  );
  await openTab('Strategies');
  await pressButtons('Compare on the same shoes');
}

it('opens from a saved comparison the report that a strategy has alone', async () => {
  await openComparisonSetup();
  await runShoes(40);

  await restartApp();
  await openTab('Reports');
  await pressButtons('Secret · Steady', 'Steady');

  expect(readReportLabels()).toEqual(calculateReportLabels(40));
});

it('hides the amount that a locked strategy wagered', async () => {
  await openComparisonSetup();

  await runShoes(40);

  expect(screen.getByLabelText(/^Average wagered: Secret Hidden; Steady \d/)).toBeOnTheScreen();
});

it('allows no fifth strategy', async () => {
  await openComparisonSetup();

  await pressButtons('Choose two to four strategies');
  await selectOption('Third', 'checkbox');
  await selectOption('Fourth', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Fifth' })).toBeDisabled();
});
