import type { TFunction } from 'i18next';

import { buildBigRoad, buildDerivedRoad, type RoadName, STREAK_OFFSETS } from '../../../engine/roads';
import type { Outcome } from '../../../engine/types';

export type ExplainedRoad = Exclude<RoadName, 'bead'>;

/** Explains what the last of `outcomes` did to `road`. */
export function describeRoadStep(t: TFunction, road: ExplainedRoad, outcomes: Outcome[]): string {
  const cells = buildBigRoad(outcomes);
  const cell = cells[cells.length - 1];
  const previousCell = cells.at(-2);
  const isTie = outcomes.at(-1) === 'tie';
  const isNewStreak = cell.outcome !== previousCell?.outcome;

  if (road === 'big') {
    if (isTie) return t('lessons.roadSteps.tie');
    if (isNewStreak) return t('lessons.roadSteps.newColumn');
    return t(cell.column === previousCell?.column ? 'lessons.roadSteps.down' : 'lessons.roadSteps.right');
  }

  if (isTie) return t('lessons.roadSteps.ignoredTie');
  const mark = buildDerivedRoad(outcomes, STREAK_OFFSETS[road]).at(-1);
  if (!mark) return t('lessons.roadSteps.tooEarly');
  return t(`lessons.roadSteps.${isNewStreak ? 'newStreak' : 'longerStreak'}.${mark.color}`, {
    offset: STREAK_OFFSETS[road],
  });
}
