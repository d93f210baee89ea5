import type { Outcome } from './types';

export const ROAD_ROW_COUNT = 6;

export const DERIVED_ROAD_NAMES = ['bigEye', 'small', 'cockroach'] as const;
export const ROAD_NAMES = ['bead', 'big', ...DERIVED_ROAD_NAMES] as const;
export type RoadName = (typeof ROAD_NAMES)[number];

export const STREAK_OFFSETS = { bigEye: 1, small: 2, cockroach: 3 };

export interface RoadPosition {
  column: number;
  row: number;
}

interface BeadCell extends RoadPosition {
  outcome: Outcome;
}

/** `outcome` is 'tie' only while the shoe has nothing but ties. */
interface BigRoadCell extends BeadCell {
  tieCount: number;
}

export type MarkColor = 'red' | 'blue';

interface DerivedRoadCell extends RoadPosition {
  color: MarkColor;
}

/**
 * Returns the position of each mark. Equal neighbouring marks form a streak, which turns right when blocked.
 */
function layOutMarks(marks: readonly string[]): RoadPosition[] {
  const takenCells = new Set<number>();
  function isFree(column: number, row: number): boolean {
    return row < ROAD_ROW_COUNT && !takenCells.has(column * ROAD_ROW_COUNT + row);
  }

  let startColumn = 0;
  let position = { column: 0, row: 0 };
  return marks.map((mark, index) => {
    const { column, row } = position;
    if (mark !== marks[index - 1]) {
      while (!isFree(startColumn, 0)) startColumn++;
      position = { column: startColumn, row: 0 };
    } else {
      position = isFree(column, row + 1) ? { column, row: row + 1 } : { column: column + 1, row };
    }
    takenCells.add(position.column * ROAD_ROW_COUNT + position.row);
    return position;
  });
}

export function buildBeadRoad(outcomes: readonly Outcome[]): BeadCell[] {
  return outcomes.map((outcome, index) => ({
    column: Math.floor(index / ROAD_ROW_COUNT),
    row: index % ROAD_ROW_COUNT,
    outcome,
  }));
}

export function buildBigRoad(outcomes: readonly Outcome[]): BigRoadCell[] {
  const marks: { outcome: Outcome; tieCount: number }[] = [];
  for (const outcome of outcomes) {
    if (marks.length === 0) marks.push({ outcome: 'tie', tieCount: 0 });
    const latestMark = marks[marks.length - 1];
    if (outcome === 'tie') latestMark.tieCount++;
    else if (latestMark.outcome === 'tie') latestMark.outcome = outcome;
    else marks.push({ outcome, tieCount: 0 });
  }
  const positions = layOutMarks(marks.map(({ outcome }) => outcome));
  return marks.map((mark, index) => Object.assign(mark, positions[index]));
}

/** Returns the mark for the hand that gave the last of `streakLengths` its length, or null for no mark. */
function getMarkColor(streakLengths: readonly number[], streakOffset: number): MarkColor | null {
  const streakIndex = streakLengths.length - 1;
  const streakLength = streakLengths[streakIndex];
  if (streakLength > 1) {
    if (streakIndex < streakOffset) return null;
    return streakLengths[streakIndex - streakOffset] === streakLength - 1 ? 'blue' : 'red';
  }
  if (streakIndex - 1 < streakOffset) return null;
  return streakLengths[streakIndex - 1] === streakLengths[streakIndex - 1 - streakOffset] ? 'red' : 'blue';
}

export function buildDerivedRoad(outcomes: readonly Outcome[], streakOffset: number): DerivedRoadCell[] {
  const winners = outcomes.filter((outcome) => outcome !== 'tie');
  const streakLengths: number[] = [];
  const colors: MarkColor[] = [];
  winners.forEach((winner, index) => {
    if (winner === winners[index - 1]) streakLengths[streakLengths.length - 1]++;
    else streakLengths.push(1);
    const color = getMarkColor(streakLengths, streakOffset);
    if (color !== null) colors.push(color);
  });
  const positions = layOutMarks(colors);
  return colors.map((color, index) => ({ ...positions[index], color }));
}
