import { z } from 'zod';

import { strategyContentSchema } from '../../utils/strategySchema';
import { defineRecordType, timeSchema } from '../recordFormat';

const strategyRecordSchema = strategyContentSchema.extend({
  id: z.string(),
  /** Null for the user's own strategy. `file` is the imported file, which a re-export copies. */
  lock: z.object({ originHash: z.string(), file: z.base64() }).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export type StrategyRecord = z.output<typeof strategyRecordSchema>;

export const STRATEGY_RECORD = defineRecordType('strategy', strategyRecordSchema);
