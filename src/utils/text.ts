import { LIMITS } from '../config/limits';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';

/** Zero-width and direction marks, which chat apps and web pages add to copied text. */
const INVISIBLE_CHARACTER = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/;

/** Spaces, and the Halfwidth and Fullwidth Forms block. */
const WIDTH_VARIANT = /[\s\uFF00-\uFFEF]/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/**
 * Returns `text` trimmed, with full-width characters turned into ASCII.
 * The first character whose normal form fails `allowedCharacter` is reported with its position, from 1.
 */
export function normalizeInput(text: string, allowedCharacter: RegExp): ParseResult<string> {
  if (text.length > LIMITS.inputLength) return rejectInput({ code: 'too_long', limit: LIMITS.inputLength });
  let normalizedText = '';
  for (const [index, character] of Array.from(text).entries()) {
    if (INVISIBLE_CHARACTER.test(character)) continue;
    // NFKC would also turn a superscript into a digit, and so read 10³ as 103.
    const normalizedCharacter = WIDTH_VARIANT.test(character) ? character.normalize('NFKC') : character;
    if (!allowedCharacter.test(normalizedCharacter)) {
      return rejectInput({ code: 'unexpected_character', character, position: index + 1 });
    }
    normalizedText += normalizedCharacter;
  }
  return acceptInput(normalizedText.trim());
}

/** Returns null for blank `text`, which asks for a generated seed. */
export function parseSeed(text: string, maxLength: number): ParseResult<string | null> {
  const seed = text.normalize('NFKC').trim();
  if (countCodePoints(seed) > maxLength) return rejectInput({ code: 'too_long', limit: maxLength });
  return acceptInput(seed === '' ? null : seed);
}
