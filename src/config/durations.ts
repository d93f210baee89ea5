const DAY_MS = 24 * 60 * 60 * 1000;

export const TRIAL_DURATION_MS = DAY_MS;

/** How long after `lastCheckedAt` an entitlement without `expiresAt` holds. Google Play gives no expiry. */
export const UNDATED_ENTITLEMENT_DURATION_MS = 30 * DAY_MS;

export const BILLING_TIMEOUT_MS = 15_000;
