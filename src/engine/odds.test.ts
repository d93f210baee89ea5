import { calculateBreakEvenCommission, calculateEdges, calculateOdds, countOutcomeSequences } from './odds';

it.each([
  [1, 6_737_232_640, 6_548_674_432, 1_372_227_328],
  [6, 403_095_751_234_560, 392_220_492_728_832, 83_552_962_932_288],
  [8, 2_292_252_566_437_888, 2_230_518_282_592_256, 475_627_426_473_216],
])('counts the six-card sequences of %i decks', (deckCount, banker, player, tie) => {
  expect(countOutcomeSequences(deckCount)).toEqual({ banker, player, tie });
});

it.each([
  [1, ['1.0117', '1.2864', '15.7461']],
  [6, ['1.0558', '1.2374', '14.4382']],
  [8, ['1.0579', '1.2351', '14.3596']],
])('gives the Banker, Player and Tie edges of %i decks', (deckCount, expected) => {
  const { banker, player, tie } = calculateEdges(calculateOdds(deckCount), 5);

  expect([banker, player, tie].map((edge) => (edge * 100).toFixed(4))).toEqual(expected);
});

it('breaks even on Banker at 2.69% commission with eight decks', () => {
  expect(calculateBreakEvenCommission(calculateOdds(8))).toBeCloseTo(2.69, 2);
});
