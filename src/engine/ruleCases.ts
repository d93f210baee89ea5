import {
  calculateTotal,
  getCardValue,
  getNextAction,
  isNatural,
  shouldBankerDraw,
  shouldPlayerDraw,
} from './drawingRules';
import { type HandCards, type Side, SIDES } from './types';

/** One cell of the drawing rules. `total` is the two-card total of the side that the case names. */
export type RuleCase =
  | { kind: 'natural'; side: Side; total: number }
  | { kind: 'player'; total: number }
  | { kind: 'banker_after_stand'; total: number }
  | { kind: 'banker_table'; total: number; thirdCardValue: number };

export const NON_NATURAL_TOTALS = [0, 1, 2, 3, 4, 5, 6, 7];
export const NATURAL_TOTALS = [8, 9];
export const CARD_VALUES = [...NON_NATURAL_TOTALS, ...NATURAL_TOTALS];

/** Banker always draws on 0 to this total, so those totals share one row of Banker's table. */
export const SHARED_ROW_TOTAL = 2;
export const BANKER_ROW_TOTALS = NON_NATURAL_TOTALS.slice(SHARED_ROW_TOTAL);

export const RULE_CASES: RuleCase[] = [
  ...SIDES.flatMap((side) => NATURAL_TOTALS.map((total) => ({ kind: 'natural' as const, side, total }))),
  ...NON_NATURAL_TOTALS.map((total) => ({ kind: 'player' as const, total })),
  ...NON_NATURAL_TOTALS.map((total) => ({ kind: 'banker_after_stand' as const, total })),
  ...BANKER_ROW_TOTALS.flatMap((total) =>
    CARD_VALUES.map((thirdCardValue) => ({ kind: 'banker_table' as const, total, thirdCardValue })),
  ),
];

/** Drill progress is stored under these ids, so they must not change. */
export function getCaseId(ruleCase: RuleCase): string {
  const id = `${ruleCase.kind}:${ruleCase.total}`;
  if (ruleCase.kind === 'natural') return `${id}:${ruleCase.side}`;
  return ruleCase.kind === 'banker_table' ? `${id}:${ruleCase.thirdCardValue}` : id;
}

export function isDrawCase(ruleCase: RuleCase): boolean {
  switch (ruleCase.kind) {
    case 'natural':
      return false;
    case 'player':
      return shouldPlayerDraw(ruleCase.total);
    case 'banker_after_stand':
      return shouldBankerDraw(ruleCase.total, null);
    case 'banker_table':
      return shouldBankerDraw(ruleCase.total, ruleCase.thirdCardValue);
  }
}

/** Returns the case behind the next action of `hand`, or null during the first four cards. */
export function findDecidingCase(hand: HandCards): RuleCase | null {
  const { playerCards, bankerCards } = hand;
  const playerTotal = calculateTotal(playerCards.slice(0, 2));
  const bankerTotal = calculateTotal(bankerCards.slice(0, 2));
  switch (getNextAction(hand).reason) {
    case 'initial_cards':
      return null;
    case 'natural':
      return isNatural(playerCards) && playerTotal >= bankerTotal
        ? { kind: 'natural', side: 'player', total: playerTotal }
        : { kind: 'natural', side: 'banker', total: bankerTotal };
    case 'player_draws':
      return { kind: 'player', total: playerTotal };
    case 'banker_draws_after_stand':
    case 'banker_stands_after_stand':
      return { kind: 'banker_after_stand', total: bankerTotal };
    case 'banker_draws_by_table':
    case 'banker_stands_by_table':
      return {
        kind: 'banker_table',
        total: Math.max(bankerTotal, SHARED_ROW_TOTAL),
        thirdCardValue: getCardValue(playerCards[2]),
      };
  }
}

export function isSameCase(first: RuleCase, second: RuleCase | null): boolean {
  return second !== null && getCaseId(first) === getCaseId(second);
}
