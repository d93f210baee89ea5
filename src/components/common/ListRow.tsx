import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'aria-label' | 'style'>
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  style,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="secondaryText" size={18} />)}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
  text: { flex: 1 },
});
