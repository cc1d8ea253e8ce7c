import { ApiError } from '@/services/api/apiError';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export type SignInFailure =
  | { kind: 'invalidEmail' | 'wrongCode' | 'unreachable' | 'storage' }
  | { kind: 'rateLimited'; retryAfterSeconds: number };

export function toSignInFailure(error: unknown): SignInFailure {
  if (!(error instanceof ApiError)) return { kind: 'storage' };
  if (error.status === 429) {
    return { kind: 'rateLimited', retryAfterSeconds: error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS };
  }
  if (error.code === null) return { kind: 'unreachable' };
  if (error.status === 401) return { kind: 'wrongCode' };
  if (error.status !== 422) return { kind: 'unreachable' };
  return { kind: error.fields.some((field) => field.path.endsWith('code')) ? 'wrongCode' : 'invalidEmail' };
}
