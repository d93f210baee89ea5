import * as fc from 'fast-check';

import { decodeOutcomes, encodeOutcomes } from '../utils/parseOutcomes';
import { buildBeadRoad, buildBigRoad, buildDerivedRoad } from './roads';

function formatBigRoad(letters: string) {
  return buildBigRoad(decodeOutcomes(letters)).map(
    ({ outcome, column, row, tieCount }) =>
      `${encodeOutcomes([outcome])}(${column},${row})${tieCount > 0 ? `+${tieCount}` : ''}`,
  );
}

it('fills the bead road column by column, ties included', () => {
  expect(buildBeadRoad(decodeOutcomes('PBTPBTB')).slice(-2)).toEqual([
    { column: 0, row: 5, outcome: 'tie' },
    { column: 1, row: 0, outcome: 'banker' },
  ]);
});

describe('the big road', () => {
  it.each([
    ['starts a column on a side change after ties', 'BPTTB', 'B(0,0) P(1,0)+2 B(2,0)'],
    ['gives leading ties to the first cell', 'TTP', 'P(0,0)+2'],
    ['shows leading ties before any winner', 'TT', 'T(0,0)+2'],
    ["starts a streak beside the previous streak's start", 'PPPPPPPPB', 'P(1,5) P(2,5) B(1,0)'],
    ['turns a tail above another tail', 'BBBBBBBBPPPPPPP', 'P(1,4) P(2,4) P(3,4)'],
    ['lets a tail descend when it can', 'BBBBBBBPPPPPPP', 'P(1,4) P(2,4) P(2,5)'],
  ])('%s', (_, letters, expected) => {
    expect(formatBigRoad(letters).slice(-3).join(' ')).toBe(expected);
  });

  it('never puts two marks in one cell', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 25 })), (streakLengths) => {
        const letters = streakLengths.map((length, index) => 'PB'[index % 2].repeat(length)).join('');

        const positions = buildBigRoad(decodeOutcomes(letters)).map(({ column, row }) => `${column},${row}`);

        expect(new Set(positions).size).toBe(letters.length);
      }),
    );
  });
});

it.each([
  ['B', ['', '', '']],
  ['PBB', ['b', '', '']],
  ['BPPPP', ['brr', '', '']],
  ['PPBBBBB', ['rbrr', '', '']],
  ['BBBPTBBPPPPB', ['bbbrbrb', 'rbbrrb', 'rrbb']],
])('derives the big eye, small and cockroach roads of %s', (letters, expected) => {
  const roads = [1, 2, 3].map((streakOffset) => buildDerivedRoad(decodeOutcomes(letters), streakOffset));

  expect(roads.map((road) => road.map(({ color }) => color[0]).join(''))).toEqual(expected);
});

it('lays out a derived road like the big road', () => {
  expect(buildDerivedRoad(decodeOutcomes('BPPPP'), 1)).toEqual([
    { column: 0, row: 0, color: 'blue' },
    { column: 1, row: 0, color: 'red' },
    { column: 1, row: 1, color: 'red' },
  ]);
});
