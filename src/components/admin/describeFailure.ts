import type { TFunction } from 'i18next';

import { hasErrorCode } from '@/services/api/apiError';

export function describeFailure(error: unknown, t: TFunction<'admin'>): string {
  const code = (['conflict', 'forbidden', 'validation_failed'] as const).find((candidate) =>
    hasErrorCode(error, candidate),
  );
  return t(`failures.${code ?? 'unreachable'}`);
}
