import type { StrategyRecord } from '../../storage/records/strategyRecord';
import type { StrategyContent } from '../../utils/strategySchema';

interface StrategyBase {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
}

export interface EditableStrategy extends StrategyBase, StrategyContent {
  locked: false;
}

/** Has no rules and no notes, so that no screen can show them. */
interface LockedStrategy extends StrategyBase {
  locked: true;
  /** In whole units. */
  bankroll: number;
  originHash: string;
}

export type Strategy = EditableStrategy | LockedStrategy;

export function redactStrategy({ lock, notes, rules, ...base }: StrategyRecord): Strategy {
  return lock === null
    ? { ...base, locked: false, notes, rules }
    : { ...base, locked: true, bankroll: rules.bankroll, originHash: lock.originHash };
}
