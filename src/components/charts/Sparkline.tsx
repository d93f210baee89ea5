import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

const SIZE = 48;
const INSET = SPACING.small;

export function Sparkline({ values }: { values: number[] }) {
  const { colors } = useTheme();
  const xScale = scaleLinear([0, values.length - 1], [INSET, SIZE - INSET]);
  const yScale = scaleLinear([Math.min(...values), Math.max(...values)], [SIZE - INSET, INSET]);
  const path = line<number>((_, index) => xScale(index), yScale)(values) ?? '';
  return (
    <View aria-hidden style={{ borderRadius: RADII.large, backgroundColor: colors.primaryTint }}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={path} fill="none" stroke={colors.primaryText} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
