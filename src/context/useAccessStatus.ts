import { millisecondsInSecond } from 'date-fns/constants';
import { useStore } from 'zustand';

import type { AccessStatus } from '../stores/access/entitlement';
import { useStores } from './AppContext';
import { usePolledValue } from './usePolledValue';

/** Returns the access status, and renders again when a record or the passing of time changes it. */
export function useAccessStatus(): AccessStatus {
  const { access } = useStores();
  useStore(access.trial, access.getStatus);
  useStore(access.entitlement, access.getStatus);
  return usePolledValue(access.getStatus, millisecondsInSecond);
}
