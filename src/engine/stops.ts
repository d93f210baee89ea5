'worklet';

import { BALANCE_LIMIT, convertToMoney } from './money';
import type { Money, Stop, StrategyRules } from './types';

/** The inclusive balance at which each stop applies. */
export type StopLevels = Record<Stop, Money>;

export function calculateStopLevels({ bankroll, stopLoss, takeProfit }: StrategyRules): StopLevels {
  return {
    bankrupt: convertToMoney(1) - 1,
    stop_loss: convertToMoney(bankroll - (stopLoss ?? Infinity)),
    take_profit: convertToMoney(bankroll + (takeProfit ?? Infinity)),
    balance_limit: convertToMoney(BALANCE_LIMIT),
  };
}

export function findStop(balance: Money, levels: StopLevels): Stop | null {
  if (balance <= levels.bankrupt) return 'bankrupt';
  if (balance <= levels.stop_loss) return 'stop_loss';
  if (balance >= levels.take_profit) return 'take_profit';
  if (balance >= levels.balance_limit) return 'balance_limit';
  return null;
}
