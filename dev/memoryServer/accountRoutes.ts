import { randomInt } from 'node:crypto';

import type { Schemas } from '@/domain/records';

import { createEmptyResponse, createErrorResponse, createJsonResponse, type Route } from './route';
import { openSession, type ServerState } from './state';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createAccountRoutes(state: ServerState): Route[] {
  return [
    { method: 'GET', path: '/health', access: 'public', handle: createEmptyResponse },
    {
      method: 'POST',
      path: '/auth/code',
      access: 'public',
      async handle({ request }) {
        const { email }: Schemas['CodeRequest'] = await request.json();
        state.codesByEmail.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
        return createJsonResponse<Schemas['CodeResponse']>({ resendAfterSeconds: 60, expiresInSeconds: 600 });
      },
    },
    {
      method: 'POST',
      path: '/auth/verify',
      access: 'public',
      async handle({ request }) {
        const body: Schemas['VerifyRequest'] = await request.json();
        const email = normalizeEmail(body.email);
        if (state.codesByEmail.get(email) !== body.code) return createErrorResponse(401, 'invalid_code');
        state.codesByEmail.delete(email);
        const { account, token } = openSession(state, email);
        return createJsonResponse<Schemas['VerifyResponse']>({
          token,
          user: account.user,
          isPreviousAccountDeleted: state.deletedUserIds.has(body.previousUserId ?? ''),
        });
      },
    },
    {
      method: 'POST',
      path: '/auth/sign-out',
      access: 'user',
      handle({ token }) {
        state.userIdsByToken.delete(token);
        return createEmptyResponse();
      },
    },
    {
      method: 'GET',
      path: '/account',
      access: 'user',
      handle: ({ account }) => createJsonResponse(account.user),
    },
    {
      method: 'DELETE',
      path: '/account',
      access: 'user',
      handle({ account: { user } }) {
        state.accounts.delete(user.id);
        state.deletedUserIds.add(user.id);
        state.signals.emit({ type: 'records_changed', userId: user.id });
        return createEmptyResponse();
      },
    },
  ];
}
