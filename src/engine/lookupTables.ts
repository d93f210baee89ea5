import { calculateTotal, getCardValue } from './drawingRules';
import { countHandCards, dealHands } from './hands';

interface HandEnding {
  cardCount: number;
  playerTotal: number;
  /** Excludes the sixth card, which only Banker can take. */
  bankerTotal: number;
}

const TOTAL_COUNT = 10;

/** Rank codes 1 to 13, and 0, so that a total or a card value can be used as a rank code. */
const RANK_INDEX_COUNT = 14;

function buildTable<Entry>(length: number, getEntry: (index: number) => Entry): Entry[] {
  return Array.from({ length }, (_, index) => getEntry(index));
}

function findHandEnding(playerTotal: number, bankerTotal: number, fifthRank: number): HandEnding {
  const [hand] = dealHands([playerTotal, bankerTotal, 0, 0, fifthRank, 0]);
  return { cardCount: countHandCards(hand), playerTotal: hand.playerTotal, bankerTotal: hand.bankerTotal };
}

/** `PAIR_TOTALS[first][second]` is the total of two rank codes, or of a total and a rank code. */
export const PAIR_TOTALS = buildTable(RANK_INDEX_COUNT, (first) =>
  buildTable(RANK_INDEX_COUNT, (second) => calculateTotal([first, second])),
);

/** `HAND_ENDINGS[playerTotal][bankerTotal][fifthRank]` is how a hand with those two-card totals ends. */
export const HAND_ENDINGS = buildTable(TOTAL_COUNT, (playerTotal) =>
  buildTable(TOTAL_COUNT, (bankerTotal) => {
    const endingsByValue = buildTable(TOTAL_COUNT, (value) =>
      findHandEnding(playerTotal, bankerTotal, value),
    );
    return buildTable(RANK_INDEX_COUNT, (fifthRank) => endingsByValue[getCardValue(fifthRank)]);
  }),
);
