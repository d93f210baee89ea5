import { acceptInput, type ParseResult, rejectInput } from './parseResult';
import { normalizeInput } from './text';

/** Reads `1000`, `1,000`, `1 000` and `１０００` alike. */
export function parseWholeNumber(text: string): ParseResult<number> {
  const input = normalizeInput(text, /[\d\s,.。−-]/);
  if (!input.ok) return input;
  if (input.value === '') return rejectInput({ code: 'required' });
  if (/^[−-]/.test(input.value)) return rejectInput({ code: 'negative' });
  if (/[.。]/.test(input.value)) return rejectInput({ code: 'not_whole' });
  if (!/^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/.test(input.value)) return rejectInput({ code: 'bad_grouping' });
  return acceptInput(convertDigits(input.value.replace(/[, ]/g, '')));
}

/** Reads `2.5`, `2,5`, `２。５` and `2.5%` alike, with at most two decimals. */
export function parsePercentage(text: string): ParseResult<number> {
  const input = normalizeInput(text, /[\d\s,.。%−-]/);
  if (!input.ok) return input;
  if (input.value === '') return rejectInput({ code: 'required' });
  if (/^[−-]/.test(input.value)) return rejectInput({ code: 'negative' });
  const decimalText = input.value.replace(/[,。]/, '.').replace(/%$/, '').trim();
  if (!/^(\d+(\.\d*)?|\.\d+)$/.test(decimalText)) return rejectInput({ code: 'not_a_number' });
  if (/\.\d{3}/.test(decimalText)) return rejectInput({ code: 'too_many_decimals' });
  return acceptInput(convertDigits(decimalText));
}

/** Reads whole numbers separated by spaces, hyphens or commas. A comma never groups thousands here. */
export function parseSequence(text: string): ParseResult<number[]> {
  const input = normalizeInput(text, /[\d\s,、–—-]/);
  if (!input.ok) return input;
  const numbers = input.value.match(/\d+/g);
  return numbers ? acceptInput(numbers.map(convertDigits)) : rejectInput({ code: 'required' });
}

/** Hundreds of digits would convert to Infinity; a finite value lets the range check name its limit. */
function convertDigits(digits: string): number {
  return Math.min(Number(digits), Number.MAX_SAFE_INTEGER);
}
