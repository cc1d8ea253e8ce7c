import { createAccountRoutes } from './accountRoutes';
import type { Route } from './route';
import type { ServerState } from './state';
import { createSyncRoutes } from './syncRoutes';

export function createRoutes(state: ServerState): Route[] {
  return [...createAccountRoutes(state), ...createSyncRoutes(state)];
}
