import { buildRules, buildSettings } from '../../test/builders/engineBuilders';
import { convertToMoney } from './money';
import { simulateStrategy } from './simulate';

const RULES = buildRules({ stakingRule: 'martingale', baseUnit: 1, bankroll: 10_000_000 });

function simulateShoes(shoeCount: number, rules = RULES) {
  return simulateStrategy(rules, { ...buildSettings(), shoeCount, seed: 'abc' });
}

describe.each([11, 12, 13, 700, 3000])('a run of %i shoes', (shoeCount) => {
  const report = simulateShoes(shoeCount);

  it('has at most 1,000 points', () => {
    expect(report.bankrollSeries.length).toBeLessThanOrEqual(1000);
  });

  it('keeps the peak and the low', () => {
    const balances = report.bankrollSeries.map(({ balance }) => balance);

    expect([Math.max(...balances), Math.min(...balances)]).toEqual([report.peak, report.low]);
  });

  it('keeps the first and the last point', () => {
    const bankroll = convertToMoney(RULES.bankroll);

    expect([report.bankrollSeries[0], report.bankrollSeries.at(-1)]).toEqual([
      { handIndex: 0, balance: bankroll, expectedNet: 0 },
      { handIndex: report.handsPlayed, balance: bankroll + report.net, expectedNet: report.expectedNet },
    ]);
  });
});

it('keeps every hand of a long run that stops early', () => {
  const report = simulateShoes(1000, { ...RULES, takeProfit: 300 });

  expect(report.bankrollSeries).toHaveLength(report.handsPlayed + 1);
});
