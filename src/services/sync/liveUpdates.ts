import type { Schemas } from '@/domain/records';
import type { Services, Unsubscribe } from '@/services/device/services';
import { parseJson } from '@/services/storage/parseJson';

import { getRetryDelayMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type Signal = Schemas['LiveSignal'];

/** Keeps a WebSocket open, reconnecting after a loss, and reports each signal. */
export function subscribeToLiveUpdates(
  services: Pick<Services, 'apiUrl' | 'createWebSocket'>,
  token: string,
  onSignal: (type: Signal['type'] | undefined) => void,
): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = services.createWebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live`);
    // A token in the URL would be written to access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => {
      failureCount = 0;
      onSignal((parseJson(String(event.data)) as Signal | undefined)?.type);
    };
    socket.onclose = (event) => {
      // The pull that follows learns whether the token has expired or the account is deleted.
      if (event.code === UNAUTHORIZED_CLOSE_CODE) onSignal('records_changed');
      reconnectTimer = setTimeout(connect, getRetryDelayMs(++failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
