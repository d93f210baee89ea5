import { z } from 'zod';

import type { Report, SeriesPoint } from '../../engine/report';
import { STOP_REASONS } from '../../engine/types';
import { defineRecordType } from '../recordFormat';
import { createPointListCodec, figuresSchema, progressionSchema, stopCountsSchema } from './engineSchemas';
import { createIntegerListSchema } from './integerList';

function findGreatestCommonDivisor(first: number, second: number): number {
  return first === 0 ? Math.abs(second) : findGreatestCommonDivisor(second % first, first);
}

/** Shoe nets share a large factor, such as 5% of the base unit, so their quotients have half the digits. */
const shoeNetsCodec = z.codec(
  z.object({ divisor: z.int().min(1), quotients: createIntegerListSchema() }),
  z.custom<number[]>(),
  {
    encode: (nets) => {
      const divisor = nets.reduce(findGreatestCommonDivisor, 0) || 1;
      return { divisor, quotients: nets.map((net) => net / divisor) };
    },
    decode: ({ divisor, quotients }) => quotients.map((quotient) => quotient * divisor),
  },
);

const riskSchema = z.object({
  sessionCount: z.int().min(1),
  aheadCount: z.int(),
  levelOrBehindCount: z.int(),
  stopCounts: stopCountsSchema,
  percentile5: z.int(),
  percentile25: z.int(),
  median: z.int(),
  percentile75: z.int(),
  percentile95: z.int(),
  mean: z.int(),
  meanMargin: z.int(),
  expectedNet: z.number(),
  meanWagered: z.number(),
  largestStake: z.int(),
  histogram: z.object({ start: z.int(), binWidth: z.int(), counts: createIntegerListSchema() }),
});

const reportSchema = figuresSchema.extend({
  net: z.int(),
  expectedNet: z.number(),
  totalWagered: z.number(),
  bets: z.int(),
  stopReason: z.enum(STOP_REASONS),
  shoesPlayed: z.int(),
  bankrollSeries: createPointListCodec<SeriesPoint>(
    ({ handIndex, balance, expectedNet }) => [handIndex, balance, expectedNet],
    ([handIndex, balance, expectedNet]) => ({ handIndex, balance, expectedNet }),
  ),
  shoeNets: shoeNetsCodec,
  checkpoints: z.array(z.object({ shoeIndex: z.int(), balance: z.int(), progression: progressionSchema })),
  risk: riskSchema.nullable(),
});

interface RunReports {
  /** Fewer than requested for a cancelled run. */
  dealtShoeCount: number;
  /** One for each strategy of the run's input. */
  reports: Report[];
}

export const REPORTS_RECORD = defineRecordType<RunReports>(
  'run-reports',
  z.object({ dealtShoeCount: z.int(), reports: z.array(reportSchema).min(1) }),
);
