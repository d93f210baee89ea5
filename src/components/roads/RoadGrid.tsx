import Svg, { Path, Rect } from 'react-native-svg';

import { ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import { useTheme } from '../../styles/useTheme';
import { CELL_UNITS } from './markOutlines';
import { MarkShapes } from './MarkShapes';
import type { Mark } from './roadMarks';

interface RoadGridProps {
  road: RoadName;
  marks: Mark[];
  columnCount: number;
  cellSize: number;
}

export function RoadGrid({ road, marks, columnCount, cellSize }: RoadGridProps) {
  const { colors } = useTheme();
  const width = columnCount * CELL_UNITS;
  const height = ROAD_ROW_COUNT * CELL_UNITS;
  const lineWidth = CELL_UNITS / cellSize;
  const gridPath = [
    ...Array.from({ length: columnCount }, (_, column) => `M${column * CELL_UNITS} 0V${height}`),
    ...Array.from({ length: ROAD_ROW_COUNT }, (_, row) => `M0 ${row * CELL_UNITS}H${width}`),
  ].join('');

  return (
    <Svg width={columnCount * cellSize} height={ROAD_ROW_COUNT * cellSize} viewBox={`0 0 ${width} ${height}`}>
      <Path d={gridPath} stroke={colors.border} strokeWidth={lineWidth} />
      <Rect width={width} height={height} fill="none" stroke={colors.border} strokeWidth={2 * lineWidth} />
      <MarkShapes road={road} marks={marks} />
    </Svg>
  );
}
