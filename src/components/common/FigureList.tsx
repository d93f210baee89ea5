import { View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
}

/** Rows of a label and its value. A `false` entry is left out. */
export function FigureList({ figures }: { figures: (Figure | false)[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {figures
        .filter((figure) => figure !== false)
        .map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.row, index > 0 && styles.divided]}
          >
            <AppText variant="small" color="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="smallBold" align="right" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.medium },
  divided: { paddingTop: SPACING.small, borderTopWidth: 1, borderTopColor: colors.border },
  label: { maxWidth: '62%' },
  value: { flex: 1 },
}));
