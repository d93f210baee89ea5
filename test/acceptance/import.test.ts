import { screen } from '@testing-library/react-native';

import { buildRules } from '../builders/engineBuilders';
import { buildStrategyEntry, type StorageEntry } from '../builders/recordBuilders';
import { delayCalls } from '../fakes/delayCalls';
import { readStoredEntries } from '../fakes/storageFaults';
import {
  advanceTime,
  doubleTapButton,
  fillFields,
  getButton,
  launchApp,
  openTab,
  pressButtons,
  selectOption,
} from './appDriver';
import { runShoes } from './runDriver';
import { chooseFile, createSharedFile, PASSPHRASE, prepareImport, SHARED_STRATEGY } from './transferDriver';

async function openLibrary(entries: StorageEntry[] = []) {
  const services = await launchApp(entries);
  await openTab('Strategies');
  return { services, bytes: await createSharedFile(services) };
}

async function importSharedFile() {
  const { services, bytes } = await openLibrary();
  await prepareImport(services, bytes);
  await pressButtons('Import');
  return { services, bytes };
}

async function countStrategies() {
  return Object.keys(await readStoredEntries('third-card/strategy/')).length;
}

it('allows another try after a wrong passphrase without picking again', async () => {
  const { services, bytes } = await openLibrary();
  await prepareImport(services, bytes, 'wrongpass');
  await pressButtons('Import');

  await fillFields({ Passphrase: PASSPHRASE });
  await pressButtons('Import');

  expect(screen.getByText('Strategy imported')).toBeOnTheScreen();
});

it('refuses a bad format before asking for the passphrase', async () => {
  const { services } = await openLibrary();

  await chooseFile(services, Buffer.from('{}'));

  expect(screen.getByText('Not a valid strategy file')).toBeOnTheScreen();
});

it('refuses decrypted rules that the editor would reject', async () => {
  const { services } = await openLibrary();

  await prepareImport(
    services,
    await createSharedFile(services, { ...SHARED_STRATEGY, rules: buildRules({ baseUnit: 0 }) }),
  );
  await pressButtons('Import');

  expect(screen.getByText('Not a valid strategy file')).toBeOnTheScreen();
});

it('offers to import a known file as a copy', async () => {
  const { services, bytes } = await importSharedFile();

  await pressButtons('Back');
  await prepareImport(services, bytes);
  await pressButtons('Import as copy');

  expect(screen.getByText('Shared (2)')).toBeOnTheScreen();
});

it("leaves the author's original editable", async () => {
  const { services, bytes } = await openLibrary([buildStrategyEntry(SHARED_STRATEGY)]);

  await prepareImport(services, bytes);
  await pressButtons('Import', 'Back', 'Shared');

  expect(getButton('Edit')).toBeOnTheScreen();
});

it('imports once on a double tap', async () => {
  const { services, bytes } = await openLibrary();
  await prepareImport(services, bytes);

  await doubleTapButton('Import');

  expect(await countStrategies()).toBe(1);
});

it('adds nothing after Cancel during the key derivation', async () => {
  const { services, bytes } = await openLibrary();
  services.crypto.decryptBytes = delayCalls(services.crypto.decryptBytes, 4000);
  await prepareImport(services, bytes);

  await pressButtons('Import', 'Cancel');
  await advanceTime(4000);

  expect(await countStrategies()).toBe(0);
});

it('re-exports the imported bytes, byte order mark included', async () => {
  const { services, bytes } = await openLibrary();
  const markedBytes = new Uint8Array([0xef, 0xbb, 0xbf, ...bytes]);
  await prepareImport(services, markedBytes);

  await pressButtons('Import', 'Export or share', 'Share');

  expect([...services.files.sharedFiles[0].bytes]).toEqual([...markedBytes]);
});

describe('a locked strategy', () => {
  const REVEALING_TEXT =
    /Private note|Follow last|Alembert|Base unit|Unit 37|wagered|Largest stake|^Bet \d|^Bankroll \d/;

  beforeEach(importSharedFile);

  it('cannot be edited or duplicated', () => {
    expect(screen.queryAllByRole('button', { name: /^(Edit|Duplicate)$/ })).toEqual([]);
  });

  it('shows no rule in its detail', () => {
    expect(screen.queryAllByText(REVEALING_TEXT)).toEqual([]);
  });

  it.each(['This run', 'Risk'])('shows no rule or stake in the %s view of its report', async (view) => {
    await pressButtons('Simulate');
    await runShoes(40);

    await selectOption(view);

    expect(screen.queryAllByText(REVEALING_TEXT)).toEqual([]);
  });

  it('shows no bet in its replays', async () => {
    await pressButtons('Simulate');
    await runShoes(1);

    await selectOption('Shoes');
    await pressButtons(/^Shoe 1: /);

    expect(screen.queryAllByText(REVEALING_TEXT)).toEqual([]);
  });
});
