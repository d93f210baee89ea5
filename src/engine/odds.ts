import { getCardValue } from './drawingRules';
import { FINAL_OUTCOMES, HAND_ENDINGS, PAIR_TOTALS, ROW_LENGTH, TOTAL_COUNT } from './lookupTables';
import { calculatePayouts, convertToUnits } from './money';
import { MAX_CARDS_PER_HAND } from './outcomes';
import { countShoeCards, RANK_COUNT } from './shuffle';
import type { Outcome } from './types';

export type Odds = Record<Outcome, number>;

const VALUE_COUNT = 10;

function countCardsByValue(cardCount: number): number[] {
  const counts = new Array<number>(VALUE_COUNT).fill(0);
  for (let rank = 1; rank <= RANK_COUNT; rank++) counts[getCardValue(rank)] += cardCount / RANK_COUNT;
  return counts;
}

/** Calls `visitPair` for each unordered pair of values, with that pair removed from `valueCounts`. */
function forEachPair(valueCounts: number[], visitPair: (total: number, wayCount: number) => void): void {
  for (let first = 0; first < VALUE_COUNT; first++) {
    const firstCount = valueCounts[first]--;
    for (let second = first; second < VALUE_COUNT; second++) {
      const secondCount = valueCounts[second]--;
      const orderCount = first === second ? 1 : 2;
      visitPair(PAIR_TOTALS[first * ROW_LENGTH + second], firstCount * secondCount * orderCount);
      valueCounts[second]++;
    }
    valueCounts[first]++;
  }
}

/** Counts the ordered six-card sequences of a full shoe by the outcome of the hand that they start. */
export function countOutcomeSequences(deckCount: number): Record<Outcome, number> {
  const shoeCardCount = countShoeCards(deckCount);
  const valueCounts = countCardsByValue(shoeCardCount);
  const sequenceCounts = { player: 0, banker: 0, tie: 0 };

  function addEndings(endingRow: number, pairWayCount: number): void {
    for (let fifth = 0; fifth < VALUE_COUNT; fifth++) {
      const { cardCount, outcomeRow } = HAND_ENDINGS[endingRow * ROW_LENGTH + fifth];
      const wayCount = pairWayCount * valueCounts[fifth]--;
      if (cardCount < MAX_CARDS_PER_HAND) {
        sequenceCounts[FINAL_OUTCOMES[outcomeRow * ROW_LENGTH]] += wayCount * (shoeCardCount - 5);
      } else {
        for (let sixth = 0; sixth < VALUE_COUNT; sixth++) {
          sequenceCounts[FINAL_OUTCOMES[outcomeRow * ROW_LENGTH + sixth]] += wayCount * valueCounts[sixth];
        }
      }
      valueCounts[fifth]++;
    }
  }

  forEachPair(valueCounts, (playerTotal, playerWayCount) => {
    forEachPair(valueCounts, (bankerTotal, bankerWayCount) => {
      addEndings(playerTotal * TOTAL_COUNT + bankerTotal, playerWayCount * bankerWayCount);
    });
  });
  return sequenceCounts;
}

const oddsByDeckCount = new Map<number, Odds>();

/** Returns the exact probability of each outcome for the first hand of a shoe. */
export function calculateOdds(deckCount: number): Readonly<Odds> {
  const cachedOdds = oddsByDeckCount.get(deckCount);
  if (cachedOdds) return cachedOdds;
  const { player, banker, tie } = countOutcomeSequences(deckCount);
  const sequenceCount = player + banker + tie;
  const odds = { player: player / sequenceCount, banker: banker / sequenceCount, tie: tie / sequenceCount };
  oddsByDeckCount.set(deckCount, odds);
  return odds;
}

/** Returns the expected loss per unit staked on each outcome, with pushes counted as bets. */
export function calculateEdges(odds: Odds, commissionPct: number): Record<Outcome, number> {
  const payouts = calculatePayouts(commissionPct);
  return {
    player: odds.banker - odds.player * convertToUnits(payouts.player),
    banker: odds.player - odds.banker * convertToUnits(payouts.banker),
    tie: 1 - odds.tie - odds.tie * convertToUnits(payouts.tie),
  };
}

/** Returns the commission, in percent, below which a Banker bet has a positive expectation. */
export function calculateBreakEvenCommission(odds: Odds): number {
  return (1 - odds.player / odds.banker) * 100;
}
