import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

const DOTS_PER_SIDE = 10;

/** One hundred dots, coloured by group in reading order. The counts of `groups` sum to 100. */
export function DotGrid({ groups, size }: { groups: { count: number; color: ColorName }[]; size: number }) {
  const { colors } = useTheme();
  const dotColors = groups.flatMap(({ count, color }) => new Array<string>(count).fill(colors[color]));
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`-0.5 -0.5 ${DOTS_PER_SIDE} ${DOTS_PER_SIDE}`}>
        {dotColors.map((color, index) => (
          <Circle
            key={index}
            cx={index % DOTS_PER_SIDE}
            cy={Math.floor(index / DOTS_PER_SIDE)}
            r={0.39}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}
