import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { downloadScreenshot } from '@/services/reports/reportApi';

/** A screenshot never changes, and is too large to keep once its screen has closed. */
export function useReportScreenshot(reportId: string): UseQueryResult<string> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['reports', 'screenshot', reportId],
    queryFn: () => downloadScreenshot(api, reportId),
    staleTime: 'static',
    gcTime: 0,
  });
}
