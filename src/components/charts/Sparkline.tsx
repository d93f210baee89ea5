import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII, SERIES_COLORS, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

const SIZE = 56;
const INSET = SPACING.small;

function buildPath(values: number[]): string {
  const xScale = scaleLinear([0, values.length - 1], [INSET, SIZE - INSET]);
  const yScale = scaleLinear([Math.min(...values), Math.max(...values)], [SIZE - INSET, INSET]);
  return line<number>((_, index) => xScale(index), yScale)(values) ?? '';
}

/** The shape of one or more series, each on its own scale. */
export function Sparkline({ lines }: { lines: number[][] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ borderRadius: RADII.large, backgroundColor: colors.primaryTint }}>
      <Svg width={SIZE} height={SIZE}>
        {lines.map((values, index) => (
          <Path
            key={index}
            d={buildPath(values)}
            fill="none"
            stroke={colors[SERIES_COLORS[index]]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
