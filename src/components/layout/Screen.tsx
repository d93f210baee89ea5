import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';

const FooterContext = createContext({ height: 0, setHeight: (_height: number) => {} });

/** Returns the height of the current screen's footer above the keyboard, or 0 when it has none. */
export function useFooterHeight(): number {
  return useContext(FooterContext).height;
}

/** The frame of every screen. Its children are a header, the content and an optional `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const footer = useMemo(() => ({ height, setHeight }), [height]);
  return (
    <View style={styles.screen}>
      <FooterContext value={footer}>{children}</FooterContext>
    </View>
  );
}

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setHeight } = useContext(FooterContext);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.footerContent}>
        {children}
      </View>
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
