import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../styles/theme';

/** Puts its first child at the start and its last at the end, and wraps when they do not fit. */
export function SpacedRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
