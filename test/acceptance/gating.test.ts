import { screen } from '@testing-library/react-native';

import {
  buildResultShoe,
  buildRunEntries,
  buildShoeEntry,
  buildStrategy,
  buildStrategyEntry,
} from '../builders/recordBuilders';
import {
  advanceTime,
  fillFields,
  HOURS_AFTER_TRIAL,
  launchApp,
  openTab,
  pressButtons,
  selectOption,
} from './appDriver';

const STRATEGIES = [buildStrategy('First'), buildStrategy('Second')];

/** Navigates during the trial, and then moves the clock past its end. */
async function expireAfterNavigating(tab: string, buttonNames: string[] = []) {
  const { clock } = await launchApp([
    ...STRATEGIES.map(buildStrategyEntry),
    ...buildRunEntries([STRATEGIES[0]]),
    buildShoeEntry(buildResultShoe('B')),
  ]);
  await openTab(tab);
  await pressButtons(...buttonNames);
  clock.setOffsetHours(HOURS_AFTER_TRIAL);
}

it.each([
  ['New', 'Strategies', []],
  ['Import', 'Strategies', []],
  ['Paroli', 'Strategies', []],
  ['Compare on the same shoes', 'Strategies', []],
  ['First', 'Strategies', []],
  ['Edit', 'Strategies', ['First']],
  ['Duplicate', 'Strategies', ['First']],
  ['Export or share', 'Strategies', ['First']],
  ['Simulate', 'Strategies', ['First']],
  ['Run', 'Strategies', ['First', 'Simulate']],
  ['New run', 'Reports', []],
  ['First', 'Reports', []],
  ['Run again', 'Reports', ['First']],
  ['Share the shoe table as CSV', 'Reports', ['First']],
  ['Test a strategy on it', 'Shoe', ['Options for Saved shoe']],
])('opens the Paywall for %s in %s after the trial', async (gatedButtonName, tab, buttonNames) => {
  await expireAfterNavigating(tab, buttonNames);

  await pressButtons(gatedButtonName);

  expect(screen.getByText('Keep testing your ideas')).toBeOnTheScreen();
});

it.each([
  ['Strategies', /Your 2 strategies are kept/],
  ['Reports', /Your 1 report is kept/],
])('says what %s keeps when the trial ends while it is open', async (tab, expected) => {
  await expireAfterNavigating(tab);

  await advanceTime(1000);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the Paywall for a shoe of an open report after the trial', async () => {
  await expireAfterNavigating('Reports', ['First']);

  await selectOption('Shoes');
  await pressButtons(/^Shoe 1: /);

  expect(screen.getByText('Keep testing your ideas')).toBeOnTheScreen();
});

it('lets an open editor save after the trial', async () => {
  await expireAfterNavigating('Strategies', ['New']);

  await fillFields({ Name: 'Late' });
  await pressButtons('Save');

  expect(screen.getByText('Strategy saved')).toBeOnTheScreen();
});

it('continues a gated duplication after a purchase', async () => {
  await expireAfterNavigating('Strategies', ['First']);

  await pressButtons('Duplicate', /^Yearly/);

  expect(screen.getByText('First (2)')).toBeOnTheScreen();
});
