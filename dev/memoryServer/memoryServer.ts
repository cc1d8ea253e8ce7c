import type { Change, Entity, RecordType, RuleSet, TypedEntity, User } from '@/domain/records';
import type { Services } from '@/services/device/services';
import { fromChange, toChange } from '@/services/sync/changes';

import { respondWithFault, waitForDelay, type Fault } from './faults';
import { createErrorResponse, type Route } from './route';
import { createRoutes } from './routes';
import { publishRuleSet } from './ruleSetRoutes';
import { MemorySocket } from './socket';
import { createServerState, findAccount, findChange, openSession, storeChange, type Account } from './state';

function matchPath(route: Route, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

/** A stand-in for the API that runs in the test's process. It has the transport part of `Services`. */
export class MemoryServer implements Pick<Services, 'apiUrl' | 'fetch' | 'createWebSocket'> {
  readonly apiUrl = 'http://memory-server.invalid';
  readonly state;
  /** Each request received, as `METHOD /path`. */
  readonly requestLog: string[] = [];
  delayMs = 0;
  private readonly routes: Route[];
  private fault: { kind: Fault; requestLine?: string } | null = null;

  constructor(now: () => number = () => Date.now()) {
    this.state = createServerState(now);
    this.routes = createRoutes(this.state);
  }

  /** Applies to every request, or only to a `requestLine` such as `POST /sync`. Null clears it. */
  setFault(kind: Fault | null, requestLine?: string): void {
    this.fault = kind && { kind, requestLine };
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(requestLine);
    if (this.delayMs > 0) await waitForDelay(this.delayMs, request.signal);
    const { fault } = this;
    const isFaulty = fault && (fault.requestLine ?? requestLine) === requestLine;
    return isFaulty ? respondWithFault(fault.kind, () => this.dispatch(request)) : this.dispatch(request);
  };

  readonly createWebSocket = (): WebSocket => new MemorySocket(this.state) as unknown as WebSocket;

  /** Signs in without a code, and creates the account on first use. */
  signIn(email: string, role: User['role'] = 'student'): { user: User; token: string } {
    const { account, token } = openSession(this.state, email);
    account.user = { ...account.user, role };
    return { user: account.user, token };
  }

  /** Stores records as if another device had pushed them, without validation. */
  putRecords(userId: string, records: TypedEntity<RecordType>[]): void {
    const account = this.getAccount(userId);
    for (const { type, entity } of records) {
      const { id } = entity;
      const updatedAt = Math.max(this.state.now(), (findChange(account, { type, id })?.updatedAt ?? 0) + 1);
      storeChange(account, toChange({ type, id, updatedAt, entity, syncState: 'synced' }) as Change);
    }
    this.state.signals.emit({ type: 'records_changed', userId });
  }

  listRecords<Type extends RecordType>(userId: string, type: Type): Entity<Type>[] {
    const entities: unknown[] = [...this.getAccount(userId).rows.values()]
      .filter(({ change }) => change.type === type && change.data !== null)
      .map(({ change }) => fromChange(change).entity);
    return entities as Entity<Type>[];
  }

  publishRuleSet(fields: Partial<RuleSet> = {}): void {
    publishRuleSet(this.state, fields);
  }

  private getAccount(userId: string): Account {
    const account = this.state.accounts.get(userId);
    if (!account) throw new Error(`No account with userId ${userId}`);
    return account;
  }

  private async dispatch(request: Request): Promise<Response> {
    const { pathname, searchParams: query } = new URL(request.url);
    for (const route of this.routes) {
      const pathParameters = route.method === request.method && matchPath(route, pathname);
      if (!pathParameters) continue;
      if (route.access === 'public') return route.handle({ request, query, pathParameters });

      const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
      const account = findAccount(this.state, token);
      if (!account) {
        const isDeleted = this.state.deletedUserIds.has(this.state.userIdsByToken.get(token) ?? '');
        return createErrorResponse(401, isDeleted ? 'account_deleted' : 'unauthorized');
      }
      if (route.access === 'maintainer' && account.user.role !== 'maintainer') {
        return createErrorResponse(403, 'forbidden');
      }
      return route.handle({ request, query, pathParameters, account, token });
    }
    return createErrorResponse(404, 'not_found');
  }
}
