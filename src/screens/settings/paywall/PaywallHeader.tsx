import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../../../components/art/AppMark';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { HeaderIconButton } from '../../../components/layout/ScreenHeader';
import { Surface } from '../../../components/layout/Surface';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { SPACING } from '../../../styles/theme';
import { useAccessDescription } from '../useAccessDescription';

export function PaywallHeader({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { icon, title } = useAccessDescription();
  return (
    <Surface shape="topPanel" contentStyle={[styles.panel, { paddingTop: insets.top + SPACING.tiny }]}>
      <View style={styles.close}>
        <HeaderIconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant={isCompact ? 'heading' : 'title'} color="onSurface" role="heading" isFixed>
            {t('paywall.title')}
          </AppText>
          <Badge tone="surface" icon={icon} label={title} />
        </View>
        <AppMark width={isCompact ? 88 : 136} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: SPACING.large },
  close: { marginLeft: -SPACING.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.small },
});
