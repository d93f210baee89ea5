import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type ColorName, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';

const SWATCHES = {
  line: { x1: 0, x2: 16, strokeWidth: 2 },
  dashed: { x1: 0, x2: 16, strokeWidth: 2, strokeDasharray: '6 4' },
  bar: { x1: 0, x2: 16, strokeWidth: 10 },
  tick: { x1: 7, x2: 9, strokeWidth: 12 },
  dot: { x1: 8, x2: 8.1, strokeWidth: 8, strokeLinecap: 'round' },
} as const;

interface LegendProps {
  entries: { label: string; color: ColorName; swatch: keyof typeof SWATCHES }[];
  /** The title of the horizontal axis above the legend. */
  axisTitle?: string;
}

export function Legend({ entries, axisTitle }: LegendProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, color, swatch }) => (
        <View key={label} style={styles.entry}>
          <Svg width={16} height={12}>
            <Line y1={6} y2={6} stroke={colors[color]} {...SWATCHES[swatch]} />
          </Svg>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
      {axisTitle !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.axisTitle}>
          {axisTitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  axisTitle: { marginLeft: 'auto' },
});
