import type { PropsWithChildren } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

const STAGGER_MS = 45;
const DURATION_MS = 260;

/** Later rows mount while the user scrolls, where an entrance would read as lag. */
const ANIMATED_ROW_COUNT = 8;

/** Fades in the row at `index` of a list. Reanimated skips the animation under reduced motion. */
export function FadeUp({ index, children }: PropsWithChildren<{ index: number }>) {
  const entering =
    index < ANIMATED_ROW_COUNT ? FadeInDown.delay(index * STAGGER_MS).duration(DURATION_MS) : undefined;
  return <Animated.View entering={entering}>{children}</Animated.View>;
}
