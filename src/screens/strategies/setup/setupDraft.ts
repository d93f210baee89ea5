import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { LIMITS } from '../../../config/limits';
import type { SimulationOptions } from '../../../storage/records/preferenceRecords';
import { formatNumber, formatOptionalNumber } from '../../../utils/formatNumbers';
import {
  addInputError,
  createTextSchema,
  optionalWholeNumberTextSchema,
  wholeNumberTextSchema,
} from '../../../utils/inputSchemas';
import { parsePercentage } from '../../../utils/parseNumbers';
import { runSettingsSchema, shoeCountSchema } from '../../../utils/runSettingsSchema';
import { parseSeed } from '../../../utils/text';

export interface SetupDraft {
  shoeCount: string;
  deckCount: number;
  commissionPct: string;
  tableMaximum: string;
  shoesPerSession: string;
  seed: string;
}

export type SetupForm = UseFormReturn<SetupDraft, unknown, SimulationOptions>;

const settingSchemas = runSettingsSchema.shape;

const fieldsSchema = z
  .object({
    shoeCount: wholeNumberTextSchema.pipe(shoeCountSchema),
    deckCount: settingSchemas.deckCount,
    commissionPct: createTextSchema(parsePercentage).pipe(settingSchemas.commissionPct),
    tableMaximum: optionalWholeNumberTextSchema.pipe(settingSchemas.tableMaximum),
    shoesPerSession: wholeNumberTextSchema.pipe(settingSchemas.shoesPerSession),
    seed: createTextSchema((text) => parseSeed(text, LIMITS.runSeedLength)),
  })
  .superRefine(({ shoeCount, shoesPerSession }, context) => {
    if (shoeCount >= 1 && shoesPerSession > shoeCount) {
      addInputError(context, { code: 'session_above_shoe_count', limit: shoeCount }, ['shoesPerSession']);
    }
  });

/**
 * For a backtest, `recordedShoes` decide the shoe count and deck count, and the hidden fields are ignored.
 */
export function createSetupSchema(
  recordedShoes: readonly { deckCount: number }[] | null,
): z.ZodType<SimulationOptions, SetupDraft> {
  if (!recordedShoes?.length) return fieldsSchema;
  const overrides = {
    shoeCount: String(recordedShoes.length),
    deckCount: recordedShoes[0].deckCount,
    seed: '',
  };
  return z
    .custom<SetupDraft>()
    .transform((draft) => ({ ...draft, ...overrides }))
    .pipe(fieldsSchema);
}

export function createSetupDraft(options: SimulationOptions): SetupDraft {
  return {
    shoeCount: formatNumber(options.shoeCount),
    deckCount: options.deckCount,
    commissionPct: formatNumber(options.commissionPct),
    tableMaximum: formatOptionalNumber(options.tableMaximum),
    shoesPerSession: formatNumber(options.shoesPerSession),
    seed: options.seed ?? '',
  };
}
