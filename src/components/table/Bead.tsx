import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../engine/types';
import { RADII } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';

/** An outcome as a coloured disc with its letter. */
export function Bead({ outcome, size = 22 }: { outcome: Outcome; size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bead, { width: size, height: size, backgroundColor: colors[outcome] }]}>
      <AppText
        variant="bodyBold"
        color="onOutcome"
        allowFontScaling={false}
        style={{ fontSize: size * 0.54, lineHeight: size }}
      >
        {t(`game.letters.${outcome}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bead: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
