import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { ToastHost } from './ToastHost';

interface DialogProps {
  title: string;
  message?: string;
  children: ReactNode;
  /** Set it when the dialog stays open while an action that can fail runs. */
  showsToasts?: boolean;
  /** Called by Android back and the screen reader's escape gesture. */
  onDismiss: () => void;
}

/** A modal card. It is open while it is mounted. */
export function Dialog({ title, message, children, showsToasts = false, onDismiss }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.dialog,
            { marginTop: insets.top + SPACING.large, marginBottom: insets.bottom + SPACING.large },
          ]}
        >
          <AppText variant="heading" role="heading" isFixed>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="small" color="secondaryText" isFixed style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </View>
      </KeyboardAvoidingView>
      {/* A native modal covers the root toast host, which would hide the error of an action that fails here. */}
      {showsToasts && <ToastHost />}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: SPACING.medium,
    padding: SPACING.extraLarge,
    borderRadius: RADII.extraLarge,
    backgroundColor: colors.card,
  },
  message: { marginBottom: SPACING.small },
}));
