import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countOutcomes } from '../../engine/shoe';
import { type Outcome, OUTCOMES } from '../../engine/types';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Bead } from './Bead';

interface TallyProps {
  outcome: Outcome;
  count: number;
  isSmall: boolean;
}

const Tally = memo(function Tally({ outcome, count, isSmall }: TallyProps) {
  return (
    <View style={styles.tally}>
      <Bead outcome={outcome} size={isSmall ? 18 : 22} />
      <AppText variant={isSmall ? 'label' : 'bodyBold'} isFixed>
        {count}
      </AppText>
    </View>
  );
});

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
        <Tally key={outcome} outcome={outcome} count={counts[outcome]} isSmall={isSmall} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  smallRow: { gap: SPACING.small, marginTop: SPACING.tiny },
  tally: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
