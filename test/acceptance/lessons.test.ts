import { screen } from '@testing-library/react-native';

import { LESSON_IDS } from '../../src/data/lessons';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGE_RECORD } from '../../src/storage/records/preferenceRecords';
import { buildEntry } from '../builders/recordBuilders';
import { launchAfterTrial, launchApp, pressButtons, restartApp, selectOption } from './appDriver';

describe.each(['en', 'zh'] as const)('in %s after the trial', (language) => {
  const { t } = createTranslator(language);

  it.each(LESSON_IDS)('opens the %s lesson with every value filled in', async (lessonId) => {
    await launchAfterTrial([buildEntry(LANGUAGE_RECORD, language)]);

    await pressButtons(t(`lessons.list.${lessonId}.title`));

    expect(screen.getByRole('heading', { name: t('learn.workedHand') })).toBeOnTheScreen();
    expect(screen.queryAllByText(/\{\{|<b>|NaN|undefined/)).toEqual([]);
  });
});

it('keeps a read mark across a restart', async () => {
  await launchApp();

  await pressButtons('House edge', 'Mark read');
  await restartApp();

  expect(screen.getByText('1 of 6 read')).toBeOnTheScreen();
});

it('explains the deciding rule at the end of a worked hand', async () => {
  await launchApp();

  await pressButtons('Drawing rules', 'Next step', 'Next step', 'Next step', 'Next step');

  expect(
    screen.getByText('On 6, Banker draws only when Player’s third card is worth 6 or 7.'),
  ).toBeOnTheScreen();
});

it('expands the reference table', async () => {
  await launchApp();

  await pressButtons('House edge', 'Show the drawing rules');

  expect(screen.getByLabelText(/On 3, Banker draws unless Player’s third card is worth 8/)).toBeOnTheScreen();
});

it("recalculates Banker's cost when the commission changes", async () => {
  await launchApp();

  await pressButtons('House edge', 'Decrease: Commission', 'Decrease: Commission');

  expect(screen.getByLabelText('Player: 1.24, Banker: 0.60, Tie: 14.36')).toBeOnTheScreen();
});

it('shows that a table maximum defeats the martingale', async () => {
  await launchApp();

  await pressButtons('Progressions');
  await selectOption('200');

  expect(screen.getByText('7 losses and then a win: −510 in all.')).toBeOnTheScreen();
});

it('accepts another length while the bettors are still being simulated', async () => {
  const { simulation } = await launchApp();
  simulation.pausingShoeIndex = 100;
  await pressButtons('Variance');
  await selectOption('300');

  await selectOption('10');

  expect(screen.getByText(/of 20 ended ahead. The expected result for each is −8\d\./)).toBeOnTheScreen();
});
