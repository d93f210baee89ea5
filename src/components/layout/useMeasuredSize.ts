import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that receives `onLayout`. Both dimensions are 0 before its first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report a width of 0; keeping the size avoids a redraw on return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, onLayout: handleLayout };
}
