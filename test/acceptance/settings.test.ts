import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { BILLING_CALLS } from '../../dev/billing/FakeBilling';
import {
  buildResultShoe,
  buildRunEntries,
  buildShoeEntry,
  buildStrategy,
  buildStrategyEntry,
} from '../builders/recordBuilders';
import { createTestServices } from '../fakes/createTestServices';
import { readStoredEntries } from '../fakes/storageFaults';
import {
  advanceTime,
  launchAfterTrial,
  launchApp,
  openTab,
  pressButtons,
  restartApp,
  selectOption,
} from './appDriver';

const STRATEGY = buildStrategy('Mine', { updatedAt: new Date(2020, 2, 5).getTime() });
const USER_DATA = [
  buildStrategyEntry(STRATEGY),
  buildShoeEntry(buildResultShoe('B')),
  ...buildRunEntries([STRATEGY]),
];

describe('after switching to Chinese', () => {
  beforeEach(async () => {
    await launchApp(USER_DATA);
    await openTab('Settings');
    await selectOption('中文');
  });

  it.each([
    ['学习', '学习百家乐'],
    ['牌靴', '新建牌靴'],
    ['策略', '从经典打法开始'],
    ['报告', '新建模拟'],
    ['设置', '删除所有数据'],
  ])('shows the %s tab in Chinese', async (tab, expectedText) => {
    await openTab(tab);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows lessons in Chinese', async () => {
    await openTab('学习');
    await pressButtons('补牌规则');

    expect(screen.getByText('闲家先行')).toBeOnTheScreen();
  });

  it('shows dates in Chinese', async () => {
    await openTab('策略');

    expect(screen.getByText(/2020年3月5日/)).toBeOnTheScreen();
  });

  it('keeps the language across a restart', async () => {
    await restartApp();

    expect(screen.getByText('学习百家乐')).toBeOnTheScreen();
  });
});

it('counts the trial down while the screen is open', async () => {
  const { clock } = await launchApp();
  await openTab('Settings');

  clock.setOffsetHours(23.5);
  await advanceTime(1000);

  expect(screen.getByText(/^(29|30) min left$/)).toBeOnTheScreen();
});

it('learns of a grace period on return to the foreground', async () => {
  const listenerSpy = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { billing } = await launchAfterTrial();
  await billing.setStatus('grace');

  act(() => listenerSpy.mock.calls.forEach(([, notifyListener]) => notifyListener('active')));
  await openTab('Settings');

  expect(screen.getByText('Payment problem')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function deleteAllData() {
    await openTab('Settings');
    await pressButtons('Delete all data', 'Delete');
  }

  it('leaves only the trial and the entitlement', async () => {
    await launchApp(USER_DATA);
    await pressButtons('House edge', 'Mark read', 'Start drill', 'Draws', 'Close');

    await deleteAllData();

    expect(Object.keys(await readStoredEntries())).toEqual([
      'third-card/trial/0',
      'third-card/entitlement/0',
    ]);
  });

  it('removes temporary files', async () => {
    const { files } = await launchApp();
    files.removeTemporaryFiles.mockClear();

    await deleteAllData();

    expect(files.removeTemporaryFiles).toHaveBeenCalled();
  });

  it('closes a deleted strategy that another tab had open', async () => {
    await launchApp(USER_DATA);
    await openTab('Strategies');
    await pressButtons('Mine');

    await deleteAllData();
    await openTab('Strategies');

    expect(screen.getByText('No strategies yet')).toBeOnTheScreen();
  });

  it('does not restart the trial', async () => {
    const services = await launchAfterTrial();

    await deleteAllData();
    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByText('Your free day has ended')).toBeOnTheScreen();
  });

  it('does not drop a subscription, even offline', async () => {
    const services = createTestServices();
    await services.billing.setStatus('active');
    await launchAfterTrial([], services);
    services.billing.setOptions({ failingCalls: BILLING_CALLS });

    await deleteAllData();
    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
  });
});
