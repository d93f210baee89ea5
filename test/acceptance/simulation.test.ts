import { screen } from '@testing-library/react-native';

import { readStoredEntries } from '../fakes/storageFaults';
import {
  advanceTime,
  doubleTapButton,
  fillFields,
  HOURS_AFTER_TRIAL,
  openTab,
  pressButtons,
  restartApp,
} from './appDriver';
import { calculateReportLabels, openSetup, readReportLabels, runShoes, startPausedRun } from './runDriver';

it('gives the same net and counts for 100 shoes with seed abc twice', async () => {
  await openSetup();
  await runShoes(100);
  const expected = readReportLabels();

  await openTab('Strategies');
  await pressButtons('Simulate');
  await runShoes(100);

  expect(readReportLabels()).toEqual(expected);
});

it('repeats a run that had a generated seed with Run again', async () => {
  await openSetup();
  await fillFields({ Shoes: '20' });
  await pressButtons('Run');
  const expected = readReportLabels();

  await pressButtons('Run again', 'Run');

  expect(readReportLabels()).toEqual(expected);
});

it('does not remember the seed that Run again filled in', async () => {
  await openSetup();
  await fillFields({ Shoes: '20' });

  await pressButtons('Run', 'Run again', 'Run', 'Back', 'New run');

  expect(screen.getByLabelText('Seed (optional)')).toHaveDisplayValue('');
});

it('says on Run again that the strategy has changed', async () => {
  const { clock } = await openSetup();
  await runShoes(1);
  clock.setOffsetHours(1);
  await openTab('Strategies');
  await pressButtons('Edit', 'Save');

  await openTab('Reports');
  await pressButtons('Run again');

  expect(screen.getByText(/has changed since that report/)).toBeOnTheScreen();
});

it('allows one run at a time', async () => {
  await startPausedRun();

  await pressButtons('Back', 'Simulate');

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

it('remembers the settings across a restart', async () => {
  await openSetup();
  await fillFields({ 'Table maximum': '5 000' });
  await runShoes(1);

  await restartApp();
  await openTab('Reports');
  await pressButtons('New run');

  expect(screen.getByLabelText('Table maximum')).toHaveDisplayValue('5,000');
});

it('rejects a session longer than the run', async () => {
  await openSetup();

  await fillFields({ 'Shoes per session': '20' });
  await runShoes(10);

  expect(screen.getByRole('alert')).toHaveTextContent('Cannot be more than the number of shoes (10).');
});

it('warns about a commission below break-even', async () => {
  await openSetup();

  await fillFields({ 'Commission (%)': '2,5' });

  expect(screen.getByText(/Below 2.69% commission.*Real tables do not offer this/)).toBeOnTheScreen();
});

it('starts one run on a double tap', async () => {
  const { simulation } = await openSetup();
  await fillFields({ Shoes: '10' });

  await doubleTapButton('Run');

  expect(simulation.requestedShoeIndexes).toEqual([0]);
});

it('shows progress by chunk', async () => {
  await startPausedRun();

  await advanceTime(100);

  expect(screen.getByText('200 of 500')).toBeOnTheScreen();
});

it('stores a partial report on Cancel', async () => {
  const { simulation } = await startPausedRun();

  await pressButtons('Cancel');
  await advanceTime(20);
  simulation.resumeChunk();
  await advanceTime();
  await restartApp();
  await openTab('Reports');
  await pressButtons(/Cancelled after shoe 300/);

  expect(readReportLabels()).toEqual(calculateReportLabels(300));
});

it('finishes a run whose strategy is deleted meanwhile', async () => {
  const { simulation } = await startPausedRun();

  await pressButtons('Back', 'Delete strategy', 'Delete');
  simulation.resumeChunk();
  await openTab('Reports');
  await pressButtons('Steady');

  expect(readReportLabels()).toEqual(calculateReportLabels(500));
});

it('shows the report of a run that outlasts the trial', async () => {
  const { simulation, clock } = await startPausedRun();

  clock.setOffsetHours(HOURS_AFTER_TRIAL);
  simulation.resumeChunk();
  await advanceTime();

  expect(readReportLabels()).toEqual(calculateReportLabels(500));
});

it('leaves no run record when all data is deleted during a run', async () => {
  const { simulation } = await startPausedRun();
  await pressButtons('Back');
  await openTab('Settings');

  await pressButtons('Delete all data', 'Delete');
  simulation.resumeChunk();
  await advanceTime();

  expect(await readStoredEntries('third-card/run')).toEqual({});
});

describe('after a kill during a run', () => {
  async function restartDuringRun() {
    await startPausedRun();
    const services = await restartApp();
    await openTab('Reports');
    return services;
  }

  it('lists the run as interrupted', async () => {
    await restartDuringRun();

    expect(screen.getByText(/^Interrupted/)).toBeOnTheScreen();
  });

  it('finishes with the result of an uninterrupted run', async () => {
    await restartDuringRun();

    await pressButtons('Finish run');

    expect(readReportLabels()).toEqual(calculateReportLabels(500));
  });

  it('deals only the remaining shoes', async () => {
    const { simulation } = await restartDuringRun();

    await pressButtons('Finish run');

    expect(simulation.requestedShoeIndexes).toEqual([200, 300, 400]);
  });
});

describe('after a failure of the runner', () => {
  async function failRun() {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const { simulation } = await openSetup();
    simulation.failingShoeIndex = 100;
    await runShoes(200);
    simulation.failingShoeIndex = undefined;
  }

  it('says that the run failed', async () => {
    await failRun();

    expect(screen.getByText('The simulation failed before it finished.')).toBeOnTheScreen();
  });

  it('completes on a retry', async () => {
    await failRun();

    await pressButtons('Try again');

    expect(readReportLabels()).toEqual(calculateReportLabels(200));
  });
});
