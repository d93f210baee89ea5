import * as fc from 'fast-check';

import { dealRunShoe } from './dealOutcomes';
import { dealHands, dealShoe } from './hands';
import { deriveShoeSeed } from './shuffle';

const deckCounts = fc.integer({ min: 1, max: 8 });

// Each side is [total, card count].
it.each([
  ['alternates cards between the sides', [2, 6, 3, 13, 4], [9, 3], [6, 2], 'player'],
  ['stands Banker 4 against a face card', [1, 3, 4, 1, 12], [5, 3], [4, 2], 'player'],
  ['draws Banker 3 against a face card', [1, 3, 4, 13, 12, 4], [5, 3], [7, 3], 'banker'],
  ['ignores a Player total of 6 for Banker 6', [1, 6, 3, 11, 2], [6, 3], [6, 2], 'tie'],
  ['draws Banker 6 against a 7', [1, 6, 3, 11, 7, 2], [1, 3], [8, 3], 'banker'],
  ['stands Banker 3 against an 8', [1, 12, 3, 3, 8], [2, 3], [3, 2], 'banker'],
  ['draws Banker 5 when Player stands', [7, 2, 13, 3, 3], [7, 2], [8, 3], 'banker'],
  ["stops Player's draw on a Banker natural", [10, 4, 11, 4], [0, 2], [8, 2], 'banker'],
])('%s', (_, cards, player, banker, outcome) => {
  const summaries = dealHands(cards).map((hand) => ({
    player: [hand.playerTotal, hand.playerCards.length],
    banker: [hand.bankerTotal, hand.bankerCards.length],
    outcome: hand.outcome,
  }));

  expect(summaries).toEqual([{ player, banker, outcome }]);
});

it('leaves out an incomplete last hand', () => {
  expect(dealHands([10, 4, 11, 4, 2, 6, 3, 13])).toHaveLength(1);
});

it('deals a shoe until fewer than six cards remain', () => {
  fc.assert(
    fc.property(deckCounts, fc.string(), (deckCount, seed) => {
      expect(52 * deckCount - dealShoe(deckCount, seed).length).toBeLessThan(6);
    }),
  );
});

it('gives the same outcomes from the look-up tables as from the rules', () => {
  fc.assert(
    fc.property(deckCounts, fc.string(), fc.nat(9999), (deckCount, runSeed, shoeIndex) => {
      const hands = dealHands(dealShoe(deckCount, deriveShoeSeed(runSeed, shoeIndex)));

      expect(dealRunShoe(deckCount, runSeed, shoeIndex)).toEqual(hands.map(({ outcome }) => outcome));
    }),
    { numRuns: 1000 },
  );
});
