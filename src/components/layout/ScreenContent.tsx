import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';
import { useFooterHeight } from './Screen';

/** The space kept below the focused field, for its hint or error. */
const FIELD_CLEARANCE = 56;

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScreenScroll({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.large) }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A screen's content as a virtualized list. */
export function ScreenList<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponentStyle={styles.section}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_WIDTH, flexGrow: 1, gap: SPACING.medium, padding: SPACING.large },
  section: { gap: SPACING.medium },
});
