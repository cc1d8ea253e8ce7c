import type { TFunction } from 'i18next';

import type { SignInFailure } from '@/services/auth/signInFailure';

export function describeFailure(failure: SignInFailure, t: TFunction<'auth'>): string {
  if (failure.kind !== 'rateLimited') return t(`failures.${failure.kind}`);
  return t('failures.rateLimited', { delay: describeDelay(failure.retryAfterSeconds, t) });
}

export function describeDelay(seconds: number, t: TFunction<'auth'>): string {
  if (seconds <= 90) return t('delay.seconds', { count: seconds });
  if (seconds <= 90 * 60) return t('delay.minutes', { count: Math.ceil(seconds / 60) });
  return t('delay.hours', { count: Math.ceil(seconds / 3600) });
}
