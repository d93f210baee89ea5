import { screen } from '@testing-library/react-native';

import { BILLING_CALLS, type FakeBillingOptions } from '../../dev/billing/FakeBilling';
import { createTestServices } from '../fakes/createTestServices';
import {
  advanceTime,
  doubleTapButton,
  getButton,
  launchAfterTrial,
  openTab,
  pressButtons,
} from './appDriver';

const SLOW_STORE = { delayMs: 20_000 };

/** Opens the Paywall by tapping New, so the editor opens once the user is entitled. */
async function openPaywall(options: Partial<FakeBillingOptions> = {}) {
  const services = createTestServices();
  services.billing.setOptions(options);
  await launchAfterTrial([], services);
  await openTab('Strategies');
  await pressButtons('New');
  return services;
}

it("shows the store's price strings", async () => {
  await openPaywall();

  expect(screen.getAllByLabelText(/^(Monthly, \$4.99|Yearly, \$29.99)$/)).toHaveLength(2);
});

it('continues the gated action after a purchase', async () => {
  await openPaywall();

  await pressButtons(/^Monthly/);

  expect(screen.getByText('New strategy')).toBeOnTheScreen();
});

it('purchases once on a double tap', async () => {
  const { billing } = await openPaywall();
  const purchaseSpy = jest.spyOn(billing, 'purchase');

  await doubleTapButton(/^Monthly/);

  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

it.each([/^Monthly/, 'Restore', 'Manage'])(
  'says that the store is unavailable for %s offline',
  async (buttonName) => {
    await openPaywall({ failingCalls: BILLING_CALLS });

    await pressButtons(buttonName);

    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  },
);

it('shows a pending purchase as waiting', async () => {
  await openPaywall({ purchaseResult: 'pending' });

  await pressButtons(/^Monthly/);

  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
});

it('shows no message for a purchase that the user cancels', async () => {
  await openPaywall({ purchaseResult: 'cancelled' });
  const textCount = screen.getAllByRole('text').length;

  await pressButtons(/^Monthly/);

  expect(screen.getAllByRole('text')).toHaveLength(textCount);
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButtons('Restore');

  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
});

it('continues the gated action after a restore', async () => {
  const { billing } = await openPaywall();
  await billing.setStatus('active');

  await pressButtons('Restore');

  expect(screen.getByText('New strategy')).toBeOnTheScreen();
});

it('ends the wait after 15 seconds', async () => {
  await openPaywall(SLOW_STORE);

  await pressButtons(/^Monthly/);
  await advanceTime(15_000);

  expect(screen.getByText(/^The store has not answered yet/)).toBeOnTheScreen();
});

it('applies a purchase that succeeds after the timeout', async () => {
  await openPaywall(SLOW_STORE);

  await pressButtons(/^Monthly/);
  await advanceTime(15_000);
  await advanceTime(5000);

  expect(screen.getByText('New strategy')).toBeOnTheScreen();
});

it('applies a purchase that succeeds after Cancel and Close', async () => {
  await openPaywall(SLOW_STORE);

  await pressButtons(/^Monthly/, 'Cancel', 'Close');
  await advanceTime(20_000);
  await openTab('Settings');

  expect(screen.getByText('You are subscribed')).toBeOnTheScreen();
});

it('forgets the gated action when the Paywall is closed', async () => {
  await openPaywall();

  await pressButtons('Close', 'See plans', /^Monthly/);

  expect(getButton('Manage')).toBeOnTheScreen();
});

it.each([
  ['Terms', 'No warranty'],
  ['Privacy', 'Nothing is collected'],
])('opens %s offline', async (buttonName, expectedHeading) => {
  await openPaywall({ failingCalls: BILLING_CALLS });

  await pressButtons(buttonName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
