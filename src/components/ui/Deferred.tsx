import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the first paint, for content that starts out of view. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
