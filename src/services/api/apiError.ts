interface FieldError {
  path: string;
  code: string;
}

interface ApiErrorDetails {
  status?: number;
  code?: string;
  fields?: FieldError[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no usable response arrived: no network, a timeout, or a body that is not JSON. */
  readonly status: number | null;
  /** The API's own error code. Null when the response came from something else, such as a proxy. */
  readonly code: string | null;
  readonly fields: FieldError[];
  readonly retryAfterSeconds: number | null;

  constructor(message: string, details: ApiErrorDetails) {
    super(message, { cause: details.cause });
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.fields = details.fields ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function createResponseError(response: Response, body: unknown): ApiError {
  const { code, fields } = Object(body) as { code?: unknown; fields?: FieldError[] };
  return new ApiError(`Request to ${response.url} failed with status ${response.status}`, {
    status: response.status,
    code: typeof code === 'string' ? code : undefined,
    fields,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}
