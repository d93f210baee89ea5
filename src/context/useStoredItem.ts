import { useStore } from 'zustand';

import type { LoadableStore } from '../stores/loadableStore';

/** Returns the item of a loaded collection that has `id`, or undefined once it is deleted. */
export function useStoredItem<Item extends { id: string }>(
  store: LoadableStore<Item[]>,
  id: string | undefined,
): Item | undefined {
  return useStore(store, (state) => state.value.find((item) => item.id === id));
}
