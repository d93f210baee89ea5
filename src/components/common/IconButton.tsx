import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADII } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = 'secondaryText',
  fill = 'transparent',
  iconSize = 22,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
