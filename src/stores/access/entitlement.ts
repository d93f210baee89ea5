import { UNDATED_ENTITLEMENT_DURATION_MS } from '../../config/durations';
import type { Entitlement, Trial } from '../../storage/records/accessRecords';

export type AccessStatus = 'subscribed' | 'grace' | 'trial' | 'trial_ended' | 'expired';

export function hasPurchased(entitlement: Entitlement | null): boolean {
  return entitlement !== null && entitlement.status !== 'none';
}

export function isSubscriptionCurrent(entitlement: Entitlement | null, now: number): boolean {
  if (entitlement?.status !== 'active' && entitlement?.status !== 'grace') return false;
  return now < (entitlement.expiresAt ?? entitlement.lastCheckedAt + UNDATED_ENTITLEMENT_DURATION_MS);
}

export function getAccessStatus(
  trial: Trial | null,
  entitlement: Entitlement | null,
  now: number,
): AccessStatus {
  if (isSubscriptionCurrent(entitlement, now))
    return entitlement?.status === 'grace' ? 'grace' : 'subscribed';
  if (trial !== null && now < trial.trialEndsAt) return 'trial';
  return hasPurchased(entitlement) ? 'expired' : 'trial_ended';
}

export function isSubscriber(status: AccessStatus): boolean {
  return status === 'subscribed' || status === 'grace';
}

export function isEntitled(status: AccessStatus): boolean {
  return status === 'trial' || isSubscriber(status);
}
