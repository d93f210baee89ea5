import type { TFunction } from 'i18next';

import {
  calculateTotal,
  getCardValue,
  getNextAction,
  isNatural,
  shouldBankerDraw,
} from '../../engine/drawingRules';
import { getOutcome } from '../../engine/outcomes';
import { CARD_VALUES, type RuleCase } from '../../engine/ruleCases';
import type { HandCards, Side } from '../../engine/types';

const CARD_ORDINALS = ['first', 'second', 'third'] as const;

/** Names the slot that the next card fills. After a finished hand, that is the first slot of the next one. */
export function describeNextSlot(t: TFunction, hand: HandCards): string {
  const action = getNextAction(hand);
  const side: Side = action.kind === 'deal' ? action.side : 'player';
  const cardIndex = action.kind === 'deal' ? hand[`${side}Cards`].length : 0;
  return t(`game.slots.${CARD_ORDINALS[cardIndex]}`, { side: t(`game.outcomes.${side}`) });
}

export function describeResult(t: TFunction, { playerCards, bankerCards }: HandCards): string {
  return t(`game.results.${getOutcome(calculateTotal(playerCards), calculateTotal(bankerCards))}`);
}

/** Returns the result of a finished hand, and otherwise the slot that comes next. */
export function describeProgress(t: TFunction, hand: HandCards): string {
  if (getNextAction(hand).kind === 'finish') return describeResult(t, hand);
  return t('game.nextCard', { slot: describeNextSlot(t, hand) });
}

/** Says in one short sentence who draws or stands in `hand`, and why. */
export function describeReason(t: TFunction, hand: HandCards): string {
  const { reason } = getNextAction(hand);
  const playerTotal = calculateTotal(hand.playerCards.slice(0, 2));
  const bankerTotal = calculateTotal(hand.bankerCards.slice(0, 2));
  if (reason !== 'natural') {
    const thirdCardValue = getCardValue(hand.playerCards[2] ?? 0);
    return t(`game.reasons.${reason}`, { playerTotal, bankerTotal, thirdCardValue });
  }
  if (isNatural(hand.playerCards) && isNatural(hand.bankerCards)) return t('game.reasons.twoNaturals');
  const side = t(`game.outcomes.${getOutcome(playerTotal, bankerTotal)}`);
  return t('game.reasons.natural', { side, total: Math.max(playerTotal, bankerTotal) });
}

function describeBankerRow(t: TFunction, total: number): string {
  const drawValues = CARD_VALUES.filter((value) => shouldBankerDraw(total, value));
  const standValues = CARD_VALUES.filter((value) => !drawValues.includes(value));
  if (standValues.length === 0) return t('game.rules.bankerAlways', { total });
  if (drawValues.length === 0) return t('game.rules.bankerNever', { total });
  if (standValues.length === 1) return t('game.rules.bankerExcept', { total, value: standValues[0] });
  const range = { total, first: drawValues[0], last: drawValues[drawValues.length - 1] };
  return t(drawValues.length === 2 ? 'game.rules.bankerPair' : 'game.rules.bankerRange', range);
}

/** States the whole rule that `ruleCase` belongs to. */
export function describeRule(t: TFunction, ruleCase: RuleCase): string {
  return ruleCase.kind === 'banker_table'
    ? describeBankerRow(t, ruleCase.total)
    : t(`game.rules.${ruleCase.kind}`);
}
