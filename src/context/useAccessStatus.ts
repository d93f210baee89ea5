import { useCallback, useSyncExternalStore } from 'react';

import type { AccessStatus } from '../stores/access/entitlement';
import { useStores } from './AppContext';
import { subscribeToClock } from './useCurrentTime';

/** Returns the access status, and renders again when a record or the passing of time changes it. */
export function useAccessStatus(): AccessStatus {
  const { access } = useStores();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const cleanups = [
        access.trial.subscribe(onChange),
        access.entitlement.subscribe(onChange),
        subscribeToClock(onChange),
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    },
    [access],
  );
  return useSyncExternalStore(subscribeToChanges, access.getStatus);
}
