import { createLockedFile } from '../../src/services/crypto/lockedFile';
import { buildRules } from '../builders/engineBuilders';
import { buildStrategy } from '../builders/recordBuilders';
import type { TestServices } from '../fakes/createTestServices';
import { fillFields, pressButtons } from './appDriver';

export const PASSPHRASE = 'testpass1';

export const SHARED_STRATEGY = buildStrategy('Shared', {
  notes: 'Private note',
  rules: buildRules({ sideRule: 'follow_last', stakingRule: 'dalembert', baseUnit: 37 }),
});

export function createSharedFile({ crypto }: TestServices, content = SHARED_STRATEGY): Promise<Uint8Array> {
  return createLockedFile(crypto, content, PASSPHRASE, Date.now());
}

/** Starts in the library. */
export async function chooseFile({ files }: TestServices, bytes: Uint8Array): Promise<void> {
  files.pickResult = { kind: 'picked', name: 'picked.bin', bytes };
  await pressButtons('Import', 'Choose file');
}

/** Starts in the library, and stops before Import is pressed. */
export async function prepareImport(
  services: TestServices,
  bytes: Uint8Array,
  passphrase = PASSPHRASE,
): Promise<void> {
  await chooseFile(services, bytes);
  await fillFields({ Passphrase: passphrase });
}

/** Starts in the library, and stops before Share or Save is pressed. */
export async function prepareExport(passphrase = PASSPHRASE, confirmation = passphrase): Promise<void> {
  await pressButtons('Shared', 'Export or share');
  await fillFields({ Passphrase: passphrase, 'Passphrase again': confirmation });
}
