'worklet';

import {
  type Account,
  type BettingTerms,
  copyAccount,
  createAccount,
  createBettingTerms,
  playShoe,
} from './betting';
import { dealRunShoe } from './dealOutcomes';
import { convertToMoney } from './money';
import { addSample, createSampler, listSamples, type Sample } from './series';
import { createSessionTotals, recordSession, type SessionTotals } from './sessions';
import { type BetSides, createSideSelector } from './sideRules';
import { createStatistics, recordHand, type Statistics } from './statistics';
import type { Money, Outcome, RunSettings, StrategyRules } from './types';

export interface RunStrategy {
  rules: StrategyRules;
  /** Whether the bankroll series samples the balance after each hand or only after each shoe. */
  seriesResolution: 'hand' | 'shoe';
}

/** Everything that one strategy carries from a chunk to the next. Its size does not grow with the run. */
export interface StrategyState {
  account: Account;
  statistics: Statistics;
  sessionAccount: Account;
  sessionTotals: SessionTotals;
}

export type ShoeSource =
  { kind: 'random'; seed: string; shoeCount: number } | { kind: 'recorded'; outcomesByShoe: Outcome[][] };

export interface ChunkRequest {
  strategies: RunStrategy[];
  settings: RunSettings;
  edges: Record<Outcome, number>;
  firstShoeIndex: number;
  /** Only this chunk's shoes. */
  source: ShoeSource;
  /** One for each strategy, or null for the first chunk. */
  states: StrategyState[] | null;
}

export interface StrategyChunk {
  state: StrategyState;
  shoeNets: Money[];
  sessionNets: Money[];
  samples: Sample[];
}

export interface ChunkResult {
  /** The number of shoes that the run has dealt, this chunk included. */
  endShoeIndex: number;
  strategies: StrategyChunk[];
}

function createState(terms: BettingTerms): StrategyState {
  const account = createAccount(terms);
  return {
    account,
    statistics: createStatistics(account.balance),
    sessionAccount: createAccount(terms),
    sessionTotals: createSessionTotals(),
  };
}

function copyState(state: StrategyState): StrategyState {
  return {
    account: copyAccount(state.account),
    statistics: { ...state.statistics },
    sessionAccount: copyAccount(state.sessionAccount),
    sessionTotals: { ...state.sessionTotals, stopCounts: { ...state.sessionTotals.stopCounts } },
  };
}

function dealChunk({ source, settings, firstShoeIndex }: ChunkRequest): Outcome[][] {
  if (source.kind === 'recorded') return source.outcomesByShoe;
  return Array.from({ length: source.shoeCount }, (_, offset) =>
    dealRunShoe(settings.deckCount, source.seed, firstShoeIndex + offset),
  );
}

function playChunk(request: ChunkRequest, strategyIndex: number, outcomesByShoe: Outcome[][]): StrategyChunk {
  const { rules, seriesResolution } = request.strategies[strategyIndex];
  const samplesEachHand = seriesResolution === 'hand';
  const terms = createBettingTerms(rules, request.settings, request.edges);
  const selectSides = createSideSelector(rules);
  const state = request.states ? copyState(request.states[strategyIndex]) : createState(terms);
  const { account, statistics } = state;
  const sampler = createSampler();
  const shoeNets: Money[] = [];
  const sessionNets: Money[] = [];

  function playContinuousShoe(outcomes: Outcome[], sides: BetSides): void {
    const openingBalance = account.balance;
    playShoe(terms, account, outcomes, sides, (outcome, side) => {
      recordHand(statistics, outcome, side, account.balance);
      if (samplesEachHand) addSample(sampler, statistics.handsPlayed, account.balance, account.expectedLoss);
    });
    if (!samplesEachHand) addSample(sampler, statistics.handsPlayed, account.balance, account.expectedLoss);
    shoeNets.push(account.balance - openingBalance);
  }

  function closeSession(): void {
    recordSession(state.sessionTotals, state.sessionAccount);
    sessionNets.push(state.sessionAccount.balance - convertToMoney(rules.bankroll));
    state.sessionAccount = createAccount(terms);
  }

  outcomesByShoe.forEach((outcomes, offset) => {
    const sides = selectSides(outcomes);
    if (account.stop === null) playContinuousShoe(outcomes, sides);
    playShoe(terms, state.sessionAccount, outcomes, sides, null);
    if ((request.firstShoeIndex + offset + 1) % request.settings.shoesPerSession === 0) closeSession();
  });
  return { state, shoeNets, sessionNets, samples: listSamples(sampler) };
}

/** Deals the chunk's shoes once and plays every strategy on them. It does not modify `request`. */
export function simulateChunk(request: ChunkRequest): ChunkResult {
  const outcomesByShoe = dealChunk(request);
  return {
    endShoeIndex: request.firstShoeIndex + outcomesByShoe.length,
    strategies: request.strategies.map((_, strategyIndex) =>
      playChunk(request, strategyIndex, outcomesByShoe),
    ),
  };
}
