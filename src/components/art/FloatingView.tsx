import { type PropsWithChildren, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const RISE = 6;
const HALF_PERIOD_MS = 1200;

/** Four half periods end within five seconds, so the motion needs no pause control under WCAG 2.2.2. */
const HALF_PERIOD_COUNT = 4;

/** Moves its children gently up and down. Reanimated skips the animation under reduced motion. */
export function FloatingView({ children }: PropsWithChildren) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(-RISE, { duration: HALF_PERIOD_MS }), HALF_PERIOD_COUNT, true));
  }, [offset]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
