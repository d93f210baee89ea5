import { calculateTotal, getNextAction, isNatural, shouldBankerDraw, shouldPlayerDraw } from './drawingRules';
import { CARD_VALUES, NON_NATURAL_TOTALS } from './ruleCases';

function formatDecisions(decisions: boolean[]) {
  return decisions.map((draws) => (draws ? 'D' : 'S')).join('');
}

it('keeps the last digit of the sum', () => {
  expect(calculateTotal([7, 8])).toBe(5);
});

it('counts tens and face cards as zero', () => {
  expect(calculateTotal([10, 11, 12, 13])).toBe(0);
});

it('draws for Player on 0 to 5', () => {
  expect(formatDecisions(NON_NATURAL_TOTALS.map(shouldPlayerDraw))).toBe('DDDDDDSS');
});

it('draws for Banker on 0 to 5 after Player stands', () => {
  expect(formatDecisions(NON_NATURAL_TOTALS.map((total) => shouldBankerDraw(total, null)))).toBe('DDDDDDSS');
});

it.each([
  [0, 'DDDDDDDDDD'],
  [1, 'DDDDDDDDDD'],
  [2, 'DDDDDDDDDD'],
  [3, 'DDDDDDDDSD'],
  [4, 'SSDDDDDDSS'],
  [5, 'SSSSDDDDSS'],
  [6, 'SSSSSSDDSS'],
  [7, 'SSSSSSSSSS'],
])('decides Banker %i against third cards 0 to 9 as %s', (total, expected) => {
  expect(formatDecisions(CARD_VALUES.map((value) => shouldBankerDraw(total, value)))).toBe(expected);
});

it('does not call a three-card 9 a natural', () => {
  expect(isNatural([2, 3, 4])).toBe(false);
});

it('deals the fourth card after a Player natural', () => {
  expect(getNextAction({ playerCards: [4, 5], bankerCards: [1] })).toMatchObject({
    kind: 'deal',
    side: 'banker',
  });
});

it("keeps the reason for Banker's draw once the hand is finished", () => {
  expect(getNextAction({ playerCards: [7, 13], bankerCards: [2, 3, 3] })).toEqual({
    kind: 'finish',
    reason: 'banker_draws_after_stand',
  });
});
