import type { StakingStep } from '../../../engine/types';

/** Returns `entries` with `entry` at `index`. An `index` equal to the length appends it. */
export function putEntry<Entry>(entries: readonly Entry[], index: number, entry: Entry): Entry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index + 1)];
}

export function removeEntry<Entry>(entries: readonly Entry[], removedIndex: number): Entry[] {
  return entries.filter((_, index) => index !== removedIndex);
}

/** Links to later steps follow them to their new index, and links to the removed step go to the first. */
export function removeStep(steps: readonly StakingStep[], removedIndex: number): StakingStep[] {
  function updateLink(index: number): number {
    if (index === removedIndex) return 0;
    return index > removedIndex ? index - 1 : index;
  }

  return removeEntry(steps, removedIndex).map(({ multiplier, nextIndexOnWin, nextIndexOnLoss }) => ({
    multiplier,
    nextIndexOnWin: updateLink(nextIndexOnWin),
    nextIndexOnLoss: updateLink(nextIndexOnLoss),
  }));
}
