import { createHash } from 'node:crypto';

import { deriveShoeSeed, RANKS, shuffleShoe } from './shuffle';

function shuffleRun(deckCount: number, runSeed: string, shoeCount: number) {
  return Array.from({ length: shoeCount }, (_, index) =>
    shuffleShoe(deckCount, deriveShoeSeed(runSeed, index)),
  );
}

/** Returns how many standard deviations the chi-squared statistic of rank by position is from its mean. */
function calculateUniformityScore(shoes: number[][]) {
  const counts = shoes[0].map(() => RANKS.map(() => 0));
  for (const shoe of shoes) shoe.forEach((rank, position) => counts[position][rank - 1]++);
  const expectedCount = shoes.length / RANKS.length;
  const chiSquared = counts
    .flat()
    .reduce((sum, count) => sum + (count - expectedCount) ** 2 / expectedCount, 0);
  const degreesOfFreedom = counts.length * (RANKS.length - 1);
  return Math.abs(chiSquared - degreesOfFreedom) / Math.sqrt(2 * degreesOfFreedom);
}

describe('shuffle version 1, which stored reports replay from', () => {
  it('has a fixed order for one deck', () => {
    expect(shuffleShoe(1, 'abc').join(' ')).toBe(
      '13 4 3 4 10 5 3 12 4 7 10 13 2 5 2 1 6 10 10 11 7 5 1 3 5 8 2 12 12 9 11 6 8 13 13 11 1 7 3 8 4 6 2 6 12 9 7 9 11 9 8 1',
    );
  });

  it('has a fixed order for the shoes of a run', () => {
    const digest = createHash('sha256')
      .update(shuffleRun(8, 'abc', 100).join())
      .digest('hex');

    expect(digest).toBe('178a1ecf64f1358697f992e827ea3ab7cb1dc0d244a313f12bac2264f96a1c3a');
  });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])('holds four of each rank for each of %i decks', (deckCount) => {
  const sortedCards = shuffleShoe(deckCount, 'abc').sort((first, second) => first - second);

  expect(sortedCards).toEqual(RANKS.flatMap((rank) => new Array<number>(4 * deckCount).fill(rank)));
});

it.each([1, 8])('puts every rank in every position equally often with %i decks', (deckCount) => {
  expect(calculateUniformityScore(shuffleRun(deckCount, 'uniformity', 26_000))).toBeLessThan(4);
});

it('repeats no shoe in a 10,000-shoe run', () => {
  expect(new Set(shuffleRun(1, 'abc', 10_000).map(String)).size).toBe(10_000);
});

it.each([0, 9, 1.5])('rejects deckCount %d', (deckCount) => {
  expect(() => shuffleShoe(deckCount, 'abc')).toThrow(RangeError);
});
