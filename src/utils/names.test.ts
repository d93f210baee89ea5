import * as fc from 'fast-check';

import { createFileBaseName, createUniqueName, isNameTaken } from './names';

it('compares names after NFKC and lower-casing', () => {
  expect(isNameTaken(' ＦＬＡＴ ', ['flat'])).toBe(true);
});

it.each([
  ['Flat', [], 'Flat'],
  ['Flat', ['flat'], 'Flat (2)'],
  ['Flat (2)', ['Flat', 'Flat (2)'], 'Flat (3)'],
  ['🂡'.repeat(40), ['🂡'.repeat(40)], `${'🂡'.repeat(36)} (2)`],
])('makes %s unique among %j', (name, takenNames, expected) => {
  expect(createUniqueName(name, takenNames)).toBe(expected);
});

it.each([
  ['../a/b: "c"?', 'third-card-a-b-c'],
  ['楼梯缆 2', 'third-card-楼梯缆-2'],
  ['???', 'third-card'],
])('names the file of %s as %s', (name, expected) => {
  expect(createFileBaseName(name)).toBe(expected);
});

it('puts only letters, digits and hyphens in a file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (name) => {
      expect(createFileBaseName(name)).toMatch(/^[\p{L}\p{N}-]{10,51}$/u);
    }),
  );
});
