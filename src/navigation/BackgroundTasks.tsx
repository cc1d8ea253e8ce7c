import type { ReactNode } from 'react';

/** Mounts the work that runs on every screen while a user is signed in. Renders nothing. */
export function BackgroundTasks(): ReactNode {
  return null;
}
