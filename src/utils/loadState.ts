export type LoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; unreadableCount: number };

export interface Loadable {
  loadState: LoadState;
  retryLoad: () => void;
}

/** Returns the state of a screen that needs all of `sources`. */
export function combineLoadStates(sources: readonly Loadable[]): LoadState {
  let unreadableCount = 0;
  for (const { loadState } of sources) {
    if (loadState.status !== 'ready') return loadState;
    unreadableCount += loadState.unreadableCount;
  }
  return { status: 'ready', unreadableCount };
}
