import { z } from 'zod';

import { LANGUAGE_SETTINGS } from '../../i18n/languages';
import { runSettingsSchema, shoeCountSchema } from '../../utils/runSettingsSchema';
import { defineRecordType } from '../recordFormat';

const simulationOptionsSchema = runSettingsSchema.extend({
  shoeCount: shoeCountSchema,
  seed: z.string().nullable(),
});

/** What the user entered in Simulation setup. A null `seed` asks for a generated one. */
export type SimulationOptions = z.output<typeof simulationOptionsSchema>;

export const SIMULATION_OPTIONS_RECORD = defineRecordType('simulation-options', simulationOptionsSchema);
export const LANGUAGE_RECORD = defineRecordType('language', z.enum(LANGUAGE_SETTINGS));
