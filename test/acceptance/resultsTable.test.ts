import { screen } from '@testing-library/react-native';

import { buildResultShoe, buildShoeEntry } from '../builders/recordBuilders';
import { fillFields, launchApp, openTab, pressButtons } from './appDriver';

function getBeadRoad() {
  return screen.getByLabelText(/^Bead road/);
}

async function pasteResults(text: string) {
  await pressButtons('Paste');
  await fillFields({ 'Results, oldest first': text });
  await pressButtons('Add');
}

beforeEach(async () => {
  await launchApp([buildShoeEntry(buildResultShoe('BP'), { status: 'in_progress' })]);
  await openTab('Shoe');
  await pressButtons('Saved shoe');
});

it.each([
  ['adds', ['Tie'], '3 marks, ending Banker, Player, Tie'],
  ['changes', ['Hand 1: Banker', 'Change to: Tie'], '2 marks, ending Tie, Player'],
  ['inserts', ['Hand 2: Player', 'Insert before it: Tie'], '3 marks, ending Banker, Tie, Player'],
  ['removes', ['Hand 2: Player', 'Remove'], '1 mark: Banker'],
])('%s a result', async (_, buttonNames, expected) => {
  await pressButtons(...buttonNames);

  expect(getBeadRoad()).toHaveAccessibleName(`Bead road, ${expected}`);
});

it.each([
  ['an added result', ['Tie']],
  ['a change', ['Hand 1: Banker', 'Change to: Tie']],
  ['an insertion', ['Hand 1: Banker', 'Insert before it: Tie']],
  ['a removal', ['Hand 1: Banker', 'Remove']],
])('undoes %s', async (_, buttonNames) => {
  await pressButtons(...buttonNames, 'Undo');

  expect(getBeadRoad()).toHaveAccessibleName('Bead road, 2 marks, ending Banker, Player');
});

it('undoes the last result of a resumed shoe', async () => {
  await pressButtons('Undo');

  expect(getBeadRoad()).toHaveAccessibleName('Bead road, 1 mark: Banker');
});

it('appends pasted results', async () => {
  await pasteResults('庄，t\nＰ');

  expect(getBeadRoad()).toHaveAccessibleName(
    'Bead road, 5 marks, ending Banker, Player, Banker, Tie, Player',
  );
});

it('names an unreadable character and its position', async () => {
  await pasteResults('BP X');

  expect(screen.getByRole('alert')).toHaveTextContent('“X” at position 4 cannot be read.');
});

it('adds nothing from text with an unreadable character', async () => {
  await pasteResults('BP X');
  await pressButtons('Cancel');

  expect(getBeadRoad()).toHaveAccessibleName('Bead road, 2 marks, ending Banker, Player');
});

it.each([
  ['keeps text that was not added', 'BP X', ['Cancel'], 'BP X'],
  ['clears text that was added', 'BP', [], ''],
])('%s when Paste opens again', async (_, text, buttonNames, expected) => {
  await pasteResults(text);

  await pressButtons(...buttonNames, 'Paste');

  expect(screen.getByLabelText('Results, oldest first')).toHaveDisplayValue(expected);
});
