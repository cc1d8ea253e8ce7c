import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Report } from '@/domain/reports/report';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { unwrapResponse } from '@/services/api/client';
import { INTERNAL_KEY_PREFIX } from '@/services/storage/localValueStore';

export const OWN_REPORTS_KEY = ['reports', 'own'];

/** The reports that the server holds for this user. */
export function useOwnReports(): UseQueryResult<Report[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: OWN_REPORTS_KEY,
    queryFn: () => unwrapResponse(api.GET('/reports/mine')),
    meta: { isPersisted: true },
  });
}

/** The time of the latest answer that this device has shown. */
export function useLastReadAnswerTime(): ReturnType<typeof useLocalValue<number>> {
  return useLocalValue(`${INTERNAL_KEY_PREFIX}lastReadAnswerTime`, 0);
}
