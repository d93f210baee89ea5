import { fireEvent, screen } from '@testing-library/react-native';

import { buildRandomShoe, buildShoeEntry } from '../builders/recordBuilders';
import {
  advanceTime,
  fillFields,
  getButton,
  launchAfterTrial,
  openTab,
  pressButtons,
  restartApp,
  selectOption,
} from './appDriver';

const SHOE = buildRandomShoe('abc', 10);

beforeEach(async () => {
  await launchAfterTrial([buildShoeEntry(SHOE)]);
  await openTab('Shoe');
  await pressButtons('Saved shoe');
});

it('shows hand 7 after three steps back from hand 10', async () => {
  await pressButtons('Step back', 'Step back', 'Step back');

  expect(screen.getByText('Hand 7 of 10')).toBeOnTheScreen();
});

it('shows the roads as of the step on the slider', () => {
  fireEvent(screen.getByLabelText('Position in the shoe'), 'valueChange', 4);

  expect(screen.getByLabelText(/^Bead road, 4 marks/)).toBeOnTheScreen();
});

it('steps by one card', async () => {
  await selectOption('By card');
  await pressButtons('Step back');

  expect(screen.getByText(`${416 - SHOE.cards.length + 1} cards left`)).toBeOnTheScreen();
});

it.each([1, 2, 4])('plays %i steps a second', async (speed) => {
  await selectOption(`${speed}×`);

  await pressButtons('Play');
  await advanceTime(2000);

  expect(screen.getByText(`Hand ${2 * speed} of 10`)).toBeOnTheScreen();
});

it('stops playing at the end', async () => {
  await pressButtons('Play');
  await advanceTime(10_000);

  expect(getButton('Play')).toBeOnTheScreen();
});

it('stops playing when another screen opens', async () => {
  await pressButtons('Play');
  await advanceTime(2000);

  await pressButtons('Options for Saved shoe', 'Test a strategy on it');
  await advanceTime(5000);
  await pressButtons('Close');

  expect(screen.getByText('Hand 2 of 10')).toBeOnTheScreen();
});

it('keeps a new name across a restart', async () => {
  await pressButtons('Options for Saved shoe', 'Rename');
  await fillFields({ Name: 'Friday' });
  await pressButtons('Save');

  await restartApp();
  await openTab('Shoe');

  expect(screen.getByText('Friday')).toBeOnTheScreen();
});

it('deletes a shoe after confirmation', async () => {
  await pressButtons('Options for Saved shoe', 'Delete shoe', 'Delete');

  expect(screen.getByText('No shoes yet')).toBeOnTheScreen();
});
