import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { useServices } from './AppContext';

export function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(intervalId);
}

/** Returns the time rounded up to a whole minute, so the component renders once a minute. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.ceil(clock.getTime() / millisecondsInMinute) * millisecondsInMinute,
  );
}
