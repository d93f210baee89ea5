import { z } from 'zod';

import { ENTITLEMENT_STATUSES } from '../../services/billing/BillingService';
import { defineRecordType, timeSchema } from '../recordFormat';

const trialSchema = z.object({
  firstLaunchAt: timeSchema,
  trialEndsAt: timeSchema,
  noticeAcceptedAt: timeSchema,
});

const entitlementSchema = z.object({
  productId: z.string(),
  status: z.enum(ENTITLEMENT_STATUSES),
  expiresAt: timeSchema.nullable(),
  purchaseToken: z.string(),
  lastCheckedAt: timeSchema,
});

export type Trial = z.output<typeof trialSchema>;
export type Entitlement = z.output<typeof entitlementSchema>;

export const TRIAL_RECORD = defineRecordType('trial', trialSchema);
export const ENTITLEMENT_RECORD = defineRecordType('entitlement', entitlementSchema);
