import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countOutcomes } from '../../engine/shoe';
import { type Outcome, OUTCOMES } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Bead } from './Bead';

export function Tallies({ outcomes, isSmall = false }: { outcomes: readonly Outcome[]; isSmall?: boolean }) {
  const { t } = useTranslation();
  const counts = countOutcomes(outcomes);
  return (
    <View
      accessible
      role="img"
      aria-label={t('game.tallies', counts)}
      style={[styles.row, isSmall && styles.smallRow]}
    >
      {OUTCOMES.map((outcome) => (
        <View key={outcome} style={styles.tally}>
          <Bead outcome={outcome} size={isSmall ? 18 : 22} />
          <AppText variant={isSmall ? 'label' : 'bodyBold'} isFixed>
            {counts[outcome]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  smallRow: { gap: SPACING.small, marginTop: SPACING.tiny },
  tally: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
