import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateTotal, isNatural } from '../../engine/drawingRules';
import type { Outcome, Side } from '../../engine/types';
import { RADII, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { formatRank } from '../../utils/formatRank';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { useIsCompact } from '../layout/useIsCompact';
import { CardSlot, type DisplayedCard } from './CardSlot';

const SLOT_INDEXES = [0, 1, 2];

interface SideHandProps {
  side: Side;
  cards: DisplayedCard[];
  isNext: boolean;
  isAnimated: boolean;
  /** Null until the hand is finished. */
  outcome: Outcome | null;
}

export function SideHand({ side, cards, isNext, isAnimated, outcome }: SideHandProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const sideName = t(`game.outcomes.${side}`);
  const ranks = cards.map(({ rank }) => rank);
  const total = calculateTotal(ranks);
  const summary =
    ranks.length === 0
      ? t('game.emptyHand', { side: sideName })
      : t(isNatural(ranks) && outcome !== null ? 'game.naturalHand' : 'game.hand', {
          side: sideName,
          cards: ranks.map(formatRank).join(', '),
          total,
        });

  return (
    <View accessible role="img" aria-label={summary} style={[styles.hand, isCompact && styles.compactHand]}>
      <View style={styles.titleRow}>
        <View style={[styles.total, styles[side]]}>
          <AppText variant="bodyBold" color="onSurface" allowFontScaling={false}>
            {ranks.length === 0 ? '–' : total}
          </AppText>
        </View>
        <AppText
          variant={isCompact ? 'label' : 'bodyBold'}
          color="onSurface"
          isFixed
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {sideName}
        </AppText>
        {outcome === side && <Badge tone="surface" label={t('game.wins')} />}
        {outcome === 'tie' && <Badge tone="surface" label={t('game.outcomes.tie')} />}
      </View>
      <View style={styles.cards}>
        {SLOT_INDEXES.map((index) => (
          <CardSlot
            key={index}
            {...cards[index]}
            isAnimated={isAnimated}
            isNext={isNext && index === cards.length}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hand: { flex: 1, maxWidth: 220, gap: SPACING.small },
  compactHand: { maxWidth: 138, gap: SPACING.tiny },
  titleRow: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 5 },
  total: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onSurface,
    borderRadius: RADII.full,
  },
  player: { backgroundColor: colors.playerChip },
  banker: { backgroundColor: colors.bankerChip },
  name: { flexShrink: 1 },
  cards: { flexDirection: 'row', gap: 6 },
}));
