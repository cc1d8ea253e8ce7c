import {
  getParentReference,
  type Change,
  type PullResponse,
  type PushResponse,
  type PushResult,
  type RecordReference,
  type Schemas,
} from '@/domain/records';
import { toTypedEntity } from '@/services/storage/storedRecord';
import { fromChange } from '@/services/sync/changes';

import { isValidChange } from './changeValidation';
import { createErrorResponse, createJsonResponse, type Route } from './route';
import { findChange, storeChange, type Account, type ServerState } from './state';

const PAGE_SIZE = 500;
const MAX_BATCH_SIZE = 500;
const MAX_CLOCK_LEAD_MS = 5 * 60_000;

function findParentReference(change: Change): RecordReference | null {
  const { entity } = fromChange(change);
  return entity && getParentReference(toTypedEntity(change.type, entity));
}

/** Whether the pushing device lacks the stored version of a record. */
type UnseenPredicate = (row: { change: Change; version: number }) => boolean;

function hasUnseenDescendant(account: Account, parent: Change, isUnseen: UnseenPredicate): boolean {
  return [...account.rows.values()].some(
    (row) =>
      findParentReference(row.change)?.id === parent.id &&
      (isUnseen(row) || hasUnseenDescendant(account, row.change, isUnseen)),
  );
}

function decideOutcome(
  account: Account,
  change: Change,
  isUnseen: UnseenPredicate,
  now: number,
): [PushResult['outcome'], PushResult['reason']] {
  if (change.type === 'verdict') return ['rejected', 'forbidden'];
  if (!isValidChange(change)) return ['rejected', 'invalid'];
  if (change.updatedAt > now + MAX_CLOCK_LEAD_MS) return ['deferred', 'clock_ahead'];
  const stored = findChange(account, change);
  if (stored && stored.updatedAt >= change.updatedAt) return ['superseded', null];
  if (!change.data && hasUnseenDescendant(account, change, isUnseen)) {
    return ['deferred', 'descendant_changed'];
  }

  const parentReference = findParentReference(change);
  if (!parentReference) return ['applied', null];
  const parent = findChange(account, parentReference);
  if (!parent) return ['deferred', 'parent_missing'];
  return parent.data ? ['applied', null] : ['rejected', 'parent_deleted'];
}

function deleteDescendants(account: Account, parent: Change): void {
  for (const { change } of [...account.rows.values()]) {
    if (findParentReference(change)?.id !== parent.id) continue;
    const tombstone = { ...change, data: null, updatedAt: Math.max(parent.updatedAt, change.updatedAt + 1) };
    storeChange(account, tombstone);
    deleteDescendants(account, { ...tombstone, updatedAt: parent.updatedAt });
  }
}

function applyChanges(
  account: Account,
  { changes, cursor }: Schemas['PushRequest'],
  now: number,
): PushResult[] {
  const supersededIds = new Set<string>();
  const isUnseen: UnseenPredicate = ({ change, version }) =>
    typeof cursor === 'number' && (version > cursor || supersededIds.has(change.id));
  const decisions = changes.map((change) => {
    const [outcome, reason] = decideOutcome(account, change, isUnseen, now);
    if (outcome === 'superseded') supersededIds.add(change.id);
    if (outcome === 'applied') storeChange(account, change);
    if (outcome === 'applied' && change.data === null) deleteDescendants(account, change);
    return { type: change.type, id: change.id, outcome, reason };
  });
  // A returned copy is the version that the whole batch leaves.
  return decisions.map((decision) => ({
    ...decision,
    record: decision.outcome === 'applied' ? null : findChange(account, decision),
  }));
}

function createLimitResponse(account: Account, results: PushResult[]): Response {
  const code = 'limit_exceeded';
  const fields = results.flatMap((result, index) =>
    result.outcome === 'applied' && !findChange(account, result) ? [{ path: `changes.${index}`, code }] : [],
  );
  return createJsonResponse<Schemas['ErrorResponse']>({ code, message: code, fields }, 422);
}

export function createSyncRoutes(state: ServerState): Route[] {
  return [
    {
      method: 'GET',
      path: '/rulesets/active',
      access: 'user',
      handle: () => createJsonResponse(state.ruleSet),
    },
    {
      method: 'GET',
      path: '/sync',
      access: 'user',
      handle({ account, query }) {
        const since = Number(query.get('since'));
        const rows = [...account.rows.values()].filter(({ version }) => version > since);
        const page = rows.slice(0, PAGE_SIZE);
        return createJsonResponse<PullResponse>({
          changes: page.map(({ change }) => change),
          cursor: page.at(-1)?.version ?? account.cursor,
          hasMore: rows.length > page.length,
          serverTime: state.now(),
          epoch: state.epoch,
          ruleSetVersion: state.ruleSet.version,
        });
      },
    },
    {
      method: 'POST',
      path: '/sync',
      access: 'user',
      async handle({ account, request }) {
        const body: Schemas['PushRequest'] = await request.json();
        if (body.changes.length > MAX_BATCH_SIZE) return createErrorResponse(422, 'validation_failed');

        const draft = { ...account, rows: new Map(account.rows) };
        const results = applyChanges(draft, body, state.now());
        if (draft.rows.size > state.maxRecordCount) return createLimitResponse(account, results);
        Object.assign(account, draft);
        if (results.some(({ outcome }) => outcome === 'applied')) {
          state.signals.emit({ type: 'records_changed', userId: account.user.id });
        }
        return createJsonResponse<PushResponse>({ results, serverTime: state.now() });
      },
    },
  ];
}
