import {
  buildBeadRoad,
  buildBigRoad,
  buildDerivedRoad,
  type MarkColor,
  type RoadName,
  type RoadPosition,
  STREAK_OFFSETS,
} from '../../engine/roads';
import type { Outcome } from '../../engine/types';

export interface Mark extends RoadPosition {
  value: Outcome | MarkColor;
  tieCount: number;
}

function createMark({ column, row }: RoadPosition, value: Mark['value'], tieCount = 0): Mark {
  return { column, row, value, tieCount };
}

/** Returns the marks of any road in one shape, oldest first. */
export function buildMarks(road: RoadName, outcomes: readonly Outcome[]): Mark[] {
  if (road === 'big')
    return buildBigRoad(outcomes).map((cell) => createMark(cell, cell.outcome, cell.tieCount));
  if (road === 'bead') return buildBeadRoad(outcomes).map((cell) => createMark(cell, cell.outcome));
  return buildDerivedRoad(outcomes, STREAK_OFFSETS[road]).map((cell) => createMark(cell, cell.color));
}
