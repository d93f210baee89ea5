import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.row}>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        color="primaryText"
        fill="primaryTint"
        disabled={value <= minimum}
        onPress={() => changeValue(value - step)}
      />
      <AppText variant="bodyBold" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        color="primaryText"
        fill="primaryTint"
        disabled={value >= maximum}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: { minWidth: 48 },
});
