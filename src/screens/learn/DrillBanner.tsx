import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/art/AppMark';
import { FloatingView } from '../../components/art/FloatingView';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Surface } from '../../components/layout/Surface';
import { useIsCompact } from '../../components/layout/useIsCompact';
import { SPACING } from '../../styles/theme';

export function DrillBanner({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Surface shape="card" contentStyle={styles.banner}>
      <View style={styles.text}>
        <AppText variant="heading" color="onSurface" role="heading">
          {t('drill.bannerTitle')}
        </AppText>
        <AppText variant="small" color="onSurface">
          {t('drill.bannerSubtitle')}
        </AppText>
        <Button isSmall variant="accent" label={t('drill.start')} onPress={onStart} style={styles.button} />
      </View>
      <FloatingView>
        <AppMark width={isCompact ? 92 : 126} />
      </FloatingView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, padding: SPACING.large },
  text: { flex: 1 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.medium },
});
