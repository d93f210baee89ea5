import type { TFunction } from 'i18next';

import type { HistoryTrigger, StakingStep } from '../../engine/types';
import type { Strategy } from '../../stores/strategies/strategy';
import { decodeOutcomes } from '../../utils/parseOutcomes';

/** Formats P and B letters in the current language, with spaces between them. */
export function formatWinners(t: TFunction, letters: string): string {
  return decodeOutcomes(letters)
    .map((outcome) => t(`game.letters.${outcome}`))
    .join(' ');
}

export function describeStep(
  t: TFunction,
  { multiplier, nextIndexOnWin, nextIndexOnLoss }: StakingStep,
): string {
  return t('rules.step', { count: multiplier, winStep: nextIndexOnWin + 1, lossStep: nextIndexOnLoss + 1 });
}

export function describeTrigger(t: TFunction, { suffix, side }: HistoryTrigger): string {
  const winners = formatWinners(t, suffix);
  return side === null
    ? t('rules.triggerWithoutBet', { winners })
    : t('rules.trigger', { winners, side: t(`game.outcomes.${side}`) });
}

export function describeAmounts(t: TFunction, strategy: Strategy): string {
  return strategy.locked
    ? t('strategies.lockedAmounts', { bankroll: strategy.bankroll })
    : t('strategies.amounts', { baseUnit: strategy.rules.baseUnit, bankroll: strategy.rules.bankroll });
}
