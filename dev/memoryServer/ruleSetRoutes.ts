import { randomUUID } from 'node:crypto';

import type { RuleSet, Schemas } from '@/domain/records';
import { listVersions } from '@/domain/rules/announcement';

import { createErrorResponse, createJsonResponse, type Route } from './route';
import type { ServerState } from './state';

/** This server neither validates a draft nor counts its impact: the end-to-end tests cover both. */
const EMPTY_IMPACT = {
  isFinished: true,
  totalCount: 0,
  processedCount: 0,
  transitions: [],
  adjustedCount: 0,
  unchangedCount: 0,
  failedCount: 0,
} satisfies Omit<Schemas['ImpactPreview'], 'id'>;

/** Activates a new version, made of the active rule set with `fields` replaced. */
export function publishRuleSet(state: ServerState, fields: Partial<RuleSet>): void {
  const { ruleSet } = state;
  state.ruleSet = {
    ...ruleSet,
    version: ruleSet.version + 1,
    publishedAt: state.now(),
    earlierVersions: listVersions(ruleSet),
    ...fields,
  };
  state.signals.emit({ type: 'rule_set_published' });
}

export function createRuleSetRoutes(state: ServerState): Route[] {
  const ruleSetsByVersion = new Map([[state.ruleSet.version, state.ruleSet]]);
  state.signals.subscribe(() => ruleSetsByVersion.set(state.ruleSet.version, state.ruleSet));

  return [
    {
      method: 'POST',
      path: '/rulesets',
      access: 'maintainer',
      async handle({ request }) {
        const { baseVersion, content, changeNote }: Schemas['RuleSetPublication'] = await request.json();
        if (baseVersion !== state.ruleSet.version) return createErrorResponse(409, 'conflict');
        publishRuleSet(state, { ...content, changeNote, version: baseVersion + 1 });
        return createJsonResponse(state.ruleSet, 201);
      },
    },
    {
      method: 'GET',
      path: '/rulesets/versions/{version}',
      access: 'maintainer',
      handle({ pathParameters }) {
        const ruleSet = ruleSetsByVersion.get(Number(pathParameters.version));
        return ruleSet ? createJsonResponse(ruleSet) : createErrorResponse(404, 'not_found');
      },
    },
    {
      method: 'POST',
      path: '/rulesets/previews',
      access: 'maintainer',
      async handle({ request }) {
        const { baseVersion }: Schemas['RuleSetDraft'] = await request.json();
        if (baseVersion !== state.ruleSet.version) return createErrorResponse(409, 'conflict');
        return createJsonResponse({ ...EMPTY_IMPACT, id: randomUUID() }, 202);
      },
    },
    {
      method: 'GET',
      path: '/rulesets/previews/{preview_id}',
      access: 'maintainer',
      handle: ({ pathParameters }) => createJsonResponse({ ...EMPTY_IMPACT, id: pathParameters.preview_id }),
    },
  ];
}
