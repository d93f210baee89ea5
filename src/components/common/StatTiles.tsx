import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { Figure } from './FigureList';

/** A row of figures. Tiles keep their text on one line and wrap to the next row when it is long. */
export function StatTiles({ figures }: { figures: (Figure & { note?: string })[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, note }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={[`${label}:`, value, note].join(' ').trim()}
          style={styles.tile}
        >
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <View style={styles.valueRow}>
            <AppText variant="bodyBold">{value}</AppText>
            {note !== undefined && (
              <AppText variant="caption" color="secondaryText">
                {note}
              </AppText>
            )}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  tile: { flexGrow: 1, minWidth: '28%', gap: 0, padding: SPACING.medium },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.tiny },
});
