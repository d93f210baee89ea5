import { countHandCards, dealCards, dealHands } from './hands';
import { MAX_CARDS_PER_HAND, MIN_CARDS_PER_HAND } from './outcomes';
import { countShoeCards, RANK_COUNT } from './shuffle';
import type { HandCards, Outcome, Rank } from './types';

export const SHOE_MODES = ['manual', 'random', 'results'] as const;
export type ShoeMode = (typeof SHOE_MODES)[number];

export type CardShoe = { deckCount: number; cards: Rank[] } & (
  { mode: 'manual' } | { mode: 'random'; seed: string }
);

export interface ResultShoe {
  mode: 'results';
  deckCount: number;
  outcomes: Outcome[];
}

export type ShoeContent = CardShoe | ResultShoe;

export interface TableState {
  /** The hand in progress or, between hands, the one that finished last. */
  hand: HandCards;
  /** Counts from 1. */
  handNumber: number;
  /** The cards dealt before `hand`. */
  earlierCards: Rank[];
  outcomes: Outcome[];
  isMidHand: boolean;
}

export function getTableState(cards: readonly Rank[]): TableState {
  const { hands, pendingHand } = dealCards(cards);
  const outcomes = hands.map(({ outcome }) => outcome);
  const isMidHand = countHandCards(pendingHand) > 0;
  const showsPendingHand = isMidHand || hands.length === 0;
  const hand = showsPendingHand ? pendingHand : hands[hands.length - 1];
  const earlierCards = cards.slice(0, cards.length - countHandCards(hand));
  return { hand, handNumber: hands.length + (showsPendingHand ? 1 : 0), earlierCards, outcomes, isMidHand };
}

export function countOutcomes(outcomes: readonly Outcome[]): Record<Outcome, number> {
  const counts = { player: 0, banker: 0, tie: 0 };
  for (const outcome of outcomes) counts[outcome]++;
  return counts;
}

export function listOutcomes(shoe: ShoeContent): Outcome[] {
  return shoe.mode === 'results' ? shoe.outcomes : getTableState(shoe.cards).outcomes;
}

/** Returns the number of cards dealt after 0 hands, 1 hand, and so on, for the complete hands in `cards`. */
export function listHandBoundaries(cards: readonly Rank[]): number[] {
  const boundaries = [0];
  for (const hand of dealHands(cards)) boundaries.push(boundaries[hand.index] + countHandCards(hand));
  return boundaries;
}

export function calculateMaxResultCount(deckCount: number): number {
  return countShoeCards(deckCount) / MIN_CARDS_PER_HAND;
}

export function countRemainingCards({ deckCount, cards }: CardShoe): number {
  return countShoeCards(deckCount) - cards.length;
}

export function isEmpty(shoe: ShoeContent): boolean {
  return (shoe.mode === 'results' ? shoe.outcomes : shoe.cards).length === 0;
}

export function isExhausted(shoe: ShoeContent): boolean {
  if (shoe.mode === 'results') return shoe.outcomes.length >= calculateMaxResultCount(shoe.deckCount);
  return countRemainingCards(shoe) < MAX_CARDS_PER_HAND && !getTableState(shoe.cards).isMidHand;
}

export function listAvailableRanks(shoe: CardShoe): Rank[] {
  if (isExhausted(shoe)) return [];
  const copiesPerRank = countShoeCards(shoe.deckCount) / RANK_COUNT;
  const dealtCounts = new Array<number>(RANK_COUNT).fill(0);
  for (const rank of shoe.cards) dealtCounts[rank - 1]++;
  return dealtCounts.flatMap((dealtCount, index) => (dealtCount < copiesPerRank ? [index + 1] : []));
}
