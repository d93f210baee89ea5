import { z } from 'zod';

import { ENTITLEMENT_STATUSES } from '../../src/services/billing/BillingService';
import { BILLING_CALLS, PURCHASE_RESULTS } from '../billing/FakeBilling';
import type { DevServices } from '../DevServices';

const parametersSchema = z.object({
  clockOffsetHours: z.coerce.number().default(0),
  billingStatus: z.enum(ENTITLEMENT_STATUSES).optional(),
  expiresInHours: z.coerce.number().optional(),
  purchaseResult: z.enum(PURCHASE_RESULTS).default('purchased'),
  delayMs: z.coerce.number().default(0),
  failingCalls: z
    .string()
    .default('')
    .transform((list) => (list === 'all' ? BILLING_CALLS : list.split(','))),
});

/** Sets the dev controls from the page's query string. */
export function applyUrlParameters({ billing, clock }: DevServices): void {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const { clockOffsetHours, billingStatus, expiresInHours, ...options } = parametersSchema.parse(query);
  clock.setOffsetHours(clockOffsetHours);
  billing.setOptions(options);
  if (billingStatus) void billing.setStatus(billingStatus, expiresInHours);
}
