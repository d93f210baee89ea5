import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACING } from '../../styles/theme';

/** Returns the props that the scroll views of all screens share. */
export function useScreenScrollProps(): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.large) }],
  };
}

/** A screen's scrolling content. */
export function ScreenScroll({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  const scrollProps = useScreenScrollProps();
  return (
    <ScrollView ref={ref} {...scrollProps}>
      {children}
    </ScrollView>
  );
}

/** A screen's content as a virtualized list. */
export function ScreenList<Item>({ contentContainerStyle, ...listProps }: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Rows fade in one after another, so the lower ones can mount in the second batch.
      initialNumToRender={6}
      windowSize={5}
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
