import { useState } from 'react';
import { shallow } from 'zustand/shallow';

/** Returns the same array until an element of `list` changes, so that its consumers skip rendering. */
export function useStableList<Item>(list: readonly Item[]): readonly Item[] {
  const [stableList, setStableList] = useState(list);
  if (shallow(list, stableList)) return stableList;
  setStableList(list);
  return list;
}
