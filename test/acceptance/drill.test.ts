import { screen } from '@testing-library/react-native';

import { getButton, launchAfterTrial, pressButtons, restartApp } from './appDriver';

beforeEach(async () => {
  await launchAfterTrial();
  await pressButtons('Start drill');
});

it('needs an answer before the next hand', () => {
  expect(getButton('Next hand')).toBeDisabled();
});

it('judges an answer against the solution', async () => {
  await pressButtons('Draws');

  expect(screen.getByText(/^(Right: \w+ draws|Not quite: \w+ stands)$/)).toBeOnTheScreen();
});

it('keeps progress across a restart', async () => {
  await pressButtons('Draws');

  await restartApp();
  await pressButtons('Start drill');

  expect(screen.getByLabelText(/(1 known and 0 missed|0 known and 1 missed)$/)).toBeOnTheScreen();
});

it('ends a round of ten with each of its misses', async () => {
  let missCount = 0;
  for (let index = 0; index < 10; index++) {
    await pressButtons('Draws');
    missCount += screen.queryAllByText(/^Not quite/).length;
    await pressButtons(/Next hand|See results/);
  }

  expect(screen.getByText(`${10 - missCount} of 10 right`)).toBeOnTheScreen();
  expect(screen.queryAllByText(/^(Player|Banker) stands$/)).toHaveLength(missCount);
});
