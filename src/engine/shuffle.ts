'worklet';

import { createRandomState, generateWords, WORD_RANGE } from './random';
import type { Rank } from './types';

export const MAX_DECK_COUNT = 8;
const CARDS_PER_DECK = 52;
export const RANK_COUNT = 13;
export const RANKS: Rank[] = Array.from({ length: RANK_COUNT }, (_, index) => index + 1);

/** 415 × 416 × 417 is below 2^32, so one word holds three swap indexes of the largest shoe. */
const INDEXES_PER_WORD = 3;

export function countShoeCards(deckCount: number): number {
  if (!Number.isInteger(deckCount) || deckCount < 1 || deckCount > MAX_DECK_COUNT) {
    throw new RangeError(`deckCount must be an integer from 1 to ${MAX_DECK_COUNT}, received ${deckCount}`);
  }
  return deckCount * CARDS_PER_DECK;
}

/**
 * Builds a shoe with the inside-out Fisher-Yates shuffle. A typed array is several times faster on Hermes.
 * Stored shoes and reports replay from their seeds, so the output for a seed must never change.
 */
export function shuffleCards(deckCount: number, seed: string): Uint8Array {
  const cardCount = countShoeCards(deckCount);
  const cards = new Uint8Array(cardCount);
  const state = createRandomState(seed);
  const words = generateWords(state, Math.ceil(cardCount / INDEXES_PER_WORD));
  let placedCount = 0;
  let rank = 0;
  for (let wordIndex = 0; placedCount < cardCount; wordIndex++) {
    // Rejection sampling: a word in the last, incomplete multiple of `tripleCount` would bias the indexes.
    const tripleCount = (placedCount + 1) * (placedCount + 2) * (placedCount + 3);
    const wordLimit = ((WORD_RANGE / tripleCount) >>> 0) * tripleCount;
    let word = words[wordIndex];
    while (word >= wordLimit) word = generateWords(state, 1)[0];

    // Each swap index is one digit of `word` in a mixed radix.
    for (let digit = 0; digit < INDEXES_PER_WORD && placedCount < cardCount; digit++) {
      const radix = placedCount + 1;
      const quotient = (word / radix) >>> 0;
      const swapIndex = word - quotient * radix;
      rank = rank === RANK_COUNT ? 1 : rank + 1;
      cards[placedCount] = cards[swapIndex];
      cards[swapIndex] = rank;
      word = quotient;
      placedCount = radix;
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
