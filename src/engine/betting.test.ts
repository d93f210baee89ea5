import { buildRules, buildSettings } from '../../test/builders/engineBuilders';
import { SETTLEMENT_EXAMPLES } from '../../test/fixtures/settlementExamples';
import { decodeOutcomes, encodeOutcomes } from '../utils/parseOutcomes';
import { convertToUnits } from './money';
import { replayBets } from './replayBets';
import { backtestStrategy } from './simulate';
import type { StrategyRules } from './types';

function backtestLetters(letters: string, overrides: Partial<StrategyRules> = {}) {
  return backtestStrategy(buildRules(overrides), buildSettings(), [decodeOutcomes(letters)]);
}

it.each(SETTLEMENT_EXAMPLES)('$title', (example) => {
  const rules = buildRules(example.rules);
  const settings = buildSettings(example.settings);
  const outcomesByShoe = example.shoes.split('/').map(decodeOutcomes);
  const source = { kind: 'recorded', outcomesByShoe } as const;

  const report = backtestStrategy(rules, settings, outcomesByShoe);
  const bets = outcomesByShoe.flatMap((_, index) =>
    replayBets({ rules, settings, source, checkpoints: [] }, index),
  );

  expect({
    ...report,
    bets: bets.map(({ side, stake }) => (side ? encodeOutcomes([side]) + stake : '-')).join(' '),
    net: convertToUnits(report.net),
    maxDrawdown: convertToUnits(report.maxDrawdown),
  }).toMatchObject({ bets: example.bets, ...example.figures });
});

it('includes the starting balance in the peak', () => {
  expect(convertToUnits(backtestLetters('BB').peak)).toBe(1000);
});

it('counts a hand without a bet as a hand but not as a bet', () => {
  expect(backtestLetters('TBBTP', { sideRule: 'follow_last' })).toMatchObject({
    handsPlayed: 5,
    playerHands: 1,
    bankerHands: 2,
    tieHands: 2,
    bets: 3,
    wins: 1,
    losses: 1,
    ties: 1,
  });
});

it('counts Tie bets and pushes in the total wagered', () => {
  expect(backtestLetters('PT', { betTie: true }).totalWagered).toBe(40);
});

it('charges each bet its own exact edge in the expected net', () => {
  const { expectedNet } = backtestLetters('PT', { betTie: true, baseUnit: 100 });

  expect(convertToUnits(expectedNet)).toBeCloseTo(-2 * (1.2351 + 14.3596), 3);
});

it('reports bankruptcy before a stop-loss reached on the same hand', () => {
  expect(backtestLetters('B', { baseUnit: 1000, stopLoss: 500 }).stopReason).toBe('bankrupt');
});

it('stops at the balance limit with an exact balance', () => {
  const report = backtestLetters('P'.repeat(60), { stakingRule: 'reverse_martingale' });

  expect([report.stopReason, convertToUnits(report.net)]).toEqual(['balance_limit', 10 * (2 ** 34 - 1)]);
});

it('throws when a rule needs a field that is null', () => {
  expect(() => backtestLetters('P', { stakingRule: 'sequence' })).toThrow('sequence must not be empty');
});
