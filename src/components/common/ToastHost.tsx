import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { HEADER_HEIGHT } from '../layout/ScreenHeader';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const TOAST_TYPES = {
  success: { icon: 'checkmark-circle', fill: 'text', visibilityTime: 2500 },
  error: { icon: 'alert-circle', fill: 'dangerText', visibilityTime: 6000 },
} as const;
type ToastType = keyof typeof TOAST_TYPES;

export function showToast(type: ToastType, text: string): void {
  Toast.show({
    type,
    text1: text,
    visibilityTime: TOAST_TYPES[type].visibilityTime,
    onPress: () => Toast.hide(),
  });
  AccessibilityInfo.announceForAccessibility(text);
}

function ToastCard({ type, text }: { type: ToastType; text?: string }) {
  const { colors } = useTheme();
  if (text === undefined) return null;
  return (
    <Card style={[styles.toast, { backgroundColor: colors[TOAST_TYPES[type].fill] }]}>
      <Icon name={TOAST_TYPES[type].icon} color="onOutcome" size={22} />
      <AppText variant="smallBold" color="onOutcome" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" text={text1} />,
  error: ({ text1 }) => <ToastCard type="error" text={text1} />,
};

/** Shows toasts below the header, so that they cover neither Back nor a footer's main action. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT + SPACING.small} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.medium,
  },
  text: { flexShrink: 1 },
});
