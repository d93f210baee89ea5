'worklet';

import type { Money, Outcome } from './types';

export const MONEY_SCALE = 10_000;

/** In whole units. Balances up to twice this limit are exact integers in a double. */
export const BALANCE_LIMIT = 1e11;

const TIE_PAYOUT_RATIO = 8;

export function convertToMoney(units: number): Money {
  return units * MONEY_SCALE;
}

export function convertToUnits(amount: Money): number {
  return amount / MONEY_SCALE;
}

/** Returns the profit of a winning one-unit bet on each outcome. */
export function calculatePayouts(commissionPct: number): Record<Outcome, Money> {
  const commissionBasisPoints = Math.round(commissionPct * 100);
  return {
    player: MONEY_SCALE,
    banker: MONEY_SCALE - commissionBasisPoints,
    tie: TIE_PAYOUT_RATIO * MONEY_SCALE,
  };
}
