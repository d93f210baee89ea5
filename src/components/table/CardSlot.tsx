import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Rank } from '../../engine/types';
import { RADII } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { CARD_HEIGHT, CARD_WIDTH, CardFace } from '../art/CardFace';
import type { Suit } from '../art/suits';
import { AppText } from '../common/AppText';
import { useEntranceProgress } from '../common/useEntranceProgress';

export interface DisplayedCard {
  rank: Rank;
  suit: Suit;
}

const SLIDE_DISTANCE = 20;

const DealtCard = memo(function DealtCard({ rank, suit }: DisplayedCard) {
  const progress = useEntranceProgress(`${rank} ${suit}`);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
        <CardFace rank={rank} suit={suit} />
      </Svg>
    </Animated.View>
  );
});

/** One of a side's three card positions: empty, waiting for the next card, or filled. */
export function CardSlot({ card, isNext }: { card?: DisplayedCard; isNext: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      {card ? (
        <DealtCard {...card} />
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
