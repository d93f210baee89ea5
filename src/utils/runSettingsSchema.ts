import { z } from 'zod';

import { LIMITS } from '../config/limits';
import { BALANCE_LIMIT } from '../engine/money';
import { MAX_DECK_COUNT } from '../engine/shuffle';

export const deckCountSchema = z.int().min(1).max(MAX_DECK_COUNT);

export const shoeCountSchema = z.int().min(1).max(LIMITS.shoeCount);

export const runSettingsSchema = z.object({
  deckCount: deckCountSchema,
  commissionPct: z.number().min(0).max(LIMITS.commissionPct),
  tableMaximum: z.int().min(1).max(BALANCE_LIMIT).nullable(),
  shoesPerSession: z.int().min(1).max(LIMITS.shoesPerSession),
});
