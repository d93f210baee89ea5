import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
}

export function Card({ title, subtitle, accessory, children, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <View>
          <View style={styles.titleRow}>
            <AppText variant="bodyBold" role="heading" style={styles.title}>
              {title}
            </AppText>
            {accessory}
          </View>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.medium,
    padding: SPACING.large,
    borderRadius: RADII.large,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  title: { flexShrink: 1 },
}));
