import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import type { Outcome } from '../../engine/types';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { buildMarks } from './roadMarks';
import { RoadScrollView } from './RoadScrollView';

const SPOKEN_MARK_COUNT = 6;

interface RoadProps {
  road: RoadName;
  outcomes: readonly Outcome[];
  /** Cells shrink from this size until a whole number of columns fills the width. */
  maxCellSize: number;
}

/** One road at the width of its parent, with a spoken summary. */
export function Road({ road, outcomes, maxCellSize }: RoadProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredSize();
  const markNames = t('roads.marks', { returnObjects: true });

  const marks = buildMarks(road, outcomes);
  // One point of tolerance keeps a rounded layout width from adding a column.
  const visibleColumnCount = Math.max(Math.ceil((width - 1) / maxCellSize), 1);
  const cellSize = width === 0 ? maxCellSize : width / visibleColumnCount;

  const roadName = t(`roads.names.${road}`);
  const latestMarks = marks.slice(-SPOKEN_MARK_COUNT).map(({ value }) => markNames[value]);
  const summary =
    marks.length === 0
      ? t('roads.emptySummary', { road: roadName })
      : t('roads.summary', { road: roadName, count: marks.length, latest: latestMarks.join(', ') });

  return (
    <View
      accessible
      role="group"
      aria-label={summary}
      onLayout={onLayout}
      style={{ height: ROAD_ROW_COUNT * cellSize }}
    >
      {width > 0 && (
        <RoadScrollView
          road={road}
          marks={marks}
          visibleColumnCount={visibleColumnCount}
          cellSize={cellSize}
        />
      )}
    </View>
  );
}
