import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { RoadName } from '../../engine/roads';
import { useEntranceProgress } from '../common/useEntranceProgress';
import { CELL_UNITS } from './markOutlines';
import { MarkShapes } from './MarkShapes';
import type { Mark } from './roadMarks';

interface NewestMarkProps {
  road: RoadName;
  mark: Mark;
  /** The mark scales in again whenever this changes. */
  markCount: number;
  cellSize: number;
}

/** A mark in a view of its own above the grid, so that its animation does not redraw the road. */
export function NewestMark({ road, mark, markCount, cellSize }: NewestMarkProps) {
  const progress = useEntranceProgress(markCount);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: mark.column * cellSize, top: mark.row * cellSize },
        animatedStyle,
      ]}
    >
      <Svg width={cellSize} height={cellSize} viewBox={`0 0 ${CELL_UNITS} ${CELL_UNITS}`}>
        <MarkShapes road={road} marks={[{ ...mark, column: 0, row: 0 }]} />
      </Svg>
    </Animated.View>
  );
}
