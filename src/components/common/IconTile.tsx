import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon name={name} color={TONES[tone].text} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 48, borderRadius: RADII.large, alignItems: 'center', justifyContent: 'center' },
});
