import type { Outcome } from '../engine/types';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';
import { normalizeInput } from './text';

const OUTCOMES_BY_CHARACTER: Partial<Record<string, Outcome>> = {
  P: 'player',
  闲: 'player',
  閒: 'player',
  閑: 'player',
  B: 'banker',
  庄: 'banker',
  莊: 'banker',
  T: 'tie',
  和: 'tie',
};

const ALLOWED_CHARACTER = new RegExp(`[${Object.keys(OUTCOMES_BY_CHARACTER).join('')}\\s,、–—-]`, 'i');

const LETTERS_BY_OUTCOME = { player: 'P', banker: 'B', tie: 'T' };

/** Returns the outcomes that the upper-case or Chinese characters of `letters` name, and skips the rest. */
export function decodeOutcomes(letters: string): Outcome[] {
  return Array.from(letters).flatMap((character) => OUTCOMES_BY_CHARACTER[character] ?? []);
}

export function encodeOutcomes(outcomes: readonly Outcome[]): string {
  return outcomes.map((outcome) => LETTERS_BY_OUTCOME[outcome]).join('');
}

/** Reads P, B and T in either case or width, or their Chinese characters, with optional separators. */
export function parseOutcomes(text: string, maxCount = Infinity): ParseResult<Outcome[]> {
  const input = normalizeInput(text, ALLOWED_CHARACTER);
  if (!input.ok) return input;
  const outcomes = decodeOutcomes(input.value.toUpperCase());
  if (outcomes.length > maxCount) return rejectInput({ code: 'too_many_results', limit: maxCount });
  return outcomes.length > 0 ? acceptInput(outcomes) : rejectInput({ code: 'required' });
}

/** Returns the pattern as P and B letters. */
export function parsePattern(text: string): ParseResult<string> {
  const outcomes = parseOutcomes(text);
  if (!outcomes.ok) return outcomes;
  if (outcomes.value.includes('tie')) return rejectInput({ code: 'tie_in_pattern' });
  return acceptInput(encodeOutcomes(outcomes.value));
}
