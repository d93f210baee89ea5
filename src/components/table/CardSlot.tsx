import { View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Rank } from '../../engine/types';
import { RADII } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { CARD_HEIGHT, CARD_WIDTH, CardFace } from '../art/CardFace';
import type { Suit } from '../art/suits';
import { AppText } from '../common/AppText';

export interface DisplayedCard {
  rank: Rank;
  suit: Suit;
}

const SLIDE_IN = FadeInRight.duration(160);

/** One of a side's three card positions: empty, waiting for the next card, or filled. */
export function CardSlot({ card, isNext }: { card?: DisplayedCard; isNext: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      {card ? (
        <Animated.View key={`${card.rank}${card.suit}`} entering={SLIDE_IN} style={styles.card}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
            <CardFace {...card} />
          </Svg>
        </Animated.View>
      ) : (
        <View style={[styles.outline, isNext && styles.nextOutline]}>
          {isNext && (
            <AppText variant="heading" color="onSurface" isFixed>
              ?
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, aspectRatio: CARD_WIDTH / CARD_HEIGHT },
  card: { flex: 1 },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.surfaceLine,
    borderRadius: RADII.small,
  },
  nextOutline: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.surfaceHighlight,
    backgroundColor: colors.surfaceHighlightFill,
  },
}));
