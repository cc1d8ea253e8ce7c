import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/device/services';

import { ApiError, createResponseError } from './apiError';
import type { paths } from './schema';

export type ApiClient = Client<paths>;

/** Longer than the server's 10 s SMTP timeout, so that its 503 arrives first. */
const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

interface Credentials {
  token: string;
  /** Receives the error code of each 401 that comes from the API itself. */
  onUnauthorized: (code: string) => void;
}

export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  credentials?: Credentials,
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const isUpload = credentials !== undefined && request.method === 'POST';
    const signal = AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    const response = await services.fetch(new Request(request, { signal }));
    if (response.status !== 401) return response;

    const error = createResponseError(response, await response.json());
    if (error.code !== null) credentials?.onUnauthorized(error.code);
    throw error;
  }

  return createClient<paths>({
    baseUrl: services.apiUrl,
    fetch: sendRequest,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

/** Resolves to the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<NonNullable<Result['data']>> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : new ApiError('No usable response from the API', { cause });
  });
  if (!response.ok) throw createResponseError(response, error);
  return data as NonNullable<Result['data']>;
}
