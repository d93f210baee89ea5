import { screen } from '@testing-library/react-native';

import { convertToUnits } from '../../src/engine/money';
import { simulateStrategy } from '../../src/engine/simulate';
import { formatMoney } from '../../src/utils/formatNumbers';
import { buildRules, buildSettings } from '../builders/engineBuilders';
import { buildRunEntries, buildStrategy, buildStrategyEntry } from '../builders/recordBuilders';
import { fillFields, launchApp, openTab, pressButtons, restartApp, selectOption } from './appDriver';
import { STEADY_STRATEGY } from './runDriver';

const SHOE_COUNT = 10;
const { shoeNets, bankrollSeries } = simulateStrategy(STEADY_STRATEGY.rules, {
  ...buildSettings(),
  shoeCount: SHOE_COUNT,
  seed: 'abc',
});

async function openReport(strategy = STEADY_STRATEGY, shoeCount = SHOE_COUNT) {
  const services = await launchApp([
    buildStrategyEntry(strategy),
    ...buildRunEntries([strategy], { shoeCount }),
  ]);
  await openTab('Reports');
  await pressButtons(strategy.name);
  return services;
}

it('lists the newest report first', async () => {
  await launchApp(
    ['Run A', 'Run B'].flatMap((id, startedAt) => buildRunEntries([buildStrategy(id)], { id, startedAt })),
  );

  await openTab('Reports');

  expect(screen.getAllByText(/^Run [AB]$/)[0]).toHaveTextContent('Run B');
});

it('does not list a deleted report after a restart', async () => {
  await openReport();

  await pressButtons('Delete report', 'Delete');
  await restartApp();
  await openTab('Reports');

  expect(screen.getByText('Run a simulation to see a report')).toBeOnTheScreen();
});

it.each(['This run', 'Risk', 'Shoes'])('shows the disclaimer in the %s view', async (view) => {
  await openReport();

  await selectOption(view);

  expect(screen.getByText('Simulated results. Not a prediction or advice.')).toBeOnTheScreen();
});

it('keeps its own rules when the strategy is edited', async () => {
  await openReport();
  await openTab('Strategies');
  await pressButtons('Steady', 'Edit');
  await fillFields({ 'Base unit': '99' });
  await pressButtons('Save');

  await restartApp();
  await openTab('Reports');
  await pressButtons('Steady');

  expect(screen.getByLabelText('Base unit: 10')).toBeOnTheScreen();
});

it.each([
  ['Best', Math.max(...shoeNets)],
  ['Worst', Math.min(...shoeNets)],
])('sorts the shoe table by %s', async (order, expectedNet) => {
  await openReport();

  await selectOption('Shoes');
  await selectOption(order);

  expect(screen.getAllByLabelText(/^Shoe \d+: /)[0]).toHaveAccessibleName(
    new RegExp(`^Shoe ${shoeNets.indexOf(expectedNet) + 1}:`),
  );
});

it("ends the replay of the last shoe on the run's final balance", async () => {
  await openReport();

  await selectOption('Shoes');
  await pressButtons(/^Shoe 10: /);

  expect(screen.getByText(`Bankroll ${formatMoney(bankrollSeries.at(-1)!.balance)}`)).toBeOnTheScreen();
});

it("shows a hand's bet and result in the replay", async () => {
  await openReport();

  await selectOption('Shoes');
  await pressButtons(/^Shoe 1: /);

  expect(screen.getByText(/^Bet 10 on Player: (\+10|−10|0)$/)).toBeOnTheScreen();
});

it('shares the shoe table as a CSV of numbers', async () => {
  const { files } = await openReport(STEADY_STRATEGY, 1);
  const net = convertToUnits(shoeNets[0]);

  await pressButtons('Share the shoe table as CSV');

  expect(Buffer.from(files.sharedFiles[0].bytes).toString()).toBe(
    `shoe,net,bankroll\r\n1,${net},${1_000_000 + net}\r\n`,
  );
});

it('asks for more shoes under 30 sessions', async () => {
  await openReport(STEADY_STRATEGY, 29);

  await selectOption('Risk');

  expect(screen.getByText(/this run has 29. Run 30 shoes or more/)).toBeOnTheScreen();
});

it('states the expected loss beside a majority of winning sessions', async () => {
  await openReport(buildStrategy('Doubling', { rules: buildRules({ stakingRule: 'martingale' }) }), 100);

  await selectOption('Risk');

  expect(screen.getByText(/^Most sessions win.*expected result is −\d/)).toBeOnTheScreen();
});
