import { base64 } from '@scure/base';
import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import { type StrategyContent, strategyContentSchema } from '../../utils/strategySchema';
import { type CryptoBox, type EncryptedData, IV_LENGTH, SALT_LENGTH, TAG_LENGTH } from './CryptoBox';

const FORMAT = 'bsl-strategy';
const VERSION = 1;

/** A plaintext may omit these fields. */
const NULL_RULE_FIELDS = {
  pattern: null,
  historyTable: null,
  sequence: null,
  stepTable: null,
  stopLoss: null,
  takeProfit: null,
};

const bytesSchema = z.string().transform((text) => base64.decode(text));

const lockedFileSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  salt: bytesSchema.refine((bytes) => bytes.length === SALT_LENGTH),
  iv: bytesSchema.refine((bytes) => bytes.length === IV_LENGTH),
  ciphertext: bytesSchema.refine((bytes) => bytes.length > TAG_LENGTH),
  // Nothing reads the date, so a file from a writer that spells it another way still opens.
  createdAt: z.string(),
});

const plaintextSchema = z
  .record(z.string(), z.unknown())
  .transform(({ name, notes, ...rules }): unknown => ({
    name,
    notes,
    rules: { ...NULL_RULE_FIELDS, ...rules },
  }))
  .pipe(strategyContentSchema);

type UnlockResult =
  { kind: 'unlocked'; content: StrategyContent } | { kind: 'incorrect_passphrase' | 'invalid_file' };

export async function createLockedFile(
  crypto: CryptoBox,
  { name, notes, rules }: StrategyContent,
  passphrase: string,
  createdAt: number,
): Promise<Uint8Array> {
  const plaintext = new TextEncoder().encode(JSON.stringify({ name, notes, ...rules }));
  const { salt, iv, ciphertext } = await crypto.encryptBytes(plaintext, passphrase);
  const file: z.input<typeof lockedFileSchema> = {
    format: FORMAT,
    version: VERSION,
    salt: base64.encode(salt),
    iv: base64.encode(iv),
    ciphertext: base64.encode(ciphertext),
    createdAt: new Date(createdAt).toISOString(),
  };
  return new TextEncoder().encode(JSON.stringify(file, null, 2));
}

/** Returns null when `bytes` is not a locked file of a known version. */
export function parseLockedFile(bytes: Uint8Array): EncryptedData | null {
  return parseJson(lockedFileSchema, new TextDecoder().decode(bytes));
}

export async function unlockStrategy(
  crypto: CryptoBox,
  data: EncryptedData,
  passphrase: string,
): Promise<UnlockResult> {
  const plaintext = await crypto.decryptBytes(data, passphrase);
  if (plaintext === null) return { kind: 'incorrect_passphrase' };
  const content = parseJson(plaintextSchema, new TextDecoder().decode(plaintext));
  return content === null ? { kind: 'invalid_file' } : { kind: 'unlocked', content };
}
