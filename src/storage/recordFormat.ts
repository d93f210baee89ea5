import { maxTime, minTime } from 'date-fns/constants';
import { z } from 'zod';

import { parseJson } from '../utils/parseJson';

const STORAGE_VERSION = 1;

/** One kind of record. Each record is stored under `keyPrefix` + its id, as `{ version, data }`. */
export interface RecordType<Value> {
  keyPrefix: string;
  /** Throws when `value` does not satisfy the schema, so that no unreadable record is written. */
  serializeValue(value: Value): string;
  /** Returns null for text that is corrupt or has an unknown version. */
  parseText(text: string): Value | null;
}

export function defineRecordType<Value>(name: string, schema: z.ZodType<Value>): RecordType<Value> {
  const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: schema });
  return {
    keyPrefix: `third-card/${name}/`,
    serializeValue: (value) => JSON.stringify({ version: STORAGE_VERSION, data: schema.encode(value) }),
    parseText: (text) => parseJson(envelopeSchema, text)?.data ?? null,
  };
}

/** Milliseconds since the Unix epoch. */
export const timeSchema = z.number().min(minTime).max(maxTime);
