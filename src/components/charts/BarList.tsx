import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';

interface Bar {
  label: string;
  value: number;
  valueLabel: string;
  color: ColorName;
  /** Drawn as a tick across the bar. */
  referenceValue?: number;
}

const ROW_HEIGHT = 26;

/** Horizontal bars on one scale. */
export function BarList({ bars }: { bars: Bar[] }) {
  const { colors } = useTheme();
  const maximum = Math.max(...bars.flatMap(({ value, referenceValue = 0 }) => [value, referenceValue]));
  const summary = bars.map(({ label, valueLabel }) => `${label}: ${valueLabel}`).join(', ');

  function formatLength(value: number) {
    return `${maximum === 0 ? 0 : (value / maximum) * 100}%` as const;
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.list}>
      <View>
        {bars.map(({ label }) => (
          <AppText key={label} variant="caption" color="secondaryText" isFixed style={styles.text}>
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.tracks}>
        {bars.map(({ label, value, color, referenceValue }) => (
          <View key={label} style={styles.track}>
            <View style={[styles.bar, { width: formatLength(value), backgroundColor: colors[color] }]} />
            {referenceValue !== undefined && (
              <View
                style={[styles.tick, { left: formatLength(referenceValue), backgroundColor: colors.text }]}
              />
            )}
          </View>
        ))}
      </View>
      <View>
        {bars.map(({ label, valueLabel }) => (
          <AppText key={label} variant="smallBold" align="right" isFixed style={styles.text}>
            {valueLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', gap: SPACING.medium },
  text: { lineHeight: ROW_HEIGHT },
  tracks: { flex: 1 },
  track: { flex: 1, justifyContent: 'center' },
  bar: { height: 16, borderRadius: 5 },
  tick: { position: 'absolute', width: 2, height: 22, marginLeft: -1, borderRadius: 1 },
});
