import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'transparent', text: 'onFill' },
  accent: { fill: 'accent', border: 'transparent', text: 'onFill' },
  outline: { fill: 'transparent', border: 'primaryText', text: 'primaryText' },
  tinted: { fill: 'primaryTint', border: 'transparent', text: 'primaryText' },
  danger: { fill: 'dangerTint', border: 'transparent', text: 'dangerText' },
  plain: { fill: 'transparent', border: 'transparent', text: 'primaryText' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style' | 'aria-label'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'accent' && styles.pill,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={text} size={isSmall ? 18 : 20} />}
      <AppText
        variant={isSmall ? 'smallBold' : 'bodyBold'}
        color={text}
        align="center"
        isFixed
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.large,
    borderWidth: 2,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.medium,
  },
  pill: { borderRadius: RADII.full, paddingHorizontal: SPACING.large },
  label: { flexShrink: 1 },
});
