import * as fc from 'fast-check';

import { buildRules, buildSettings, LARGEST_RULE_FIELDS } from '../../test/builders/engineBuilders';
import { dealHands, dealShoe } from './hands';
import { convertToMoney } from './money';
import { replayBets } from './replayBets';
import type { RunPlan } from './runPlan';
import { backtestStrategy, executePlan, simulateStrategy } from './simulate';
import { SIDE_RULES, STAKING_RULES, type StrategyRules } from './types';

const arbitraryRules = fc
  .record({
    sideRule: fc.constantFrom(...SIDE_RULES),
    stakingRule: fc.constantFrom(...STAKING_RULES),
    baseUnit: fc.integer({ min: 1, max: 100 }),
    bankroll: fc.constantFrom(1000, 50_000, 10_000_000),
    stopLoss: fc.constantFrom(null, null, 900),
    takeProfit: fc.constantFrom(null, null, 5000),
    betTie: fc.boolean(),
  })
  .map((overrides) => buildRules({ ...LARGEST_RULE_FIELDS, ...overrides }));

const arbitrarySettings = fc.record({
  deckCount: fc.integer({ min: 1, max: 8 }),
  commissionPct: fc.constantFrom(0, 2.75, 5),
  tableMaximum: fc.constantFrom(null, 50, 2000),
  shoesPerSession: fc.integer({ min: 1, max: 30 }),
  shoeCount: fc.integer({ min: 1, max: 260 }),
  seed: fc.string(),
});

type Settings = Parameters<typeof simulateStrategy>[1];

function buildPlan(rulesList: StrategyRules[], { seed, shoeCount, ...settings }: Settings): RunPlan {
  const strategies = rulesList.map((rules) => ({ rules, seriesResolution: 'hand' as const }));
  return { strategies, settings, source: { kind: 'random', seed, shoeCount } };
}

function checkRuns(checkRun: (rules: StrategyRules, settings: Settings) => void) {
  fc.assert(fc.property(arbitraryRules, arbitrarySettings, checkRun));
}

function replayLastShoe(rules: StrategyRules, settings: Settings) {
  const { checkpoints, shoeNets } = simulateStrategy(rules, settings);
  const bets = replayBets({ ...buildPlan([rules], settings), rules, checkpoints }, shoeNets.length - 1);
  return { bets, shoeNet: shoeNets.at(-1) };
}

function sumNets(results: { net: number }[]) {
  return results.reduce((sum, { net }) => sum + net, 0);
}

it('has per-shoe nets that sum to the net', () => {
  checkRuns((rules, settings) => {
    const { shoeResults, net } = simulateStrategy(rules, settings);

    expect(sumNets(shoeResults)).toBe(net);
  });
});

it('never stakes more than the balance', () => {
  checkRuns((rules, settings) => {
    const { bets } = replayLastShoe(rules, settings);

    expect(bets.filter((bet) => convertToMoney(bet.stake + bet.tieStake) > bet.balance - bet.net)).toEqual(
      [],
    );
  });
});

it("replays bets that sum to the shoe's net", () => {
  checkRuns((rules, settings) => {
    const { bets, shoeNet } = replayLastShoe(rules, settings);

    expect(sumNets(bets)).toBe(shoeNet);
  });
});

it('gives the same result with any chunk size', () => {
  checkRuns((rules, settings) => {
    const [[expected], [actual]] = [100, 7].map((size) => executePlan(buildPlan([rules], settings), size));

    expect({ ...actual, checkpoints: [] }).toEqual({ ...expected, checkpoints: [] });
  });
});

it('gives a strategy the same result in a comparison as alone', () => {
  checkRuns((rules, settings) => {
    const [, compared] = executePlan(buildPlan([buildRules({ stakingRule: 'martingale' }), rules], settings));

    expect(simulateStrategy(rules, settings)).toMatchObject(compared);
  });
});

it("gives the same result in a backtest over a run's own shoes", () => {
  checkRuns((rules, settings) => {
    const { shoeResults: _shoeResults, ...expected } = simulateStrategy(rules, settings);
    const outcomesByShoe = Array.from({ length: settings.shoeCount }, (_, index) =>
      dealHands(dealShoe(settings.deckCount, `${settings.seed}/${index + 1}`)).map(({ outcome }) => outcome),
    );

    expect(backtestStrategy(rules, settings, outcomesByShoe)).toMatchObject(expected);
  });
});

it('gives different results for different seeds', () => {
  const [first, second] = ['abc', 'abd'].map((seed) =>
    simulateStrategy(buildRules(), { ...buildSettings(), shoeCount: 5, seed }),
  );

  expect(first.shoeNets).not.toEqual(second.shoeNets);
});

it('deals 83.63 hands in an average eight-deck shoe', () => {
  const { handsPlayed } = simulateStrategy(buildRules({ bankroll: 10_000_000 }), {
    ...buildSettings(),
    shoeCount: 10_000,
    seed: 'abc',
  });

  expect(handsPlayed / 10_000).toBeCloseTo(83.63, 1);
});
