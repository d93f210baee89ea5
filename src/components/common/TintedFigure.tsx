import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';

/** A small chart on a tinted panel. `caption` may hold `<b>` spans. */
export function TintedFigure({ caption, children }: { caption: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {children}
      <AppText variant="small" boldColor="text">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.small,
    padding: SPACING.medium,
    borderRadius: RADII.medium,
    backgroundColor: colors.primaryTint,
  },
}));
