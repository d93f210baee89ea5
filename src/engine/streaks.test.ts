import { buildRules } from '../../test/builders/engineBuilders';
import { encodeOutcomes } from '../utils/parseOutcomes';
import { dealRunShoe } from './dealOutcomes';
import { calculateOdds } from './odds';
import { calculateLosingStreakProbability, playStreak } from './streaks';

it('follows a losing streak until the bankroll is gone', () => {
  expect(playStreak(buildRules({ stakingRule: 'martingale' }), { lossCount: 20 })).toMatchObject({
    stakes: [10, 20, 40, 80, 160, 320, 370],
    stop: 'bankrupt',
  });
});

it('finds two losses in a row in three of eight sequences of three coin tosses', () => {
  expect(calculateLosingStreakProbability({ player: 0.5, banker: 0.5, tie: 0 }, 2, 3)).toBe(3 / 8);
});

it('predicts how many dealt shoes have seven Player losses in a row', () => {
  const shoes = Array.from({ length: 10_000 }, (_, index) => encodeOutcomes(dealRunShoe(8, 'abc', index)));
  const observedShare = shoes.filter((letters) => /(BT*){7}/.test(letters)).length / shoes.length;

  expect(Math.abs(calculateLosingStreakProbability(calculateOdds(8), 7, 84) - observedShare)).toBeLessThan(
    0.015,
  );
});
