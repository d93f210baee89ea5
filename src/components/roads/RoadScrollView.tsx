import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import type { RoadName } from '../../engine/roads';
import { NewestMark } from './NewestMark';
import { RoadGrid } from './RoadGrid';
import type { Mark } from './roadMarks';

interface RoadScrollViewProps {
  road: RoadName;
  marks: Mark[];
  visibleColumnCount: number;
  cellSize: number;
  isAnimated: boolean;
}

/** Returns the number of columns that show `mark` and one empty column after it. */
function countColumnsThrough({ column }: Mark): number {
  return column + 2;
}

/** Follows the newest mark, and scrolls back to the first column. */
export function RoadScrollView({
  road,
  marks,
  visibleColumnCount,
  cellSize,
  isAnimated,
}: RoadScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const newestMark = marks.at(-1);
  const columnCount = Math.max(visibleColumnCount, ...marks.map(countColumnsThrough));
  const isScrollable = columnCount > visibleColumnCount;

  // An older dragon tail can reach past the newest mark, so the target is that mark and not the content's
  // end.
  const scrollOffset = newestMark
    ? Math.max(countColumnsThrough(newestMark) - visibleColumnCount, 0) * cellSize
    : 0;
  const scrollToNewest = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);
  useEffect(() => {
    if (!isScrollable) return undefined;
    // `scrollTo` needs the new content size. Calling it in the next frame avoids a synchronous layout.
    const frameId = requestAnimationFrame(scrollToNewest);
    return () => cancelAnimationFrame(frameId);
  }, [isScrollable, scrollToNewest, marks.length]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToNewest}
    >
      <RoadGrid
        road={road}
        marks={isAnimated ? marks.slice(0, -1) : marks}
        columnCount={columnCount}
        cellSize={cellSize}
      />
      {isAnimated && newestMark && (
        <NewestMark road={road} mark={newestMark} markCount={marks.length} cellSize={cellSize} />
      )}
    </ScrollView>
  );
}
