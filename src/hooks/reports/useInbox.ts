import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Schemas } from '@/domain/records';
import type { Report, ReportStatus } from '@/domain/reports/report';
import { unwrapResponse } from '@/services/api/client';

export const INBOX_KEY = ['reports', 'inbox'];

type InboxData = InfiniteData<Schemas['ReportPage']>;

export function listInboxReports(data: InboxData | undefined): Report[] {
  return data?.pages.flatMap((page) => page.reports) ?? [];
}

export function useInbox(status: ReportStatus): UseInfiniteQueryResult<InboxData> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...INBOX_KEY, status],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/reports', { params: { query: { status, cursor } } })),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: true },
  });
}

/** The report as it was when its screen opened: answering moves it out of the list that held it. */
export function useInboxReport(status: ReportStatus, id: string): Report | undefined {
  const queryClient = useQueryClient();
  const [report] = useState(() =>
    listInboxReports(queryClient.getQueryData([...INBOX_KEY, status])).find((each) => each.id === id),
  );
  return report;
}
