import { calculateExpectedNet } from './betting';
import type { ChunkResult, StrategyChunk } from './chunk';
import { convertToMoney } from './money';
import { calculateRisk, type Risk } from './risk';
import { countShoes, type RunPlan } from './runPlan';
import { addSample, createSampler, listSamples } from './series';
import { deriveShoeSeed } from './shuffle';
import type { Progression } from './stakingRules';
import type { Statistics } from './statistics';
import type { Money, StopReason } from './types';

export interface SeriesPoint {
  /** The number of hands played, so 0 is the starting balance. */
  handIndex: number;
  balance: Money;
  /** Cumulative. */
  expectedNet: Money;
}

/** The strategy state before shoe `shoeIndex`, from which the bets of later shoes can be replayed. */
export interface Checkpoint {
  shoeIndex: number;
  balance: Money;
  progression: Progression;
}

export interface Report extends Omit<Statistics, 'losingStreak'> {
  net: Money;
  expectedNet: Money;
  /** In whole units. */
  totalWagered: number;
  bets: number;
  stopReason: StopReason;
  /** The shoes that the continuous bankroll played, the one in which it stopped included. */
  shoesPlayed: number;
  bankrollSeries: SeriesPoint[];
  shoeNets: Money[];
  checkpoints: Checkpoint[];
  risk: Risk | null;
}

export interface ShoeResult {
  shoeIndex: number;
  net: Money;
  /** Null for a recorded shoe. */
  seed: string | null;
}

function buildSeries(startingBalance: Money, chunks: StrategyChunk[]): SeriesPoint[] {
  const sampler = createSampler();
  for (const { handIndex, balance, expectedLoss } of chunks.flatMap((chunk) => chunk.samples)) {
    addSample(sampler, handIndex, balance, expectedLoss);
  }
  const { account, statistics } = chunks[chunks.length - 1].state;
  const firstSample = { handIndex: 0, balance: startingBalance, expectedLoss: 0 };
  const lastSample = { ...account, handIndex: statistics.handsPlayed };
  return [firstSample, ...listSamples(sampler)]
    .filter(({ handIndex }) => handIndex < lastSample.handIndex)
    .concat(lastSample)
    .map(({ handIndex, balance, expectedLoss }) => ({
      handIndex,
      balance,
      expectedNet: calculateExpectedNet(expectedLoss),
    }));
}

function listCheckpoints(chunks: readonly ChunkResult[], strategyIndex: number): Checkpoint[] {
  return chunks.slice(0, -1).flatMap(({ endShoeIndex, strategies }) => {
    const { balance, progression, stop } = strategies[strategyIndex].state.account;
    return stop === null ? [{ shoeIndex: endShoeIndex, balance, progression }] : [];
  });
}

/** Returns one report for each strategy of `plan`. Fewer `chunks` than the plan has mean a cancelled run. */
export function buildReports(plan: RunPlan, chunks: readonly ChunkResult[]): Report[] {
  const lastChunk = chunks[chunks.length - 1];
  const isComplete = lastChunk.endShoeIndex === countShoes(plan.source);
  return plan.strategies.map(({ rules }, strategyIndex) => {
    const strategyChunks = chunks.map((chunk) => chunk.strategies[strategyIndex]);
    const { account, statistics, sessionTotals } = lastChunk.strategies[strategyIndex].state;
    const { losingStreak: _losingStreak, ...figures } = statistics;
    const startingBalance = convertToMoney(rules.bankroll);
    const shoeNets = strategyChunks.flatMap((chunk) => chunk.shoeNets);
    const sessionNets = strategyChunks.flatMap((chunk) => chunk.sessionNets);
    return {
      ...figures,
      net: account.balance - startingBalance,
      expectedNet: calculateExpectedNet(account.expectedLoss),
      totalWagered: account.totalWagered,
      bets: figures.wins + figures.losses + figures.ties,
      stopReason: account.stop ?? (isComplete ? 'completed' : 'cancelled'),
      shoesPlayed: shoeNets.length,
      bankrollSeries: buildSeries(startingBalance, strategyChunks),
      shoeNets,
      checkpoints: listCheckpoints(chunks, strategyIndex),
      risk: calculateRisk(sessionNets, sessionTotals),
    };
  });
}

/** `runSeed` is null for a backtest. */
export function listShoeResults(shoeNets: readonly Money[], runSeed: string | null): ShoeResult[] {
  return shoeNets.map((net, shoeIndex) => ({
    shoeIndex,
    net,
    seed: runSeed === null ? null : deriveShoeSeed(runSeed, shoeIndex),
  }));
}
