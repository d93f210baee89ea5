import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { LoadableStore } from '../stores/loadableStore';
import type { Loadable } from '../utils/loadState';

/** Subscribes to `store`, and loads it when the first component that needs it mounts. */
export function useStoredValue<Value>(store: LoadableStore<Value>): Loadable & { value: Value } {
  const { loadState, value } = useStore(store);
  const startLoad = useCallback(() => {
    // The store reports a failure through `loadState`.
    store.loadValue().catch(() => {});
  }, [store]);
  useEffect(startLoad, [startLoad]);
  return { value, loadState, retryLoad: startLoad };
}
