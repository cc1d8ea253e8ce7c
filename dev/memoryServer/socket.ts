import type { Schemas } from '@/domain/records';
import type { Unsubscribe } from '@/services/device/services';

import { findAccount, type ServerState } from './state';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The part of `WebSocket` that the app uses, connected to the server's signals. */
export class MemorySocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  private unsubscribe: Unsubscribe | undefined;

  constructor(private readonly state: ServerState) {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(text: string): void {
    const { token }: Schemas['LiveAuthentication'] = JSON.parse(text);
    const account = findAccount(this.state, token);
    if (!account) return this.onclose?.({ code: UNAUTHORIZED_CLOSE_CODE });

    this.unsubscribe = this.state.signals.subscribe(({ type, userId = account.user.id }) => {
      if (userId === account.user.id) this.onmessage?.({ data: JSON.stringify({ type }) });
    });
    this.onmessage?.({ data: JSON.stringify({ type: 'ready' }) });
  }

  close(): void {
    this.unsubscribe?.();
  }
}
