import { createErrorResponse } from './route';

/** What the server does instead of answering normally. */
export type Fault =
  | 'offline'
  /** The request takes effect, but its response never arrives. */
  | 'lostResponse'
  | 'serverError'
  | 'unauthorized'
  | 'forbidden'
  | 'proxyForbidden'
  | 'rateLimited'
  | 'captivePortal';

export async function respondWithFault(
  fault: Fault,
  handleRequest: () => Promise<Response>,
): Promise<Response> {
  switch (fault) {
    case 'offline':
      throw new TypeError('Network request failed');
    case 'lostResponse':
      await handleRequest();
      throw new TypeError('Connection closed before the response');
    case 'serverError':
      return createErrorResponse(503, 'service_unavailable');
    case 'unauthorized':
      return createErrorResponse(401, 'unauthorized');
    case 'forbidden':
      return createErrorResponse(403, 'forbidden');
    case 'proxyForbidden':
      return new Response('<h1>Forbidden</h1>', { status: 403 });
    case 'rateLimited':
      return createErrorResponse(429, 'rate_limited', { 'Retry-After': '60' });
    case 'captivePortal':
      return new Response('<h1>Sign in to the Wi-Fi network</h1>');
  }
}

/** Rejects as `fetch` does if `signal` aborts first. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}
