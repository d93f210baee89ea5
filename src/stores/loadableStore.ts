import { createStore, type StoreApi } from 'zustand';

import type { LoadState } from '../utils/loadState';

export interface LoadableStore<Value> extends StoreApi<{ loadState: LoadState; value: Value }> {
  /** Reads storage unless an earlier call succeeded, and returns the current value. */
  loadValue(): Promise<Value>;
  /** Reads storage even if an earlier call succeeded. */
  reloadValue(): Promise<Value>;
}

/** Creates a store that holds `initialValue` until it is first needed, and then what `readValue` returns. */
export function createLoadableStore<Value>(
  initialValue: Value,
  readValue: () => Promise<{ value: Value; unreadableCount: number }>,
): LoadableStore<Value> {
  const store = createStore<{ loadState: LoadState; value: Value }>(() => ({
    loadState: { status: 'loading' },
    value: initialValue,
  }));
  let latestRead: Promise<void> | undefined;

  async function readIntoStore(): Promise<void> {
    try {
      const { value, unreadableCount } = await readValue();
      store.setState({ value, loadState: { status: 'ready', unreadableCount } });
    } catch (error) {
      latestRead = undefined;
      store.setState({ loadState: { status: 'failed' } });
      throw error;
    }
  }

  async function loadValue(): Promise<Value> {
    latestRead ??= readIntoStore();
    await latestRead;
    return store.getState().value;
  }

  function reloadValue(): Promise<Value> {
    latestRead = undefined;
    return loadValue();
  }

  return { ...store, loadValue, reloadValue };
}
