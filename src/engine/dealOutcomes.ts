'worklet';

import { FINAL_OUTCOMES, HAND_ENDINGS, PAIR_TOTALS, ROW_LENGTH, TOTAL_COUNT } from './lookupTables';
import { MAX_CARDS_PER_HAND, MIN_CARDS_PER_HAND } from './outcomes';
import { countShoeCards, deriveShoeSeed, MAX_DECK_COUNT, shuffleCards } from './shuffle';
import type { Outcome } from './types';

/** As long as the longest shoe. On Hermes, copying and overwriting it is faster than growing an array. */
const OUTCOME_BUFFER = new Array<Outcome>(countShoeCards(MAX_DECK_COUNT) / MIN_CARDS_PER_HAND).fill('tie');

/** Returns the outcomes of a whole shuffled shoe, from the tables that the drawing rules generate. */
function dealOutcomes(cards: Uint8Array): Outcome[] {
  const outcomes = OUTCOME_BUFFER.concat();
  const lastStartIndex = cards.length - MAX_CARDS_PER_HAND;
  let cardIndex = 0;
  let handCount = 0;
  while (cardIndex <= lastStartIndex) {
    const playerTotal = PAIR_TOTALS[cards[cardIndex] * ROW_LENGTH + cards[cardIndex + 2]];
    const bankerTotal = PAIR_TOTALS[cards[cardIndex + 1] * ROW_LENGTH + cards[cardIndex + 3]];
    const endingRow = playerTotal * TOTAL_COUNT + bankerTotal;
    const { cardCount, outcomeRow } = HAND_ENDINGS[endingRow * ROW_LENGTH + cards[cardIndex + 4]];
    const sixthRank = cardCount < MAX_CARDS_PER_HAND ? 0 : cards[cardIndex + 5];
    outcomes[handCount++] = FINAL_OUTCOMES[outcomeRow * ROW_LENGTH + sixthRank];
    cardIndex += cardCount;
  }
  outcomes.length = handCount;
  return outcomes;
}

/** Returns the outcomes of shoe `shoeIndex` of the run with `runSeed`. */
export function dealRunShoe(deckCount: number, runSeed: string, shoeIndex: number): Outcome[] {
  return dealOutcomes(shuffleCards(deckCount, deriveShoeSeed(runSeed, shoeIndex)));
}
