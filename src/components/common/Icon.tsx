import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ColorName } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, color, size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
