import { z } from 'zod';

import { LIMITS } from '../config/limits';
import { parseWholeNumber } from './parseNumbers';
import { acceptInput, type InputError, type ParseResult } from './parseResult';
import { countCodePoints } from './text';

/** Reports `error` from a zod refinement or transform. `convertIssue` reads it back. */
export function addInputError(context: z.RefinementCtx, error: InputError, path: PropertyKey[] = []): void {
  context.addIssue({ code: 'custom', params: { error }, path });
}

/** Returns the input error that a zod issue stands for. */
export function convertIssue(issue: z.core.$ZodRawIssue): InputError {
  if (issue.code === 'custom') return issue.params?.error as InputError;
  if (issue.code === 'too_small') {
    return { code: issue.origin === 'array' ? 'too_few_entries' : 'too_small', limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    const isList = issue.origin === 'array' || issue.origin === 'string';
    return { code: isList ? 'too_many_entries' : 'too_large', limit: Number(issue.maximum) };
  }
  return { code: 'required' };
}

/** Returns a schema that turns typed text into a value with `parseText`. */
export function createTextSchema<Value>(parseText: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    addInputError(context, result.error);
    return z.NEVER;
  });
}

/** Returns a refinement that limits a string's length in code points. */
export function createLengthCheck(minLength: number, maxLength: number) {
  return (text: string, context: z.RefinementCtx): void => {
    // A code point takes at most two UTF-16 units, so the slice decides the limit for text of any size.
    const length = countCodePoints(text.slice(0, 2 * maxLength + 1));
    if (length > maxLength) addInputError(context, { code: 'too_long', limit: maxLength });
    if (length < minLength) {
      addInputError(context, length === 0 ? { code: 'required' } : { code: 'too_short', limit: minLength });
    }
  };
}

export const wholeNumberTextSchema = createTextSchema(parseWholeNumber);

/** Blank text is null. */
export const optionalWholeNumberTextSchema = createTextSchema<number | null>((text) =>
  text.trim() === '' ? acceptInput(null) : parseWholeNumber(text),
);

export const nameSchema = z.string().trim().superRefine(createLengthCheck(1, LIMITS.nameLength));
