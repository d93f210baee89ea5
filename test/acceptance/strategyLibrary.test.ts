import { screen } from '@testing-library/react-native';

import { buildStrategy, buildStrategyEntry } from '../builders/recordBuilders';
import { fillFields, launchApp, openTab, pressButtons, restartApp } from './appDriver';

async function openLibrary(...names: string[]) {
  await launchApp(names.map((name) => buildStrategyEntry(buildStrategy(name))));
  await openTab('Strategies');
}

it('filters by name in any case and width', async () => {
  await openLibrary('Weekend', 'Weekday');

  await fillFields({ 'Search strategies': 'ＥＮＤ' });

  expect(screen.getByText(/^Week/)).toHaveTextContent('Weekend');
});

it('numbers a duplicate', async () => {
  await openLibrary('Weekend');

  await pressButtons('Weekend', 'Duplicate');

  expect(screen.getByText('Weekend (2)')).toBeOnTheScreen();
});

it('is empty after its only strategy is deleted', async () => {
  await openLibrary('Weekend');

  await pressButtons('Weekend', 'Delete strategy', 'Delete');

  expect(screen.getByText('No strategies yet')).toBeOnTheScreen();
});

it('keeps a strategy when the deletion is cancelled', async () => {
  await openLibrary('Weekend');

  await pressButtons('Weekend', 'Delete strategy', 'Cancel');
  await restartApp();
  await openTab('Strategies');

  expect(screen.getByText('Weekend')).toBeOnTheScreen();
});

it('shows markup and placeholders in a name as text', async () => {
  const name = '<b>$t(app.name) {{name}}';
  await openLibrary(name);

  await pressButtons(name, 'Delete strategy');

  expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
});

it('reaches a first report in four taps from the empty library', async () => {
  await openLibrary();

  await pressButtons('Martingale', 'Save', 'Simulate', 'Run');

  expect(screen.getByLabelText(/^Net result: /)).toBeOnTheScreen();
});
