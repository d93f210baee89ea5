import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import type { Outcome } from '../../engine/types';
import { buildMarks } from './roadMarks';
import { RoadScrollView } from './RoadScrollView';

const SPOKEN_MARK_COUNT = 6;

interface RoadProps {
  road: RoadName;
  outcomes: readonly Outcome[];
  /** Nothing is drawn until the parent has been measured and this is positive. */
  width: number;
  /** Cells shrink from this size until a whole number of columns fills `width`. */
  maxCellSize: number;
  /** Whether a new mark scales in. */
  isAnimated?: boolean;
}

/** One road with a spoken summary. */
export function Road({ road, outcomes, width, maxCellSize, isAnimated = true }: RoadProps) {
  const { t } = useTranslation();
  const roadName = t(`roads.names.${road}`);
  const markNames = useMemo(() => t('roads.marks', { returnObjects: true }), [t]);

  const marks = buildMarks(road, outcomes);
  // One point of tolerance keeps a rounded layout width from adding a column.
  const visibleColumnCount = Math.max(Math.ceil((width - 1) / maxCellSize), 1);
  const cellSize = width > 0 ? width / visibleColumnCount : maxCellSize;

  const latestMarks = marks.slice(-SPOKEN_MARK_COUNT).map(({ value }) => markNames[value]);
  const summary =
    marks.length === 0
      ? t('roads.emptySummary', { road: roadName })
      : t('roads.summary', { road: roadName, count: marks.length, latest: latestMarks.join(', ') });

  return (
    <View accessible role="group" aria-label={summary} style={{ height: ROAD_ROW_COUNT * cellSize }}>
      {width > 0 && (
        <RoadScrollView
          road={road}
          marks={marks}
          visibleColumnCount={visibleColumnCount}
          cellSize={cellSize}
          isAnimated={isAnimated}
        />
      )}
    </View>
  );
}
