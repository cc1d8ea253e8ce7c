import type { Profile, User } from '@/domain/records';
import { hasErrorCode } from '@/services/api/apiError';
import { createApiClient, unwrapResponse, type ApiClient } from '@/services/api/client';
import type { Services } from '@/services/device/services';
import { createObservable } from '@/services/observable';

import { createAccountScope, type AccountScope } from './accountScope';
import { eraseLocalAccount, switchLocalAccount, readLocalAccount, writeLocalAccount } from './localAccount';
import { toSignInFailure, type SignInFailure } from './signInFailure';

interface SignedInState {
  status: 'signedIn';
  user: User;
  scope: AccountScope;
  /** False when the account was restored at launch. */
  isNewSignIn: boolean;
}

interface SignedOutState {
  status: 'signedOut';
  /** Null when nobody has been signed in since the launch. */
  reason: 'expired' | 'signedOut' | 'deleted' | null;
  /** The address to fill in after an expiry. */
  email: string | null;
}

export type AuthState = { status: 'loading' } | SignedOutState | SignedInState;

type CodeRequestResult = SignInFailure | { kind: 'sent'; resendAfterSeconds: number };

/** Owns the token, the local account and the signed-in user's `AccountScope`. */
export class AuthService {
  readonly state = createObservable<AuthState>({ status: 'loading' });
  private readonly publicApi: ApiClient;

  constructor(private readonly services: Services) {
    this.publicApi = createApiClient(services);
  }

  /** Uses only the device, so a signed-in student can launch offline. */
  async restore(): Promise<void> {
    try {
      const [account, token] = await Promise.all([this.readUsableAccount(), this.services.tokenStore.read()]);
      if (account && token) return this.enterAccount(account, token, { isNewSignIn: false });
      // The iOS keychain outlives an uninstall.
      if (token) await this.services.tokenStore.clear();
      this.state.set({ status: 'signedOut', reason: account && 'expired', email: account?.email ?? null });
    } catch {
      // Signing in again reopens the same records.
      this.state.set({ status: 'signedOut', reason: null, email: null });
    }
  }

  /** Stops all writes, so that another instance can open the same records. */
  dispose(): void {
    const state = this.state.get();
    if (state.status === 'signedIn') void this.leaveAccount(state.scope);
  }

  readonly requestCode = (
    email: string,
    language: NonNullable<Profile['language']>,
  ): Promise<CodeRequestResult> =>
    unwrapResponse(this.publicApi.POST('/auth/code', { body: { email, language } })).then(
      ({ resendAfterSeconds }) => ({ kind: 'sent', resendAfterSeconds }),
      toSignInFailure,
    );

  /** Resolves to null on success, by which time the state is `signedIn`. */
  readonly verifyCode = (email: string, code: string): Promise<SignInFailure | null> =>
    this.signIn(email, code).then(() => null, toSignInFailure);

  /** Erases the user's data on this device, unsent changes included. Works offline. */
  readonly signOut = async (): Promise<void> => {
    const state = this.state.get();
    if (state.status !== 'signedIn' || !(await this.leaveAccount(state.scope))) return;
    // A token that cannot be revoked is still removed from the device, and expires on the server.
    void state.scope.api.POST('/auth/sign-out').catch(() => undefined);
    await this.eraseAccount(state.user, 'signedOut');
  };

  /** Rejects with an `ApiError`, and changes nothing, unless the server confirms the deletion. */
  readonly deleteAccount = async (): Promise<void> => {
    const state = this.state.get();
    if (state.status !== 'signedIn') return;
    try {
      await unwrapResponse(state.scope.api.DELETE('/account'));
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
    if (await this.leaveAccount(state.scope)) return this.eraseAccount(state.user, 'deleted');
  };

  private async signIn(email: string, code: string): Promise<void> {
    const { storage, tokenStore } = this.services;
    const previousUser = await this.readUsableAccount();
    const { token, user, isPreviousAccountDeleted } = await unwrapResponse(
      this.publicApi.POST('/auth/verify', { body: { email, code, previousUserId: previousUser?.id } }),
    );
    if (previousUser && isPreviousAccountDeleted) await eraseLocalAccount(this.services, previousUser);
    else if (previousUser) await switchLocalAccount(this.services, previousUser, user);
    // In this order, an interruption never pairs one user's token with another's records.
    await tokenStore.clear();
    await writeLocalAccount(storage, { user });
    await tokenStore.write(token);
    this.enterAccount(user, token, { isNewSignIn: true });
  }

  private async readUsableAccount(): Promise<User | null> {
    const account = await readLocalAccount(this.services.storage);
    if (!account?.isErasing) return account?.user ?? null;
    await eraseLocalAccount(this.services, account.user);
    return null;
  }

  private enterAccount(user: User, token: string, { isNewSignIn }: { isNewSignIn: boolean }): void {
    const scope: AccountScope = createAccountScope(this.services, {
      userId: user.id,
      token,
      onUnauthorized: (code) => void this.handleUnauthorized(scope, user, code),
      // The next refresh tries again.
      onRefresh: () => void this.refreshUser(scope).catch(() => undefined),
    });
    this.state.set({ status: 'signedIn', user, scope, isNewSignIn });
  }

  /** Returns false if `scope` has been left already: several requests can fail at once. */
  private async leaveAccount(scope: AccountScope): Promise<boolean> {
    if (!this.findState(scope)) return false;
    this.state.set({ status: 'loading' });
    await scope.close();
    return true;
  }

  private async eraseAccount(user: User, reason: 'signedOut' | 'deleted'): Promise<void> {
    // The next launch or sign-in finishes a failed erase.
    await eraseLocalAccount(this.services, user).catch(() => undefined);
    this.state.set({ status: 'signedOut', reason, email: null });
  }

  private async handleUnauthorized(scope: AccountScope, user: User, code: string): Promise<void> {
    if (!(await this.leaveAccount(scope))) return;
    if (code === 'account_deleted') return this.eraseAccount(user, 'deleted');
    // A token that stays is refused again at the next launch.
    await this.services.tokenStore.clear().catch(() => undefined);
    this.state.set({ status: 'signedOut', reason: 'expired', email: user.email });
  }

  /** Picks up a change of role. */
  private async refreshUser(scope: AccountScope): Promise<void> {
    const user = await unwrapResponse(scope.api.GET('/account'));
    const state = this.findState(scope);
    if (!state || user.id !== state.user.id || user.role === state.user.role) return;
    this.state.set({ ...state, user });
    await writeLocalAccount(this.services.storage, { user });
  }

  private findState(scope: AccountScope): SignedInState | undefined {
    const state = this.state.get();
    return state.status === 'signedIn' && state.scope === scope ? state : undefined;
  }
}
