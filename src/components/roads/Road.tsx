import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import type { Outcome } from '../../engine/types';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { RoadGrid } from './RoadGrid';
import { CELL_UNITS, RoadMark } from './RoadMark';
import { buildMarks } from './roadMarks';

const SPOKEN_MARK_COUNT = 6;
const SCALE_IN = ZoomIn.duration(180);

interface RoadProps {
  road: RoadName;
  outcomes: readonly Outcome[];
  /** Cells shrink from this size until a whole number of columns fills the width. */
  maxCellSize: number;
}

/** One road, which follows its newest column and scrolls back to the first. */
export function Road({ road, outcomes, maxCellSize }: RoadProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, onLayout } = useMeasuredSize();

  const marks = buildMarks(road, outcomes);
  const newestMark = marks.at(-1);
  const visibleColumnCount = Math.max(Math.ceil((width - 1) / maxCellSize), 1);
  const cellSize = width === 0 ? maxCellSize : width / visibleColumnCount;
  const columnCount = Math.max(visibleColumnCount, ...marks.map(({ column }) => column + 2));

  // An older dragon tail can reach past the newest mark, so the target is that mark and not the content's end.
  const scrollOffset = Math.max((newestMark?.column ?? 0) + 2 - visibleColumnCount, 0) * cellSize;
  const scrollToNewest = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);
  useEffect(scrollToNewest, [scrollToNewest, outcomes.length]);

  const roadName = t(`roads.names.${road}`);
  const latestMarks = marks.slice(-SPOKEN_MARK_COUNT).map(({ value }) => t(`roads.marks.${value}`));
  const summary = newestMark
    ? t('roads.summary', { road: roadName, count: marks.length, latest: latestMarks.join(', ') })
    : t('roads.emptySummary', { road: roadName });

  return (
    <View onLayout={onLayout} style={{ height: ROAD_ROW_COUNT * cellSize }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToNewest}
      >
        <View accessible role="img" aria-label={summary}>
          <RoadGrid road={road} marks={marks.slice(0, -1)} columnCount={columnCount} cellSize={cellSize} />
          {newestMark && (
            <Animated.View
              key={outcomes.length}
              entering={SCALE_IN}
              style={{
                position: 'absolute',
                left: newestMark.column * cellSize,
                top: newestMark.row * cellSize,
              }}
            >
              <Svg width={cellSize} height={cellSize} viewBox={`0 0 ${CELL_UNITS} ${CELL_UNITS}`}>
                <RoadMark road={road} {...newestMark} column={0} row={0} />
              </Svg>
            </Animated.View>
          )}
        </View>
      </ScrollView>
    </View>
  );
}
