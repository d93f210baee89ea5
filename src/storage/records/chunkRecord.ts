import { z } from 'zod';

import type { ChunkResult } from '../../engine/chunk';
import type { Sample } from '../../engine/series';
import { STOPS } from '../../engine/types';
import { defineRecordType } from '../recordFormat';
import { createPointListCodec, figuresSchema, progressionSchema, stopCountsSchema } from './engineSchemas';
import { createIntegerListSchema } from './integerList';

const wagerTotalsSchema = z.object({
  totalWagered: z.number(),
  largestStake: z.int(),
  expectedLoss: z.number(),
});

const accountSchema = wagerTotalsSchema.extend({
  balance: z.int(),
  progression: progressionSchema,
  stop: z.enum(STOPS).nullable(),
});

const strategyChunkSchema = z.object({
  state: z.object({
    account: accountSchema,
    statistics: figuresSchema.extend({ losingStreak: z.int() }),
    sessionAccount: accountSchema,
    sessionTotals: wagerTotalsSchema.extend({ stopCounts: stopCountsSchema }),
  }),
  shoeNets: createIntegerListSchema(),
  sessionNets: createIntegerListSchema(),
  samples: createPointListCodec<Sample>(
    ({ handIndex, balance, expectedLoss }) => [handIndex, balance, expectedLoss],
    ([handIndex, balance, expectedLoss]) => ({ handIndex, balance, expectedLoss }),
  ),
});

/** The saved progress of an unfinished run. The id is `<run id>/<chunk index>`. */
export const CHUNK_RECORD = defineRecordType<ChunkResult>(
  'run-chunk',
  z.object({ endShoeIndex: z.int(), strategies: z.array(strategyChunkSchema) }),
);
