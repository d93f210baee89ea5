import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';

/** The frame of every screen. Its children are a header, the content and an optional `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** Holds a screen's main action above the home indicator. `onLayout` excludes that indicator's inset. */
export function ScreenFooter({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View onLayout={onLayout} style={styles.footerContent}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: {
    ...CONTENT_WIDTH,
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
  },
}));
