import { memo, type PropsWithChildren } from 'react';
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

function SlideIn({ contentKey, children }: PropsWithChildren<{ contentKey: string }>) {
  const progress = useEntranceProgress(contentKey);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

interface CardSlotProps extends Partial<DisplayedCard> {
  isNext?: boolean;
  isAnimated?: boolean;
}

/** One of a side's three card positions: empty, waiting for the next card, or filled. */
export const CardSlot = memo(function CardSlot({
  rank,
  suit,
  isNext = false,
  isAnimated = false,
}: CardSlotProps) {
  const styles = useStyles();

  if (rank === undefined || suit === undefined) {
    return (
      <View style={styles.slot}>
        <View style={[styles.outline, isNext && styles.nextOutline]}>
          {isNext && (
            <AppText variant="heading" color="onSurface" isFixed>
              ?
            </AppText>
          )}
        </View>
      </View>
    );
  }

  const card = (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}>
      <CardFace rank={rank} suit={suit} />
    </Svg>
  );
  return (
    <View style={styles.slot}>
      {isAnimated ? <SlideIn contentKey={`${rank} ${suit}`}>{card}</SlideIn> : card}
    </View>
  );
});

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
