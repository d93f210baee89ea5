import type { Loadable } from '../utils/loadState';
import { useStores } from './AppContext';
import { useStoredValue } from './useStoredValue';

/** Returns the load state of the records that are read before the first screen. */
export function useLaunchRecords(): { sources: Loadable[]; isFirstLaunch: boolean } {
  const stores = useStores();
  const trial = useStoredValue(stores.access.trial);
  const entitlement = useStoredValue(stores.access.entitlement);
  const language = useStoredValue(stores.language);

  // An unreadable trial record shows that the app has launched before, so it must not start a new trial.
  const isFirstLaunch =
    trial.loadState.status === 'ready' && trial.loadState.unreadableCount === 0 && trial.value === null;
  return { sources: [trial, entitlement, language], isFirstLaunch };
}
