import type { Schemas } from '@/domain/records';
import type { paths } from '@/services/api/schema';

import type { Account } from './state';

interface RouteRequest {
  request: Request;
  query: URLSearchParams;
  /** The values of the path's `{placeholders}`, by name. */
  pathParameters: Record<string, string>;
}

type Handler<Context> = (context: Context) => Response | Promise<Response>;

export type Route = { method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'; path: keyof paths } & (
  | { access: 'public'; handle: Handler<RouteRequest> }
  | { access: 'user' | 'maintainer'; handle: Handler<RouteRequest & { account: Account; token: string }> }
);

export function createJsonResponse<Body>(
  body: Body,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorResponse']['code'],
  headers?: Record<string, string>,
): Response {
  return createJsonResponse<Schemas['ErrorResponse']>({ code, message: code }, status, headers);
}
