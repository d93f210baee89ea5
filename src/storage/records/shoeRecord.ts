import { z } from 'zod';

import { RANK_COUNT } from '../../engine/shuffle';
import { type Outcome, OUTCOMES } from '../../engine/types';
import { nameSchema } from '../../utils/inputSchemas';
import { deckCountSchema } from '../../utils/runSettingsSchema';
import { defineRecordType, timeSchema } from '../recordFormat';
import { createIntegerListSchema } from './integerList';

const cardsSchema = createIntegerListSchema(1, RANK_COUNT);
const outcomesSchema = z.custom<Outcome[]>(
  (list) => Array.isArray(list) && list.every((value: Outcome) => OUTCOMES.includes(value)),
);

const baseSchema = z.object({
  id: z.string(),
  name: nameSchema,
  deckCount: deckCountSchema,
  status: z.enum(['in_progress', 'ended']),
  createdAt: timeSchema,
});

export const shoeSchema = z.discriminatedUnion('mode', [
  baseSchema.extend({ mode: z.literal('manual'), cards: cardsSchema }),
  baseSchema.extend({ mode: z.literal('random'), cards: cardsSchema, seed: z.string() }),
  baseSchema.extend({ mode: z.literal('results'), outcomes: outcomesSchema }),
]);

export type Shoe = z.output<typeof shoeSchema>;

export const SHOE_RECORD = defineRecordType('shoe', shoeSchema);
