import { removeStep } from './tableEdits';

const STEPS = [
  { multiplier: 1, nextIndexOnWin: 1, nextIndexOnLoss: 2 },
  { multiplier: 2, nextIndexOnWin: 0, nextIndexOnLoss: 0 },
  { multiplier: 3, nextIndexOnWin: 0, nextIndexOnLoss: 0 },
];

it('sends a link to the removed step to the first step', () => {
  expect(removeStep(STEPS, 1)[0].nextIndexOnWin).toBe(0);
});

it('keeps a link to a later step on that step', () => {
  const steps = removeStep(STEPS, 1);

  expect(steps[steps[0].nextIndexOnLoss].multiplier).toBe(3);
});
