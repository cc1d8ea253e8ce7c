import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts its children in an interruptible render that follows the parent's first frame. It is for content
 * below the fold, or in a box of fixed size, so that nothing on screen moves when the children appear.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
