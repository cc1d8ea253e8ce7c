import { useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { UnsentReport } from '@/domain/reports/report';
import { listUnsentReports, ReportQueue } from '@/services/reports/reportQueue';

export function useReportQueue(): ReportQueue {
  const { localValues } = useAccount();
  const { attachments } = useServices();
  return useMemo(() => new ReportQueue(localValues, attachments), [localValues, attachments]);
}

export function useUnsentReports(): readonly UnsentReport[] {
  const { localValues } = useAccount();
  return useSyncExternalStore(localValues.subscribe, () => listUnsentReports(localValues));
}
