import { dealShoe } from './hands';
import {
  calculateMaxResultCount,
  type CardShoe,
  listAvailableRanks,
  listHandBoundaries,
  type ResultShoe,
  type ShoeContent,
} from './shoe';
import type { Outcome, Rank } from './types';

/** A negative `index` counts from the end. */
export interface SpliceEdit {
  kind: 'splice_results';
  index: number;
  deleteCount: number;
  outcomes: Outcome[];
}

export type ShoeEdit =
  | SpliceEdit
  | { kind: 'append_results'; outcomes: Outcome[] }
  | { kind: 'add_card'; rank: Rank }
  | { kind: 'deal_hand' | 'undo' | 'drop_pending_hand' };

/** Returns the edit that reverses appending `resultCount` results. */
export function invertAppend(resultCount: number): SpliceEdit {
  return { kind: 'splice_results', index: -resultCount, deleteCount: Infinity, outcomes: [] };
}

/** Returns the edit that reverses applying `edit` to `outcomes`. */
export function invertSplice(outcomes: readonly Outcome[], edit: SpliceEdit): SpliceEdit {
  const removedOutcomes = outcomes.slice(edit.index, edit.index + edit.deleteCount);
  return { ...edit, deleteCount: edit.outcomes.length, outcomes: removedOutcomes };
}

function dealNextHand(shoe: CardShoe): Rank[] {
  if (shoe.mode !== 'random') throw new TypeError(`deal_hand needs mode random, received ${shoe.mode}`);
  const cards = dealShoe(shoe.deckCount, shoe.seed);
  const nextBoundary = listHandBoundaries(cards).find((boundary) => boundary > shoe.cards.length);
  return cards.slice(0, nextBoundary);
}

function editCards(shoe: CardShoe, edit: ShoeEdit): Rank[] {
  switch (edit.kind) {
    case 'add_card':
      return listAvailableRanks(shoe).includes(edit.rank) ? [...shoe.cards, edit.rank] : shoe.cards;
    case 'deal_hand':
      return dealNextHand(shoe);
    case 'undo':
      return shoe.cards.slice(0, -1);
    case 'drop_pending_hand':
      return shoe.cards.slice(0, listHandBoundaries(shoe.cards).pop());
    default:
      throw new TypeError(`${edit.kind} needs mode results, received ${shoe.mode}`);
  }
}

function editOutcomes({ outcomes }: ResultShoe, edit: ShoeEdit): Outcome[] {
  switch (edit.kind) {
    case 'append_results':
      return [...outcomes, ...edit.outcomes];
    case 'splice_results':
      return [
        ...outcomes.slice(0, edit.index),
        ...edit.outcomes,
        ...outcomes.slice(edit.index + edit.deleteCount),
      ];
    case 'undo':
      return outcomes.slice(0, -1);
    case 'drop_pending_hand':
      return outcomes;
    default:
      throw new TypeError(`${edit.kind} needs mode manual or random, received results`);
  }
}

/** Returns `shoe` after `edit`. An edit that needs more cards than the shoe holds changes nothing. */
export function applyShoeEdit<Shoe extends ShoeContent>(shoe: Shoe, edit: ShoeEdit): Shoe {
  if (shoe.mode !== 'results') return { ...shoe, cards: editCards(shoe, edit) };
  const outcomes = editOutcomes(shoe, edit);
  return outcomes.length > calculateMaxResultCount(shoe.deckCount) ? shoe : { ...shoe, outcomes };
}
