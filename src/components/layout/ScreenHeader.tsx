import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

export const HEADER_HEIGHT = 52;

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Shows a cross in place of the back arrow, for a screen that is a task. */
  onClose?: () => void;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.content}>
        {onBack && <HeaderIconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        {onClose && <HeaderIconButton icon="close" label={t('common.close')} onPress={onClose} />}
        <AppText
          variant="heading"
          role="heading"
          color="onSurface"
          isFixed
          numberOfLines={1}
          style={[styles.title, !onBack && !onClose && styles.leadingTitle]}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function HeaderIconButton(props: Required<HeaderButtonProps>) {
  return <IconButton color="onSurface" iconSize={24} {...props} />;
}

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color="onSurface" />}
      <AppText variant="smallBold" color="onSurface" isFixed>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.surface },
  content: {
    ...CONTENT_WIDTH,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.small,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: SPACING.large },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
  },
}));
