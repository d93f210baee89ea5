import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { LoadableStore } from '../../stores/loadableStore';

/** Returns the value of `store` while the screen is focused, and otherwise the last value from when it was. */
export function useValueWhileFocused<Value>(store: LoadableStore<Value>): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(() => store.getState().value);
  const value = useStore(store, (state) => (isFocused ? state.value : lastValue));
  if (value !== lastValue) setLastValue(value);
  return value;
}
