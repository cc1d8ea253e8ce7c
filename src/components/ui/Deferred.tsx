import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts its children in an interruptible render that follows the parent's commit. Each nested instance adds
 * a commit, which `useDeferredValue` would merge into one. It is for a whole screen, content below the fold
 * or a box of fixed size, so that nothing on screen moves when the children appear.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
