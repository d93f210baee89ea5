import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { LoadableStore } from '../stores/loadableStore';
import type { Loadable } from '../utils/loadState';

/** Subscribes to the load state of `store`, and loads it when the first component that needs it mounts. */
export function useLoadable<Value>(store: LoadableStore<Value>): Loadable {
  const loadState = useStore(store, (state) => state.loadState);
  const startLoad = useCallback(() => {
    // The store reports a failure through `loadState`.
    store.loadValue().catch(() => {});
  }, [store]);
  useEffect(startLoad, [startLoad]);
  return { loadState, retryLoad: startLoad };
}

/** Like `useLoadable`, and also subscribes to the value. */
export function useStoredValue<Value>(store: LoadableStore<Value>): Loadable & { value: Value } {
  const loadable = useLoadable(store);
  const value = useStore(store, (state) => state.value);
  return { ...loadable, value };
}
