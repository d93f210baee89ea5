import type { HandCards, Rank, Side } from './types';

type ActionReason =
  | 'initial_cards'
  | 'natural'
  | 'player_draws'
  | 'banker_draws_after_stand'
  | 'banker_stands_after_stand'
  | 'banker_draws_by_table'
  | 'banker_stands_by_table';

type NextAction =
  { kind: 'deal'; side: Side; reason: ActionReason } | { kind: 'finish'; reason: ActionReason };

export function getCardValue(rank: Rank): number {
  return rank < 10 ? rank : 0;
}

export function calculateTotal(cards: readonly Rank[]): number {
  return cards.reduce((sum, rank) => sum + getCardValue(rank), 0) % 10;
}

/** A natural is 8 or 9 on exactly two cards. */
export function isNatural(cards: readonly Rank[]): boolean {
  return cards.length === 2 && calculateTotal(cards) >= 8;
}

export function shouldPlayerDraw(playerTotal: number): boolean {
  return playerTotal <= 5;
}

/** `thirdCardValue` is the value of Player's third card, or null when Player stood. */
export function shouldBankerDraw(bankerTotal: number, thirdCardValue: number | null): boolean {
  if (thirdCardValue === null) return bankerTotal <= 5;
  if (bankerTotal <= 2) return true;
  if (bankerTotal === 3) return thirdCardValue !== 8;
  if (bankerTotal === 4) return thirdCardValue >= 2 && thirdCardValue <= 7;
  if (bankerTotal === 5) return thirdCardValue >= 4 && thirdCardValue <= 7;
  if (bankerTotal === 6) return thirdCardValue === 6 || thirdCardValue === 7;
  return false;
}

function getBankerAction(playerCards: Rank[], bankerTotal: number): NextAction {
  if (playerCards.length === 2) {
    return shouldBankerDraw(bankerTotal, null)
      ? { kind: 'deal', side: 'banker', reason: 'banker_draws_after_stand' }
      : { kind: 'finish', reason: 'banker_stands_after_stand' };
  }
  return shouldBankerDraw(bankerTotal, getCardValue(playerCards[2]))
    ? { kind: 'deal', side: 'banker', reason: 'banker_draws_by_table' }
    : { kind: 'finish', reason: 'banker_stands_by_table' };
}

/**
 * Returns which side takes the next card, or that the hand is finished, with the deciding rule.
 * A hand that Banker's third card finished keeps the reason for that draw.
 */
export function getNextAction({ playerCards, bankerCards }: HandCards): NextAction {
  if (bankerCards.length < 2) {
    const side = playerCards.length === bankerCards.length ? 'player' : 'banker';
    return { kind: 'deal', side, reason: 'initial_cards' };
  }
  if (isNatural(playerCards) || isNatural(bankerCards)) return { kind: 'finish', reason: 'natural' };
  if (playerCards.length === 2 && shouldPlayerDraw(calculateTotal(playerCards))) {
    return { kind: 'deal', side: 'player', reason: 'player_draws' };
  }
  const bankerAction = getBankerAction(playerCards, calculateTotal(bankerCards.slice(0, 2)));
  return bankerCards.length === 2 ? bankerAction : { kind: 'finish', reason: bankerAction.reason };
}
