import { apportionCounts } from './apportion';

it('gives the unassigned share to the largest remainder', () => {
  expect(apportionCounts([333, 334, 333], 100)).toEqual([33, 34, 33]);
});
