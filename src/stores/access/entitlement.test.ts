import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import { getAccessStatus } from './entitlement';

const TRIAL = { firstLaunchAt: 0, noticeAcceptedAt: 0, trialEndsAt: DAY_MS };

it.each([
  ['just before the trial ends', 'none', null, DAY_MS - 1, 'trial'],
  ['when the trial ends', 'none', null, DAY_MS, 'trial_ended'],
  ['just before expiresAt', 'active', 9 * DAY_MS, 9 * DAY_MS - 1, 'subscribed'],
  ['at expiresAt', 'active', 9 * DAY_MS, 9 * DAY_MS, 'expired'],
  ['during a grace period', 'grace', 9 * DAY_MS, 2 * DAY_MS, 'grace'],
  ['after a grace period', 'grace', 9 * DAY_MS, 9 * DAY_MS, 'expired'],
  ['for a revoked purchase before expiresAt', 'expired', 9 * DAY_MS, 2 * DAY_MS, 'expired'],
  ['within 30 days of a check without expiresAt', 'active', null, 30 * DAY_MS - 1, 'subscribed'],
  ['30 days after a check without expiresAt', 'active', null, 30 * DAY_MS, 'expired'],
] as const)('gives the status %s', (_, status, expiresAt, now, expected) => {
  const entitlement = { productId: '', purchaseToken: '', lastCheckedAt: 0, status, expiresAt };

  expect(getAccessStatus(TRIAL, entitlement, now)).toBe(expected);
});
