import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  note?: string;
  /** Fills the space between the title and the note. */
  children?: ReactNode;
}

export function SectionHeading({ title, note, children }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.middle}>{children}</View>
      {note !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, marginTop: SPACING.tiny },
  title: { flexShrink: 1 },
  middle: { flex: 1 },
});
