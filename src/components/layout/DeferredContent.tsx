import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame. It is for content that starts below a phone's window. */
export function DeferredContent({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
