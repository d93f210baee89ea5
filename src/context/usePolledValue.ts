import { useCallback, useSyncExternalStore } from 'react';

/** Calls `getValue` every `intervalMs`, and renders again when its result has changed. */
export function usePolledValue<Value>(getValue: () => Value, intervalMs: number): Value {
  const subscribeToInterval = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(onTick, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToInterval, getValue);
}
