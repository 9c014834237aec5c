import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the first paint, for content that starts below the top of a screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
