import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Report, UnsentReport } from '@/domain/reports/report';
import { ApiError } from '@/services/api/apiError';
import { isRefusal, uploadReport } from '@/services/reports/reportApi';
import { getRetryDelayMs } from '@/services/sync/backoff';

import { OWN_REPORTS_KEY } from './useOwnReports';
import { useReportQueue, useUnsentReports } from './useReportQueue';

/** Sends the queued reports, oldest first, and retries with a backoff. Mount it once. */
export function useReportSender(): void {
  const { api, syncClient } = useAccount();
  const { attachments } = useServices();
  const queryClient = useQueryClient();
  const queue = useReportQueue();
  const nextReport = useUnsentReports().find((report) => !report.isRefused);
  const isOnline = useSyncExternalStore(syncClient.status.subscribe, () => syncClient.status.get().isOnline);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;

    async function sendReport(report: UnsentReport): Promise<void> {
      try {
        const sentReport = await uploadReport(api, attachments, report);
        queryClient.setQueryData<Report[]>(OWN_REPORTS_KEY, (reports = []) => [
          sentReport,
          ...reports.filter(({ id }) => id !== sentReport.id),
        ]);
      } catch (error) {
        if (isRefusal(error)) return queue.markRefused(report);
        throw error;
      }
      void queryClient.invalidateQueries({ queryKey: OWN_REPORTS_KEY });
      await queue.remove(report);
    }

    function attemptSend(report: UnsentReport, attemptCount: number): void {
      sendReport(report).catch((error: unknown) => {
        const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
        const delayMs = Math.max(getRetryDelayMs(attemptCount), retryAfterMs);
        if (isActive) timeout = setTimeout(() => attemptSend(report, attemptCount + 1), delayMs);
      });
    }

    if (nextReport && isOnline) attemptSend(nextReport, 1);
    return () => {
      isActive = false;
      clearTimeout(timeout);
    };
  }, [api, attachments, isOnline, nextReport, queryClient, queue]);
}
