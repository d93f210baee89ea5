import type { RunSettings, StrategyRules } from '../engine/types';

export const DEFAULT_RULES: StrategyRules = {
  sideRule: 'always_banker',
  pattern: null,
  historyTable: null,
  stakingRule: 'flat',
  sequence: null,
  stepTable: null,
  baseUnit: 10,
  bankroll: 1000,
  stopLoss: null,
  takeProfit: null,
  betTie: false,
};

export const DEFAULT_RUN_SETTINGS: RunSettings = {
  deckCount: 8,
  commissionPct: 5,
  tableMaximum: null,
  shoesPerSession: 1,
};

export const DEFAULT_SHOE_COUNT = 1000;
