import Svg, { Path } from 'react-native-svg';

import { ROAD_ROW_COUNT, type RoadName } from '../../engine/roads';
import { useTheme } from '../../styles/useTheme';
import { CELL_UNITS, RoadMark } from './RoadMark';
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
  const gridPath = [
    ...Array.from({ length: columnCount + 1 }, (_, column) => `M${column * CELL_UNITS} 0V${height}`),
    ...Array.from({ length: ROAD_ROW_COUNT + 1 }, (_, row) => `M0 ${row * CELL_UNITS}H${width}`),
  ].join('');

  return (
    <Svg width={columnCount * cellSize} height={ROAD_ROW_COUNT * cellSize} viewBox={`0 0 ${width} ${height}`}>
      <Path d={gridPath} stroke={colors.border} strokeWidth={CELL_UNITS / cellSize} />
      {marks.map((mark, index) => (
        <RoadMark key={index} road={road} {...mark} />
      ))}
    </Svg>
  );
}
