import { convertToUnits, MONEY_SCALE } from '../engine/money';
import type { Money } from '../engine/types';

const MINUS_SIGN = '−';

// English and Chinese group digits and mark decimals alike.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Formats `value` with grouped digits, and with two decimals unless it rounds to a whole number. */
export function formatNumber(value: number): string {
  const digits = NUMBER_FORMAT.format(Math.abs(value)).replace('.00', '');
  return value < 0 && digits !== '0' ? MINUS_SIGN + digits : digits;
}

export function formatSignedNumber(value: number): string {
  const text = formatNumber(value);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

/** Rounds half away from zero while the amount is still an exact integer. */
function roundToHundredths(amount: Money): number {
  const hundredth = MONEY_SCALE / 100;
  return convertToUnits(Math.sign(amount) * Math.round(Math.abs(amount) / hundredth) * hundredth);
}

export function formatMoney(amount: Money): string {
  return formatNumber(roundToHundredths(amount));
}

export function formatSignedMoney(amount: Money): string {
  return formatSignedNumber(roundToHundredths(amount));
}

/** Formats a fraction, where 1 is 100%. A fraction strictly between 0 and 1 never shows as 0% or 100%. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  const smallestPercent = 10 ** -decimalCount;
  const digits = Math.abs(fraction * 100).toFixed(decimalCount);
  if (fraction > 0 && Number(digits) === 0) return `<${smallestPercent.toFixed(decimalCount)}%`;
  if (fraction < 1 && Number(digits) === 100) return `>${(100 - smallestPercent).toFixed(decimalCount)}%`;
  return `${fraction < 0 ? MINUS_SIGN : ''}${digits}%`;
}

/** Formats the value of an optional number field, which is blank for null. */
export function formatOptionalNumber(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}
