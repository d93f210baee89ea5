import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { useServices } from './AppContext';
import { usePolledValue } from './usePolledValue';

/** Returns the time rounded up to a whole minute, so the component renders once a minute. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const minuteCount = usePolledValue(
    () => Math.ceil(clock.getTime() / millisecondsInMinute),
    millisecondsInSecond,
  );
  return minuteCount * millisecondsInMinute;
}
