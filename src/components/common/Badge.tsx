import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONES } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Badge({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].tint] }]}>
      {icon && <Icon name={icon} color={TONES[tone].text} size={14} />}
      <AppText variant="label" color={TONES[tone].text} isFixed style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.large,
  },
  label: { flexShrink: 1 },
});
