import { screen } from '@testing-library/react-native';

import { buildStrategyEntry } from '../builders/recordBuilders';
import type { TestServices } from '../fakes/createTestServices';
import { delayCalls } from '../fakes/delayCalls';
import { advanceTime, launchApp, openTab, pressButtons } from './appDriver';
import { prepareExport, SHARED_STRATEGY } from './transferDriver';

let services: TestServices;

beforeEach(async () => {
  services = await launchApp([buildStrategyEntry(SHARED_STRATEGY)]);
  await openTab('Strategies');
});

it.each([
  ['seven code points', '🂡'.repeat(7), undefined, 'Use at least 8 characters.'],
  ['65 characters', 'x'.repeat(65), undefined, 'Use at most 64 characters.'],
  ['a confirmation with a trailing space', 'testpass1', 'testpass1 ', 'The two passphrases are different.'],
])('rejects %s', async (_, passphrase, confirmation, expectedError) => {
  await prepareExport(passphrase, confirmation);

  await pressButtons('Share');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('confirms a saved file', async () => {
  await prepareExport();

  await pressButtons('Save');

  expect(screen.getByText('File saved')).toBeOnTheScreen();
});

it('explains a denied folder', async () => {
  services.files.saveResult = 'denied';
  await prepareExport();

  await pressButtons('Save');

  expect(screen.getByText(/not allowed to write to that folder/)).toBeOnTheScreen();
});

it('still shares after a denied folder', async () => {
  services.files.saveResult = 'denied';
  await prepareExport();

  await pressButtons('Save', 'Share');

  expect(services.files.sharedFiles).toMatchObject([{ baseName: 'third-card-Shared', extension: '.json' }]);
});

it('shows no message for a cancelled picker', async () => {
  services.files.saveResult = 'cancelled';
  await prepareExport();
  const textCount = screen.getAllByRole('text').length;

  await pressButtons('Save');

  expect(screen.getAllByRole('text')).toHaveLength(textCount);
});

it.each(['Cancel', 'Close'])('shares nothing after %s during the key derivation', async (buttonName) => {
  services.crypto.encryptBytes = delayCalls(services.crypto.encryptBytes, 4000);
  await prepareExport();

  await pressButtons('Share', buttonName);
  await advanceTime(4000);

  expect(services.files.sharedFiles).toEqual([]);
});
