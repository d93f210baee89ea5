import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SUITS } from '../../../components/art/suits';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/layout/Surface';
import { CardSlot } from '../../../components/table/CardSlot';
import { getCardValue } from '../../../engine/drawingRules';
import { RANKS } from '../../../engine/shuffle';
import { SPACING } from '../../../styles/theme';
import { formatRank } from '../../../utils/formatRank';

export function CardValuesFigure() {
  const { t } = useTranslation();
  const summary = RANKS.map((rank) =>
    t('lessons.figures.cardValue', { rank: formatRank(rank), value: getCardValue(rank) }),
  );
  return (
    <Surface shape="card">
      <View accessible role="img" aria-label={summary.join(', ')} style={styles.grid}>
        {RANKS.map((rank) => (
          <View key={rank} style={styles.cell}>
            <View style={styles.card}>
              <CardSlot rank={rank} suit={SUITS[rank % SUITS.length]} />
            </View>
            <AppText variant="bodyBold" color="onSurface" align="center" isFixed>
              {getCardValue(rank)}
            </AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.tiny },
  cell: { width: '14.2%', gap: 2, padding: 3 },
  card: { flexDirection: 'row' },
});
