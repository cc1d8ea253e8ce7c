import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxTile } from '@/components/reports/InboxTile';
import { ReportList } from '@/components/reports/ReportList';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { REPORT_STATUSES, type ReportStatus } from '@/domain/reports/report';
import { listInboxReports, useInbox } from '@/hooks/reports/useInbox';
import { hasErrorCode } from '@/services/api/apiError';

export function ReportsInboxScreen(): ReactNode {
  const { t } = useTranslation('reports');
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = useInbox(status);
  const count = query.data?.pages[0]?.counts[status];

  if (hasErrorCode(query.error, 'forbidden')) {
    return (
      <Screen title={t('inbox.title')}>
        <EmptyState
          illustration="error"
          title={t('inbox.forbiddenTitle')}
          message={t('inbox.forbiddenMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('inbox.title')}
      overline={count === undefined ? t('inbox.overline') : t(`inbox.counts.${status}`, { count })}
      isScrollable={false}
    >
      <View className="px-4 pb-3">
        <SegmentedTabs
          label={t('inbox.filter')}
          options={REPORT_STATUSES.map((value) => ({ value, label: t(`inbox.tabs.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <ReportList
        key={status}
        reports={listInboxReports(query.data)}
        query={query}
        renderItem={({ item }) => <InboxTile report={item} />}
        onEndReached={() => {
          // A refetch in progress must not be cancelled by the next page.
          if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
        }}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
        emptyState={
          <EmptyState
            illustration="inbox"
            title={t(`inbox.empty.${status}.title`)}
            message={t(`inbox.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
