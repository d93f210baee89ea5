import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../styles/useTheme';

/** Fills its parent with a centred activity indicator. */
export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primaryText}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
