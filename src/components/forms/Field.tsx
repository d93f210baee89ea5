import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useAnnouncement } from '../common/useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" color="dangerText" size={16} />
          <AppText variant="label" color="dangerText" role="alert" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  error: { flexDirection: 'row', gap: SPACING.tiny },
  errorText: { flex: 1 },
});
