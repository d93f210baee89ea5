import { act, fireEvent, screen } from '@testing-library/react-native';

import { dealHands, dealShoe } from '../../src/engine/hands';
import { formatRank } from '../../src/utils/formatRank';
import { buildShoeEntry } from '../builders/recordBuilders';
import {
  advanceTime,
  fillFields,
  getButton,
  launchAfterTrial,
  launchApp,
  openTab,
  pressButtons,
  restartApp,
  selectOption,
} from './appDriver';

async function startFreeShoe(...options: string[]) {
  await launchAfterTrial();
  await openTab('Shoe');
  await pressButtons('New shoe');
  for (const option of options) await selectOption(option);
  await pressButtons('Start');
}

async function restartAndResume() {
  await restartApp();
  await openTab('Shoe');
  await pressButtons('Shoe 1');
}

it("asks a free user for Player's third card on 2, 3 against 6, K", async () => {
  await startFreeShoe();

  await pressButtons('2', '6', '3', 'K');

  expect(screen.getByText('Enter Player’s third card')).toBeOnTheScreen();
});

it('gives that hand to Player after a 4', async () => {
  await startFreeShoe();

  await pressButtons('2', '6', '3', 'K', '4');

  expect(screen.getByLabelText('Player: 2, 3, 4. Total 9')).toHaveTextContent(/Wins/);
});

it('does not call a three-card 9 a natural', async () => {
  await startFreeShoe();

  await pressButtons('2', '6', '3', 'K', '4');

  expect(screen.queryByText(/natural/i)).toBeNull();
});

it('names a natural', async () => {
  await startFreeShoe();

  await pressButtons('10', '4', 'J', '4');

  expect(screen.getByText('Banker has a natural 8, so nobody draws.')).toBeOnTheScreen();
});

it('resumes in the middle of a hand after a restart', async () => {
  await startFreeShoe();
  await pressButtons('2', '6', '3');

  await restartAndResume();

  expect(screen.getByText('Enter Banker’s second card')).toBeOnTheScreen();
});

it('stores every card of taps made before a render', async () => {
  await startFreeShoe();
  const keys = ['2', '6', '3', 'K', '4'].map(getButton);

  act(() => keys.forEach((key) => void fireEvent.press(key)));
  await advanceTime();
  await restartAndResume();

  expect(screen.getByLabelText('Player: 2, 3, 4. Total 9')).toBeOnTheScreen();
});

it('undoes across hands', async () => {
  await startFreeShoe();

  await pressButtons('10', '4', 'J', '4', 'A', 'Undo', 'Undo');

  expect(screen.getByText('Enter Banker’s second card')).toBeOnTheScreen();
});

it('disables a fifth ace in a one-deck shoe', async () => {
  await startFreeShoe('1');

  await pressButtons('A', 'A', 'A', 'A');

  expect(getButton('A')).toBeDisabled();
});

describe('after the last card of a one-deck shoe', () => {
  beforeEach(async () => {
    const cards = dealShoe(1, 'abc');
    await launchApp([
      buildShoeEntry({ mode: 'manual', deckCount: 1, cards: cards.slice(0, -1) }, { status: 'in_progress' }),
    ]);
    await openTab('Shoe');
    await pressButtons('Saved shoe', formatRank(cards.at(-1)!));
  });

  it('ends the shoe by itself', async () => {
    await pressButtons('Back');

    expect(screen.getByRole('heading', { name: 'Saved shoes' })).toBeOnTheScreen();
  });

  it('puts the shoe back in progress on Undo', async () => {
    await pressButtons('Undo', 'Back');

    expect(screen.getByRole('heading', { name: 'In progress' })).toBeOnTheScreen();
  });
});

it('drops an unfinished hand when the shoe is ended', async () => {
  await startFreeShoe();

  await pressButtons('10', '4', 'J', '4', 'A', 'End shoe', 'End now', 'Shoe 1');

  expect(screen.getByText('412 cards left')).toBeOnTheScreen();
});

it.each(['End shoe', 'Back'])('does not keep an empty shoe after %s', async (buttonName) => {
  await startFreeShoe();

  await pressButtons(buttonName);

  expect(screen.getByText('No shoes yet')).toBeOnTheScreen();
});

it("deals a run's shoe from its typed seed", async () => {
  const [{ playerCards }] = dealHands(dealShoe(8, 'abc/7'));
  await launchApp();
  await openTab('Shoe');
  await pressButtons('New shoe');

  await selectOption('Random deal');
  await fillFields({ 'Seed (optional)': ' ａｂｃ/7' });
  await pressButtons('Start', 'Deal hand');

  expect(
    screen.getByLabelText(`Player: ${playerCards.map(formatRank).join(', ')}.`, { exact: false }),
  ).toBeOnTheScreen();
});

it('offers a free user to resume the shoe in progress', async () => {
  await startFreeShoe();

  await pressButtons('7', 'Back', 'New shoe', 'Resume it');

  expect(screen.getByLabelText('Player: 7. Total 7')).toBeOnTheScreen();
});

it('lets a free user end the shoe in progress and start another', async () => {
  await startFreeShoe();

  await pressButtons('7', 'Back', 'New shoe', 'End it and start another');

  expect(getButton('Start')).toBeOnTheScreen();
});

it('lets an entitled user have several shoes in progress', async () => {
  await launchApp();
  await openTab('Shoe');

  await pressButtons('New shoe', 'Start', '7', 'Back', 'New shoe', 'Start', '7', 'Back');

  expect(screen.getAllByText(/^Shoe \d$/)).toHaveLength(2);
});
