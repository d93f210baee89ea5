import { screen } from '@testing-library/react-native';

import { deviceCryptoBox } from '../../src/services/crypto/deviceCryptoBox';
import { buildStrategyEntry } from '../builders/recordBuilders';
import { createTestServices } from '../fakes/createTestServices';
import { readStoredEntries } from '../fakes/storageFaults';
import { launchApp, openTab, pressButtons } from './appDriver';
import { runShoes } from './runDriver';
import { PASSPHRASE, prepareExport, prepareImport, SHARED_STRATEGY } from './transferDriver';

/** Exports and imports with the real cryptography. */
async function exportAndImport(importPassphrase: string) {
  const services = await launchApp([buildStrategyEntry(SHARED_STRATEGY)], {
    ...createTestServices(),
    crypto: deviceCryptoBox,
  });
  await openTab('Strategies');
  await prepareExport();
  await pressButtons('Share', 'Close', 'Back');
  await prepareImport(services, services.files.sharedFiles[0].bytes, importPassphrase);
  await pressButtons('Import');
}

it('shows an imported strategy as locked and hidden', async () => {
  await exportAndImport(PASSPHRASE);

  expect(screen.getByLabelText('Locked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rules: Hidden')).toBeOnTheScreen();
});

it('simulates an imported strategy', async () => {
  await exportAndImport(PASSPHRASE);

  await pressButtons('Simulate');
  await runShoes(10);

  expect(screen.getByLabelText(/^Net result: /)).toBeOnTheScreen();
});

it('refuses a wrong passphrase and adds nothing', async () => {
  await exportAndImport('wrongpass');

  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect passphrase');
  expect(Object.keys(await readStoredEntries('third-card/strategy/'))).toHaveLength(1);
});
