import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';

/** Lays out its children side by side, at equal widths. */
export function Columns({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  column: { flex: 1 },
});
