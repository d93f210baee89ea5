import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  height = 10,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
