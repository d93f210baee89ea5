import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

/**
 * Returns a value that runs from 0 to 1 whenever `contentKey` changes, or jumps there under reduced motion.
 * Unlike an `entering` animation it needs no new view, which matters for content that changes with each tap.
 */
export function useEntranceProgress(contentKey: string | number): SharedValue<number> {
  const progress = useSharedValue(1);
  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [contentKey, progress]);
  return progress;
}
