import 'react-native-get-random-values';

import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** 32 characters, so a byte maps to one without bias. It omits 0, 1, l and o, which are easy to misread. */
const SEED_ALPHABET = '23456789abcdefghijkmnpqrstuvwxyz';
const SEED_LENGTH = 10;

export function generateId(): string {
  return v4();
}

export function generateSeed(): string {
  const bytes = getRandomValues(new Uint8Array(SEED_LENGTH));
  return Array.from(bytes, (byte) => SEED_ALPHABET[byte % SEED_ALPHABET.length]).join('');
}
