import { Text } from 'react-native-svg';

import type { ColorName } from '../../styles/theme';
import { type FontWeight, getFontStyle } from '../../styles/typography';
import { useTheme } from '../../styles/useTheme';

/** The distance from the middle of a digit to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

interface SvgLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  children: string;
  anchor?: 'start' | 'middle' | 'end';
  size?: number;
  weight?: FontWeight;
  color?: ColorName;
}

export function SvgLabel({
  x,
  y,
  children,
  anchor = 'middle',
  size = 11,
  weight = 500,
  color = 'secondaryText',
}: SvgLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + size * BASELINE_OFFSET}
      textAnchor={anchor}
      fontSize={size}
      fill={colors[color]}
      {...getFontStyle(weight, children)}
    >
      {children}
    </Text>
  );
}
