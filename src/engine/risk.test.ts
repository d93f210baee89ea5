import { buildRules, buildSettings } from '../../test/builders/engineBuilders';
import { decodeOutcomes } from '../utils/parseOutcomes';
import { convertToMoney, convertToUnits } from './money';
import { calculateRisk } from './risk';
import { createSessionTotals } from './sessions';
import { backtestStrategy, simulateStrategy } from './simulate';
import type { StrategyRules } from './types';

function backtestRisk(shoes: string, overrides: Partial<StrategyRules>, shoesPerSession = 1) {
  return backtestStrategy(
    buildRules(overrides),
    buildSettings({ shoesPerSession }),
    shoes.split('/').map(decodeOutcomes),
  ).risk;
}

function calculateRiskOfUnits(nets: number[]) {
  return calculateRisk(nets.map(convertToMoney), createSessionTotals())!;
}

// The tolerance is 0.4 points for the reference figures plus three standard errors of 10,000 sessions.
it.each([
  ['flat', 0.466, 0],
  ['martingale', 0.729, 0.222],
] as const)('reproduces the session shares of %s Banker', (stakingRule, aheadShare, bankruptShare) => {
  const rules = buildRules({ sideRule: 'always_banker', stakingRule });

  const risk = simulateStrategy(rules, { ...buildSettings(), shoeCount: 10_000, seed: 'abc' }).risk!;

  expect(Math.abs(risk.aheadCount / 10_000 - aheadShare)).toBeLessThan(0.019);
  expect(Math.abs(risk.stopCounts.bankrupt / 10_000 - bankruptShare)).toBeLessThan(0.019);
});

it('plays later sessions after the continuous bankroll has stopped', () => {
  expect(backtestRisk('B/P/T', { bankroll: 10 })).toMatchObject({
    aheadCount: 1,
    levelOrBehindCount: 1,
    stopCounts: { bankrupt: 1 },
  });
});

it('starts each session with a fresh progression', () => {
  expect(backtestRisk('BB/BB', { stakingRule: 'martingale' })?.largestStake).toBe(20);
});

it('plays no more shoes of a session after its stop', () => {
  expect(backtestRisk('P/BBB', { takeProfit: 10 }, 2)?.median).toBe(convertToMoney(10));
});

it('leaves out an incomplete last session', () => {
  expect(backtestRisk('P/P/B', {}, 2)).toMatchObject({ sessionCount: 1, meanWagered: 20 });
});

it('takes percentiles by nearest rank', () => {
  const risk = calculateRiskOfUnits(Array.from({ length: 30 }, (_, index) => 30 - index));

  expect([risk.percentile5, risk.percentile25, risk.median, risk.percentile95].map(convertToUnits)).toEqual([
    2, 8, 15, 29,
  ]);
});

it('uses the sample standard deviation for the interval of the mean', () => {
  expect(convertToUnits(calculateRiskOfUnits([-10, 10]).meanMargin)).toBe(19.6);
});

it('keeps a level session out of the histogram bins of gains', () => {
  expect(calculateRiskOfUnits([-2, -1.5, 0, 0.5, 2]).histogram).toEqual({
    start: convertToMoney(-2),
    binWidth: convertToMoney(1),
    counts: [2, 1, 1, 1],
  });
});
