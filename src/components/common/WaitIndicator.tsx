import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

/** A footer's content during a wait of unknown length that the user can cancel. */
export function WaitIndicator({ label, onCancel }: { label: string; onCancel: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(label);

  // Cancel sits above the label, so the second tap of a double tap on the footer's button does not land on
  // it.
  return (
    <>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
      <View style={styles.status}>
        <ActivityIndicator color={colors.primaryText} aria-hidden />
        <AppText variant="bodyBold" isFixed>
          {label}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
  },
});
