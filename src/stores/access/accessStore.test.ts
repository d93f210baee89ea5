import { BILLING_CALLS } from '../../../dev/billing/FakeBilling';
import { createTestServices } from '../../../test/fakes/createTestServices';
import { delayCalls } from '../../../test/fakes/delayCalls';
import { failWritesFrom, readStoredEntries } from '../../../test/fakes/storageFaults';
import { createAccessStore } from './accessStore';

const MONTH_HOURS = 30 * 24;

jest.useFakeTimers();

async function startTrial() {
  const services = createTestServices();
  const access = createAccessStore(services);
  await access.acceptNotice();
  return { ...services, access };
}

it('keeps the stored entitlement through every failure', async () => {
  const { access, billing, clock } = await startTrial();
  await access.purchasePlan('monthly');
  const expected = await readStoredEntries();
  clock.setOffsetHours(1);
  billing.setOptions({ failingCalls: BILLING_CALLS });

  access.refreshInBackground();
  await Promise.allSettled([access.purchasePlan('yearly'), access.restorePurchases()]);
  await jest.runAllTimersAsync();

  expect(await readStoredEntries()).toEqual(expected);
});

it.each([
  [MONTH_HOURS - 1, 'subscribed'],
  [MONTH_HOURS, 'expired'],
])('is offline %i hours after a monthly purchase with status %s', async (offsetHours, expected) => {
  const { access, ...services } = await startTrial();
  await access.purchasePlan('monthly');
  services.billing.setOptions({ failingCalls: BILLING_CALLS });
  services.clock.setOffsetHours(offsetHours);

  const restartedAccess = createAccessStore(services);
  restartedAccess.refreshInBackground();
  await restartedAccess.entitlement.loadValue();

  expect(restartedAccess.getStatus()).toBe(expected);
});

it('ends the trial when a restore finds an earlier purchase', async () => {
  const { access, billing, clock } = await startTrial();
  await billing.setStatus('active', 1);

  await access.restorePurchases();
  clock.setOffsetHours(2);

  expect(access.getStatus()).toBe('expired');
});

it('ends the trial when a refresh first shows an expired purchase', async () => {
  const { access, billing } = await startTrial();
  await billing.setStatus('expired');

  access.refreshInBackground();
  await jest.runAllTimersAsync();

  expect(access.getStatus()).toBe('expired');
});

it('keeps the trial when a restore finds a purchase made during it', async () => {
  const { access } = await startTrial();
  const expected = access.trial.getState().value;
  await access.purchasePlan('monthly');

  await access.restorePurchases();

  expect(access.trial.getState().value).toEqual(expected);
});

it('ignores a refresh that was sent before a purchase and arrives after it', async () => {
  const { access, billing } = await startTrial();
  billing.getEntitlement = delayCalls(billing.getEntitlement.bind(billing), 1000);
  access.refreshInBackground();
  await jest.advanceTimersByTimeAsync(1);

  await access.purchasePlan('monthly');
  await jest.runAllTimersAsync();

  expect(access.getStatus()).toBe('subscribed');
});

it('applies a purchase that was sent before a refresh and arrives after it', async () => {
  const { access, billing } = await startTrial();
  billing.setOptions({ delayMs: 1000 });
  void access.purchasePlan('monthly');
  billing.setOptions({ delayMs: 0 });

  access.refreshInBackground();
  await jest.runAllTimersAsync();

  expect(access.getStatus()).toBe('subscribed');
});

it('grants a restored subscription even when storage is full', async () => {
  const { access, billing } = await startTrial();
  await billing.setStatus('active');
  failWritesFrom(0);

  await Promise.allSettled([access.restorePurchases()]);

  expect(access.getStatus()).toBe('subscribed');
});
