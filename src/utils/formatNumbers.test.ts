import { formatPercent, formatSignedMoney } from './formatNumbers';

it.each([
  [950_000, '+95'],
  [95_000, '+9.50'],
  [10_050, '+1.01'],
  [-10_050, '−1.01'],
  [-1, '0'],
  [-100_000_000_000, '−10,000,000'],
])('formats the amount %i as %s', (amount, expected) => {
  expect(formatSignedMoney(amount)).toBe(expected);
});

it.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.466, '47%'],
  [0.999, '>99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});
