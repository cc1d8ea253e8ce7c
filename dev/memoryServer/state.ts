import { randomUUID } from 'node:crypto';

import type { Change, RecordReference, RuleSet, Schemas, User } from '@/domain/records';

import ruleSetContent from '../../server/rulesets/2026-2027.json';
import { createEmitter, type Emitter } from '../fakes/emitter';

export const FIRST_RULE_SET = {
  ...ruleSetContent,
  publishedAt: Date.UTC(2026, 8, 14),
  changeNote: { fr: 'Première version.', en: 'First version.' },
  earlierVersions: [],
} as RuleSet;

export interface Account {
  user: User;
  cursor: number;
  /** The latest version of each record, in write order. */
  rows: Map<string, { change: Change; version: number }>;
}

export interface ServerState {
  now: () => number;
  epoch: string;
  ruleSet: RuleSet;
  maxRecordCount: number;
  accounts: Map<string, Account>;
  deletedUserIds: Set<string>;
  userIdsByToken: Map<string, string>;
  /** The sign-in codes that a real server would have sent by e-mail. */
  codesByEmail: Map<string, string>;
  /** Without `userId`, a signal reaches every socket. */
  signals: Emitter<Schemas['LiveSignal'] & { userId?: string }>;
}

export function createServerState(now: () => number): ServerState {
  return {
    now,
    epoch: randomUUID(),
    ruleSet: FIRST_RULE_SET,
    maxRecordCount: 200_000,
    accounts: new Map(),
    deletedUserIds: new Set(),
    userIdsByToken: new Map(),
    codesByEmail: new Map(),
    signals: createEmitter(),
  };
}

/** Creates the account on first use. */
export function openSession(state: ServerState, email: string): { account: Account; token: string } {
  const account = [...state.accounts.values()].find(({ user }) => user.email === email) ?? {
    user: { id: randomUUID(), email, role: 'student' },
    cursor: 0,
    rows: new Map(),
  };
  const token = randomUUID();
  state.accounts.set(account.user.id, account);
  state.userIdsByToken.set(token, account.user.id);
  return { account, token };
}

export function findAccount(state: ServerState, token: string): Account | undefined {
  return state.accounts.get(state.userIdsByToken.get(token) ?? '');
}

export function findChange(account: Account, { type, id }: RecordReference): Change | null {
  return account.rows.get(`${type}/${id}`)?.change ?? null;
}

export function storeChange(account: Account, change: Change): void {
  const key = `${change.type}/${change.id}`;
  account.rows.delete(key);
  account.rows.set(key, { change, version: ++account.cursor });
}
