import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildRunEntries, buildStrategy, buildStrategyEntry } from '../builders/recordBuilders';
import { failOneCall } from '../fakes/storageFaults';
import { fillFields, launchApp, openTab, pressButtons, renderApp, restartApp } from './appDriver';

const STRATEGY = buildStrategy('Readable');

describe.each([
  ['a corrupt record', '{"version":1,"da'],
  ['a record that fails its schema', '{"version":1,"data":[7]}'],
  ['a record from a newer version', JSON.stringify({ version: 2, data: buildStrategy('Newer') })],
])('%s', (_, text) => {
  async function openLibrary() {
    await launchApp([buildStrategyEntry(STRATEGY), ['third-card/strategy/unreadable', text]]);
    await openTab('Strategies');
  }

  it('does not stop the other records from loading', async () => {
    await openLibrary();

    expect(screen.getByText('Readable')).toBeOnTheScreen();
  });

  it('is reported', async () => {
    await openLibrary();

    expect(screen.getByText(/One saved item is damaged or needs a newer version/)).toBeOnTheScreen();
  });

  it('is kept when another strategy is saved', async () => {
    await openLibrary();

    await pressButtons('New');
    await fillFields({ Name: 'Newer' });
    await pressButtons('Save');

    expect(await AsyncStorage.getItem('third-card/strategy/unreadable')).toBe(text);
  });

  it('is kept beside new lesson progress', async () => {
    await launchApp([['third-card/lesson-progress/0', text]]);

    await pressButtons('House edge', 'Mark read');
    await restartApp();

    expect(screen.getByText('1 of 6 read')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('third-card/lesson-progress/0')).toBe(text);
  });

  it('is not taken as a first launch when it is the trial', async () => {
    await launchApp([['third-card/trial/0', text]]);

    await openTab('Settings');

    expect(screen.getByText('Your free day has ended')).toBeOnTheScreen();
  });

  it('is reported when it is a report body', async () => {
    await launchApp([...buildRunEntries([STRATEGY]), ['third-card/run-reports/run', text]]);

    await openTab('Reports');
    await pressButtons('Readable');

    expect(screen.getByText('This report could not be opened')).toBeOnTheScreen();
  });
});

it('loads a tab on a retry after a failed read', async () => {
  await launchApp([buildStrategyEntry(STRATEGY)]);
  failOneCall(0);
  await openTab('Strategies');

  await pressButtons('Try again');

  expect(screen.getByText('Readable')).toBeOnTheScreen();
});

it('does not take a failed read at launch as a first launch', async () => {
  failOneCall(0);

  await renderApp();

  expect(screen.getByText('Your data could not be loaded')).toBeOnTheScreen();
});

it('recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { clock } = await launchApp([buildStrategyEntry(STRATEGY)]);
  const clockSpy = jest.spyOn(clock, 'getTime').mockImplementation(() => {
    throw new Error('Injected fault in getTime');
  });
  await openTab('Strategies');
  clockSpy.mockRestore();

  await pressButtons('Back to the start');

  expect(screen.getByText('Learn baccarat')).toBeOnTheScreen();
});
