'worklet';

import { HAND_ENDINGS, PAIR_TOTALS } from './lookupTables';
import { getOutcome, MAX_CARDS_PER_HAND, MIN_CARDS_PER_HAND } from './outcomes';
import { deriveShoeSeed, shuffleCards } from './shuffle';
import type { Outcome } from './types';

/** Returns the outcomes of a whole shuffled shoe, from the tables that the drawing rules generate. */
function dealOutcomes(cards: Uint8Array): Outcome[] {
  const outcomes = new Array<Outcome>(cards.length / MIN_CARDS_PER_HAND);
  const lastStartIndex = cards.length - MAX_CARDS_PER_HAND;
  let cardIndex = 0;
  let handCount = 0;
  while (cardIndex <= lastStartIndex) {
    const playerPairTotal = PAIR_TOTALS[cards[cardIndex]][cards[cardIndex + 2]];
    const bankerPairTotal = PAIR_TOTALS[cards[cardIndex + 1]][cards[cardIndex + 3]];
    const { cardCount, playerTotal, bankerTotal } =
      HAND_ENDINGS[playerPairTotal][bankerPairTotal][cards[cardIndex + 4]];
    const finalBankerTotal =
      cardCount === MAX_CARDS_PER_HAND ? PAIR_TOTALS[bankerTotal][cards[cardIndex + 5]] : bankerTotal;
    outcomes[handCount++] = getOutcome(playerTotal, finalBankerTotal);
    cardIndex += cardCount;
  }
  outcomes.length = handCount;
  return outcomes;
}

/** Returns the outcomes of shoe `shoeIndex` of the run with `runSeed`. */
export function dealRunShoe(deckCount: number, runSeed: string, shoeIndex: number): Outcome[] {
  return dealOutcomes(shuffleCards(deckCount, deriveShoeSeed(runSeed, shoeIndex)));
}
