'worklet';

import { createRandomState, generateWords, WORD_RANGE } from './random';
import type { Rank } from './types';

export const MAX_DECK_COUNT = 8;
const CARDS_PER_DECK = 52;
export const RANK_COUNT = 13;
export const RANKS: Rank[] = Array.from({ length: RANK_COUNT }, (_, index) => index + 1);

/** The cards from `startIndex` to before `endIndex` take their swap indexes from one random word. */
interface Batch {
  startIndex: number;
  endIndex: number;
  /** The largest multiple of the number of index combinations. A word from here on would bias them. */
  wordLimit: number;
}

/** At most one word in 16 is then rejected. */
const MAX_COMBINATION_COUNT = WORD_RANGE / 16;

function planBatches(cardCount: number): Batch[] {
  const batches: Batch[] = [];
  let endIndex = 0;
  while (endIndex < cardCount) {
    const startIndex = endIndex;
    let combinationCount = 1;
    while (endIndex < cardCount && combinationCount * (endIndex + 1) <= MAX_COMBINATION_COUNT) {
      endIndex++;
      combinationCount *= endIndex;
    }
    batches.push({ startIndex, endIndex, wordLimit: WORD_RANGE - (WORD_RANGE % combinationCount) });
  }
  return batches;
}

/** The first entry is for one deck. */
const BATCH_PLANS = Array.from({ length: MAX_DECK_COUNT }, (_, index) =>
  planBatches((index + 1) * CARDS_PER_DECK),
);

export function countShoeCards(deckCount: number): number {
  if (!Number.isInteger(deckCount) || deckCount < 1 || deckCount > MAX_DECK_COUNT) {
    throw new RangeError(`deckCount must be an integer from 1 to ${MAX_DECK_COUNT}, received ${deckCount}`);
  }
  return deckCount * CARDS_PER_DECK;
}

/**
 * Builds a shoe with the inside-out Fisher-Yates shuffle and rejection sampling.
 * Stored shoes and reports replay from their seeds, so the output for a seed must never change.
 */
export function shuffleCards(deckCount: number, seed: string): Uint8Array {
  const cards = new Uint8Array(countShoeCards(deckCount));
  const copiesPerRank = cards.length / RANK_COUNT;
  const batches = BATCH_PLANS[deckCount - 1];
  const state = createRandomState(seed);
  const words = generateWords(state, batches.length);
  for (let batchIndex = 0; batchIndex < batches.length; batchIndex++) {
    const { startIndex, endIndex, wordLimit } = batches[batchIndex];
    let word = words[batchIndex];
    while (word >= wordLimit) word = generateWords(state, 1)[0];

    // Each swap index is one digit of `word` in a mixed radix.
    for (let index = startIndex; index < endIndex; index++) {
      const radix = index + 1;
      const quotient = (word / radix) >>> 0;
      const swapIndex = word - quotient * radix;
      cards[index] = cards[swapIndex];
      // The rank of the card at `index` of a sorted shoe. The Uint8Array drops the fraction.
      cards[swapIndex] = index / copiesPerRank + 1;
      word = quotient;
    }
  }
  return cards;
}

/** Returns the rank codes of the shoe of `seed`, in dealing order. */
export function shuffleShoe(deckCount: number, seed: string): Rank[] {
  return Array.from(shuffleCards(deckCount, seed));
}

/** Returns the seed of a run's shoe. `shoeIndex` counts from 0. */
export function deriveShoeSeed(runSeed: string, shoeIndex: number): string {
  return `${runSeed}/${shoeIndex + 1}`;
}
