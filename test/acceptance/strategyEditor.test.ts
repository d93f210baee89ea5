import { screen } from '@testing-library/react-native';

import { buildStrategy, buildStrategyEntry } from '../builders/recordBuilders';
import { failWritesFrom } from '../fakes/storageFaults';
import {
  doubleTapButton,
  fillFields,
  launchApp,
  openTab,
  pressButtons,
  restartApp,
  selectOption,
} from './appDriver';

async function openEditor(buttonName = 'New') {
  await launchApp([buildStrategyEntry(buildStrategy('Existing'))]);
  await openTab('Strategies');
  await pressButtons(buttonName);
}

it('keeps a saved strategy across a restart', async () => {
  await openEditor();
  await fillFields({ Name: 'Mine', Bankroll: '２，５００' });
  await pressButtons('Save');

  await restartApp();
  await openTab('Strategies');
  await pressButtons('Mine');

  expect(screen.getByLabelText('Bankroll: 2,500')).toBeOnTheScreen();
});

it('blocks Save with an error on the field for base unit 0', async () => {
  await openEditor();

  await fillFields({ Name: 'Mine', 'Base unit': '0' });
  await pressButtons('Save');

  expect(screen.getByHintText('Must be at least 1.')).toHaveAccessibleName('Base unit');
});

it('rejects a name that differs only in case', async () => {
  await openEditor();

  await fillFields({ Name: 'EXISTING ' });
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Another strategy has this name.');
});

it('clears the stop-loss error when the bankroll is raised', async () => {
  await openEditor();
  await fillFields({ Name: 'Mine', 'Stop after losing': '1200' });
  await pressButtons('Save');
  const error = screen.getByText('Must be less than the bankroll (1,000).');

  await fillFields({ Bankroll: '2000' });

  expect(error).not.toBeOnTheScreen();
});

it('shows the error of one number of a sequence on its field', async () => {
  await openEditor('Labouchere');

  await fillFields({ 'Numbers, in units': '1 10001' });
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Must be at most 10,000.');
});

it('previews the stakes of the chosen rule', async () => {
  await openEditor();

  await selectOption('Martingale');

  expect(screen.getByLabelText('Stakes: 10; 20; 40; 80; 160; 320; 370')).toBeOnTheScreen();
});

it('asks before discarding a changed form', async () => {
  await openEditor();

  await fillFields({ Name: 'Mine' });
  await pressButtons('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the library after Discard', async () => {
  await openEditor();

  await fillFields({ Name: 'Mine' });
  await pressButtons('Close', 'Discard');

  expect(screen.getByLabelText('Search strategies')).toBeOnTheScreen();
});

it('keeps the typed text when the write fails', async () => {
  await openEditor();
  await fillFields({ Name: 'Mine' });

  failWritesFrom(0);
  await pressButtons('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mine');
});

it('saves once on a double tap', async () => {
  await openEditor();
  await fillFields({ Name: 'Mine' });

  await doubleTapButton('Save');
  await pressButtons('Back');

  expect(screen.getAllByText(/^Mine/)).toHaveLength(1);
});

it('saves an edit under the same name', async () => {
  await openEditor('Existing');

  await pressButtons('Edit');
  await fillFields({ 'Base unit': '25' });
  await pressButtons('Save', 'Back', 'Existing');

  expect(screen.getByLabelText('Base unit: 25')).toBeOnTheScreen();
});

it('fills the editor from a template', async () => {
  await openEditor('1-3-2-6');

  expect(
    screen.getByText('Bet 3 units. After a win go to step 3, after a loss go to step 1'),
  ).toBeOnTheScreen();
});

it('saves an added step', async () => {
  await openEditor('Paroli');

  await pressButtons('Add a step');
  await fillFields({ 'Units to bet': '8' });
  await pressButtons('Increase: After a loss go to step', 'Done', 'Save');

  expect(
    screen.getByText('4. Bet 8 units. After a win go to step 1, after a loss go to step 2'),
  ).toBeOnTheScreen();
});

it('saves a trigger built by tapping', async () => {
  await openEditor('Against a streak of four');

  await pressButtons('Add a trigger', 'Player', 'Banker');
  await selectOption('No bet');
  await pressButtons('Done', 'Save');

  expect(screen.getByText('After P B, do not bet')).toBeOnTheScreen();
});

it('rejects a trigger that repeats another', async () => {
  await openEditor('Decision before last');

  await pressButtons('Add a trigger', 'Player', 'Banker', 'Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Another trigger has the same winners.');
});
