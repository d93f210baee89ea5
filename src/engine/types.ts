export type Side = 'player' | 'banker';
export type Outcome = Side | 'tie';

/** A rank code: 1 is the ace, 11 to 13 are the jack, queen and king. */
export type Rank = number;

/** An integer amount in 1/10,000 of a unit. */
export type Money = number;

export interface HandCards {
  playerCards: Rank[];
  bankerCards: Rank[];
}

export interface Hand extends HandCards {
  index: number;
  playerTotal: number;
  bankerTotal: number;
  outcome: Outcome;
}

export const SIDES = ['player', 'banker'] as const;
export const OUTCOMES = ['player', 'banker', 'tie'] as const;

export const SIDE_RULES = [
  'always_banker',
  'always_player',
  'follow_last',
  'opposite_last',
  'pattern',
  'history_table',
] as const;
export type SideRule = (typeof SIDE_RULES)[number];

export const STAKING_RULES = [
  'flat',
  'martingale',
  'reverse_martingale',
  'sequence',
  'fibonacci',
  'dalembert',
  'labouchere',
  'oscars_grind',
  'step_table',
] as const;
export type StakingRule = (typeof STAKING_RULES)[number];

export interface StakingStep {
  multiplier: number;
  nextIndexOnWin: number;
  nextIndexOnLoss: number;
}

export interface HistoryTrigger {
  /** P and B letters, oldest winner first. */
  suffix: string;
  /** Null is no bet. */
  side: Side | null;
}

/** Amounts are in whole units. A field that the chosen rules do not use is null. */
export interface StrategyRules {
  sideRule: SideRule;
  pattern: string | null;
  historyTable: HistoryTrigger[] | null;
  stakingRule: StakingRule;
  sequence: number[] | null;
  stepTable: StakingStep[] | null;
  baseUnit: number;
  bankroll: number;
  stopLoss: number | null;
  takeProfit: number | null;
  betTie: boolean;
}

export interface RunSettings {
  deckCount: number;
  commissionPct: number;
  /** In whole units. Null is no maximum. */
  tableMaximum: number | null;
  shoesPerSession: number;
}

export const STOPS = ['bankrupt', 'stop_loss', 'take_profit', 'balance_limit'] as const;
export type Stop = (typeof STOPS)[number];

export const STOP_REASONS = [...STOPS, 'completed', 'cancelled'] as const;
export type StopReason = (typeof STOP_REASONS)[number];
