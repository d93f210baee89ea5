import { convertToMoney, convertToUnits } from '../engine/money';
import type { Money } from '../engine/types';

export const SHOE_ORDERS = ['dealt', 'reversed', 'best', 'worst'] as const;
export type ShoeOrder = (typeof SHOE_ORDERS)[number];

export interface ShoeRow {
  shoeIndex: number;
  net: Money;
  /** After the shoe. */
  balance: Money;
}

/** Returns the rows of a report's per-shoe table. `bankroll` is in whole units. */
export function listShoeRows(bankroll: number, shoeNets: readonly Money[], order: ShoeOrder): ShoeRow[] {
  let balance = convertToMoney(bankroll);
  const rows = shoeNets.map((net, shoeIndex) => {
    balance += net;
    return { shoeIndex, net, balance };
  });
  if (order === 'dealt') return rows;
  if (order === 'reversed') return rows.reverse();
  const direction = order === 'worst' ? 1 : -1;
  return rows.sort((first, second) => direction * (first.net - second.net));
}

/**
 * Returns the per-shoe table as CSV, with exact amounts in units.
 * The rows hold only numbers, so no text from a user can reach a spreadsheet as a formula.
 */
export function formatShoeCsv(bankroll: number, shoeNets: readonly Money[]): string {
  const lines = listShoeRows(bankroll, shoeNets, 'dealt').map(({ shoeIndex, net, balance }) =>
    [shoeIndex + 1, convertToUnits(net), convertToUnits(balance)].join(','),
  );
  return ['shoe,net,bankroll', ...lines, ''].join('\r\n');
}
