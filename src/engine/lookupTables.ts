import { calculateTotal, getCardValue } from './drawingRules';
import { countHandCards, dealHands } from './hands';
import { getOutcome } from './outcomes';

interface HandEnding {
  cardCount: number;
  /** The row of `FINAL_OUTCOMES` for the totals before the sixth card, which only Banker can take. */
  outcomeRow: number;
}

// The tables are flat, because on Hermes each level of nesting costs as much as the look-up itself.
// A row has one entry for each rank code and one for 0, which stands for no card or a card of value 0.
export const ROW_LENGTH = 14;
export const TOTAL_COUNT = 10;

function buildList<Entry>(length: number, getEntry: (index: number) => Entry): Entry[] {
  return Array.from({ length }, (_, index) => getEntry(index));
}

/** Builds a table whose row `playerTotal × TOTAL_COUNT + bankerTotal` is given by `getRow`. */
function buildTotalsTable<Entry>(getRow: (playerTotal: number, bankerTotal: number) => Entry[]): Entry[] {
  return buildList(TOTAL_COUNT ** 2, (row) =>
    getRow(Math.floor(row / TOTAL_COUNT), row % TOTAL_COUNT),
  ).flat();
}

function findHandEnding(playerTotal: number, bankerTotal: number, fifthValue: number): HandEnding {
  const [hand] = dealHands([playerTotal, bankerTotal, 0, 0, fifthValue, 0]);
  return { cardCount: countHandCards(hand), outcomeRow: hand.playerTotal * TOTAL_COUNT + hand.bankerTotal };
}

/** The total of two cards. The row is the first rank and the column is the second. */
export const PAIR_TOTALS = buildList(ROW_LENGTH, (first) =>
  buildList(ROW_LENGTH, (second) => calculateTotal([first, second])),
).flat();

/** How a hand ends. The row is the two-card totals and the column is the fifth rank. */
export const HAND_ENDINGS = buildTotalsTable((playerTotal, bankerTotal) => {
  const endingsByValue = buildList(TOTAL_COUNT, (value) => findHandEnding(playerTotal, bankerTotal, value));
  return buildList(ROW_LENGTH, (fifthRank) => endingsByValue[getCardValue(fifthRank)]);
});

/** The outcome of a hand. The row is an ending's `outcomeRow` and the column is the sixth rank. */
export const FINAL_OUTCOMES = buildTotalsTable((playerTotal, bankerTotal) =>
  buildList(ROW_LENGTH, (sixthRank) => getOutcome(playerTotal, calculateTotal([bankerTotal, sixthRank]))),
);
