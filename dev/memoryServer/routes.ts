import { createAccountRoutes } from './accountRoutes';
import { createReportRoutes } from './reportRoutes';
import type { Route } from './route';
import { createRuleSetRoutes } from './ruleSetRoutes';
import type { ServerState } from './state';
import { createSyncRoutes } from './syncRoutes';

export function createRoutes(state: ServerState): Route[] {
  return [
    ...createAccountRoutes(state),
    ...createSyncRoutes(state),
    ...createRuleSetRoutes(state),
    ...createReportRoutes(state),
  ];
}
