import { z } from 'zod';

import { ENGINE_VERSION } from '../../engine/runPlan';
import { STOP_REASONS } from '../../engine/types';
import { runSettingsSchema, shoeCountSchema } from '../../utils/runSettingsSchema';
import { rulesSchema } from '../../utils/strategySchema';
import { defineRecordType, timeSchema } from '../recordFormat';
import { createIntegerListSchema } from './integerList';
import { shoeSchema } from './shoeRecord';

const runSchema = z.object({
  id: z.string(),
  status: z.enum(['running', 'completed', 'cancelled', 'failed']),
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  strategyNames: z.array(z.string()).min(1),
  shoeCount: shoeCountSchema,
  isBacktest: z.boolean(),
  /** One for each strategy once the run has its reports, and empty before. */
  results: z.array(
    z.object({
      net: z.int(),
      stopReason: z.enum(STOP_REASONS),
      shoesPlayed: z.int(),
      sparkline: createIntegerListSchema(),
    }),
  ),
});

const runInputSchema = z.object({
  engineVersion: z.literal(ENGINE_VERSION),
  strategies: z
    .array(z.object({ id: z.string(), name: z.string(), locked: z.boolean(), rules: rulesSchema }))
    .min(1),
  settings: runSettingsSchema,
  source: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('random'), seed: z.string(), shoeCount: shoeCountSchema }),
    z.object({ kind: z.literal('recorded'), shoes: z.array(shoeSchema).min(1) }),
  ]),
});

/** What the Reports list shows of a run. */
export type Run = z.output<typeof runSchema>;

/** A snapshot of everything a run reads, so that editing or deleting a strategy or shoe changes no report. */
export type RunInput = z.output<typeof runInputSchema>;

export const RUN_RECORD = defineRecordType('run', runSchema);
export const RUN_INPUT_RECORD = defineRecordType('run-input', runInputSchema);
