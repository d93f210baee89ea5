import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { RoadName } from '../../engine/roads';
import { useEntranceProgress } from '../common/useEntranceProgress';
import { CELL_UNITS, MarkShapes } from './MarkShapes';
import { RoadGrid } from './RoadGrid';
import type { Mark } from './roadMarks';

interface RoadScrollViewProps {
  road: RoadName;
  marks: Mark[];
  visibleColumnCount: number;
  cellSize: number;
}

/** Returns the number of columns that show `mark` and one empty column after it. */
function countColumnsThrough({ column }: Mark): number {
  return column + 2;
}

/** Follows the newest mark, which scales in, and scrolls back to the first column. */
export function RoadScrollView({ road, marks, visibleColumnCount, cellSize }: RoadScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const progress = useEntranceProgress(marks.length);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  const newestMark = marks.at(-1);
  const columnCount = Math.max(visibleColumnCount, ...marks.map(countColumnsThrough));

  // An older dragon tail can reach past the newest mark, so the target is that mark and not the content's
  // end.
  const scrollOffset = newestMark
    ? Math.max(countColumnsThrough(newestMark) - visibleColumnCount, 0) * cellSize
    : 0;
  const scrollToNewest = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);
  useEffect(scrollToNewest, [scrollToNewest, marks.length]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToNewest}
    >
      <RoadGrid road={road} marks={marks.slice(0, -1)} columnCount={columnCount} cellSize={cellSize} />
      {newestMark && (
        <Animated.View
          style={[
            { position: 'absolute', left: newestMark.column * cellSize, top: newestMark.row * cellSize },
            animatedStyle,
          ]}
        >
          <Svg width={cellSize} height={cellSize} viewBox={`0 0 ${CELL_UNITS} ${CELL_UNITS}`}>
            <MarkShapes road={road} marks={[{ ...newestMark, column: 0, row: 0 }]} />
          </Svg>
        </Animated.View>
      )}
    </ScrollView>
  );
}
