import { calculateTotal, getNextAction } from './drawingRules';
import { getOutcome, MAX_CARDS_PER_HAND } from './outcomes';
import { shuffleShoe } from './shuffle';
import type { Hand, HandCards, Rank } from './types';

interface DealtCards {
  hands: Hand[];
  /** The cards after the last complete hand. Both lists are empty between hands. */
  pendingHand: HandCards;
}

export function countHandCards({ playerCards, bankerCards }: HandCards): number {
  return playerCards.length + bankerCards.length;
}

function scoreHand({ playerCards, bankerCards }: HandCards, index: number): Hand {
  const playerTotal = calculateTotal(playerCards);
  const bankerTotal = calculateTotal(bankerCards);
  const outcome = getOutcome(playerTotal, bankerTotal);
  return { index, playerCards, bankerCards, playerTotal, bankerTotal, outcome };
}

/** Splits `cards`, in dealing order, into complete hands and the hand in progress. */
export function dealCards(cards: readonly Rank[]): DealtCards {
  const hands: Hand[] = [];
  let pendingHand: HandCards = { playerCards: [], bankerCards: [] };
  let nextCards = pendingHand.playerCards;
  for (const rank of cards) {
    nextCards.push(rank);
    const action = getNextAction(pendingHand);
    if (action.kind === 'finish') {
      hands.push(scoreHand(pendingHand, hands.length));
      pendingHand = { playerCards: [], bankerCards: [] };
    }
    const isBankerNext = action.kind === 'deal' && action.side === 'banker';
    nextCards = isBankerNext ? pendingHand.bankerCards : pendingHand.playerCards;
  }
  return { hands, pendingHand };
}

/** Returns the complete hands in `cards`, which are in dealing order. */
export function dealHands(cards: readonly Rank[]): Hand[] {
  return dealCards(cards).hands;
}

/** Returns the cards that the shoe of `seed` deals before it ends. */
export function dealShoe(deckCount: number, seed: string): Rank[] {
  const cards = shuffleShoe(deckCount, seed);
  let dealtCount = 0;
  for (const hand of dealHands(cards)) {
    if (cards.length - dealtCount < MAX_CARDS_PER_HAND) break;
    dealtCount += countHandCards(hand);
  }
  return cards.slice(0, dealtCount);
}
