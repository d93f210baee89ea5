import { LIMITS } from '../config/limits';
import { truncateCodePoints } from './text';

/** Returns the form in which names are compared and searched. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

export function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.map(normalizeName).includes(normalizeName(name));
}

/** Returns `name`, or `name` with the first free " (2)", " (3)", … that fits in `maxLength` code points. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[],
  maxLength: number = LIMITS.nameLength,
): string {
  const normalizedNames = new Set(takenNames.map(normalizeName));
  const baseName = name.replace(/ \(\d{1,3}\)$/, '');
  let candidate = name;
  for (let copyNumber = 2; normalizedNames.has(normalizeName(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateCodePoints(baseName, maxLength - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}

/** Returns a file name, without extension, that has only letters, digits and hyphens. */
export function createFileBaseName(name: string): string {
  const words = name.normalize('NFKC').match(/[\p{L}\p{N}]+/gu) ?? [];
  // The prefix also rules out an empty name and the device names that Windows reserves.
  return ['third-card', truncateCodePoints(words.join('-'), LIMITS.nameLength)].filter(Boolean).join('-');
}
