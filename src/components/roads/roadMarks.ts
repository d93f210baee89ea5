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

/** Returns the marks of any road in one shape, oldest first. */
export function buildMarks(road: RoadName, outcomes: readonly Outcome[]): Mark[] {
  if (road === 'big')
    return buildBigRoad(outcomes).map(({ outcome, ...cell }) => ({ ...cell, value: outcome }));
  if (road === 'bead') {
    return buildBeadRoad(outcomes).map(({ outcome, ...cell }) => ({ ...cell, value: outcome, tieCount: 0 }));
  }
  const cells = buildDerivedRoad(outcomes, STREAK_OFFSETS[road]);
  return cells.map(({ color, ...cell }) => ({ ...cell, value: color, tieCount: 0 }));
}
