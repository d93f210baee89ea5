import { MONEY_SCALE } from './money';
import type { Money } from './types';

/** Bin `index` holds the values above `start + index × binWidth`, up to and including the next boundary. */
export interface Histogram {
  start: Money;
  binWidth: Money;
  counts: number[];
}

const TARGET_BIN_COUNT = 20;

/** Returns the smallest width of 1, 2 or 5 times a power of ten units that is at least `minimumWidth`. */
function chooseBinWidth(minimumWidth: Money): Money {
  for (let magnitude = MONEY_SCALE; ; magnitude *= 10) {
    for (const factor of [1, 2, 5]) {
      if (factor * magnitude >= minimumWidth) return factor * magnitude;
    }
  }
}

/** Zero is always a boundary, so no bin mixes gains with losses. `sortedValues` must not be empty. */
export function buildHistogram(sortedValues: Float64Array): Histogram {
  const minimum = sortedValues[0];
  const maximum = sortedValues[sortedValues.length - 1];
  const binWidth = chooseBinWidth((maximum - minimum) / TARGET_BIN_COUNT);

  // Bin `n` ends at `n × binWidth`. A negative minimum on a boundary joins the bin above it, so that sessions
  // which lost the whole bankroll are not split from those which kept a fraction of a unit.
  const firstBin = minimum < 0 ? Math.floor(minimum / binWidth) + 1 : Math.ceil(minimum / binWidth);
  function getBinIndex(value: Money): number {
    return Math.max(Math.ceil(value / binWidth) - firstBin, 0);
  }

  const counts = new Array<number>(getBinIndex(maximum) + 1).fill(0);
  sortedValues.forEach((value) => counts[getBinIndex(value)]++);
  return { start: (firstBin - 1) * binWidth, binWidth, counts };
}
