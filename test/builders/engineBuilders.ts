import { DEFAULT_RULES, DEFAULT_RUN_SETTINGS } from '../../src/config/defaults';
import { LIMITS } from '../../src/config/limits';
import type { RunSettings, StrategyRules } from '../../src/engine/types';

/** Flat bets of 10 on Player with a bankroll of 1,000, unless overridden. */
export function buildRules(overrides: Partial<StrategyRules> = {}): StrategyRules {
  return { ...DEFAULT_RULES, sideRule: 'always_player', ...overrides };
}

export function buildSettings(overrides: Partial<RunSettings> = {}): RunSettings {
  return { ...DEFAULT_RUN_SETTINGS, ...overrides };
}

/** Every optional rule field at its maximum size, so that any side rule and staking rule can use them. */
export const LARGEST_RULE_FIELDS = {
  pattern: 'BBPBP'.repeat(LIMITS.patternLength / 5),
  sequence: Array.from({ length: LIMITS.sequenceLength }, (_, index) => (index % 3) + 1),
  stepTable: Array.from({ length: LIMITS.stepCount }, (_, index) => ({
    multiplier: (index % 4) + 1,
    nextIndexOnWin: Math.floor(index / 2),
    nextIndexOnLoss: (index + 1) % LIMITS.stepCount,
  })),
  // The long suffixes are tried first and rarely match. The last two make every hand a bet.
  historyTable: [
    ...Array.from({ length: LIMITS.triggerCount - 2 }, (_, index) => ({
      suffix: 'B'.repeat(index).padEnd(LIMITS.patternLength, 'P'),
      side: null,
    })),
    { suffix: 'B', side: 'banker' },
    { suffix: 'P', side: 'player' },
  ],
} satisfies Partial<StrategyRules>;
