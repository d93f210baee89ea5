import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';

/** The frame of every screen. Its children are a header, the content and an optional `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.footerContent}>{children}</View>
    </KeyboardStickyView>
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
