import { fireEvent, screen } from '@testing-library/react-native';

import { buildStrategyEntry } from '../builders/recordBuilders';
import { advanceTime, fillFields, launchApp, openTab, pressButtons, selectOption } from './appDriver';
import { openSetup, startPausedRun } from './runDriver';
import { createSharedFile, prepareExport, prepareImport, SHARED_STRATEGY } from './transferDriver';

const DISCARD_TITLE = 'Discard your changes?';

async function openLibrary() {
  const services = await launchApp([buildStrategyEntry(SHARED_STRATEGY)]);
  await openTab('Strategies');
  return services;
}

it('asks before leaving a changed Shoe setup', async () => {
  await launchApp();
  await openTab('Shoe');
  await pressButtons('New shoe');
  await selectOption('Results only');

  await pressButtons('Back');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('asks before leaving a Simulation setup with another shoe count preset', async () => {
  await openSetup();
  await selectOption('10,000');

  await pressButtons('Back');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('keeps the typed seed when the user cancels leaving', async () => {
  await openSetup();
  await fillFields({ 'Seed (optional)': 'abc' });

  await pressButtons('Back', 'Cancel');

  expect(screen.getByLabelText('Seed (optional)')).toHaveDisplayValue('abc');
});

it('leaves an unchanged Simulation setup without asking', async () => {
  await openSetup();

  await pressButtons('Back');

  expect(screen.queryByLabelText('Seed (optional)')).not.toBeOnTheScreen();
});

it('leaves Simulation setup without asking once the run has started', async () => {
  await startPausedRun();

  await pressButtons('Back');

  expect(screen.queryByLabelText('Seed (optional)')).not.toBeOnTheScreen();
});

it('opens the report when a field loses focus after the run has started', async () => {
  const { simulation } = await startPausedRun();
  fireEvent(screen.getByLabelText('Seed (optional)'), 'blur');
  await advanceTime();

  simulation.resumeChunk();
  await advanceTime();

  expect(screen.getByLabelText(/^Net result: /)).toBeOnTheScreen();
});

it('asks before leaving Export with a typed passphrase', async () => {
  await openLibrary();
  await prepareExport();

  await pressButtons('Close');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('leaves Export without asking after the file was shared', async () => {
  await openLibrary();
  await prepareExport();

  await pressButtons('Share', 'Close');

  expect(screen.queryByLabelText('Passphrase')).not.toBeOnTheScreen();
});

it('asks before leaving Export with a passphrase typed after sharing', async () => {
  await openLibrary();
  await prepareExport();
  await pressButtons('Share');
  await fillFields({ Passphrase: 'testpass2' });

  await pressButtons('Close');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('asks before leaving Import with a typed passphrase', async () => {
  const services = await openLibrary();
  await prepareImport(services, await createSharedFile(services));

  await pressButtons('Close');

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});
