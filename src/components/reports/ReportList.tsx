import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';

interface ReportListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'onEndReached' | 'ListFooterComponent'
> {
  reports: readonly Item[];
  query: Pick<UseQueryResult, 'isPending' | 'isError' | 'isFetching'> & { refetch: () => unknown };
  emptyState: ReactElement;
}

/** A list that comes from the server. When a fetch fails, it keeps showing what it last held. */
export function ReportList<Item extends { id: string }>({
  reports,
  query,
  emptyState,
  ...listProps
}: ReportListProps<Item>): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const retryProps = {
    label: t('common:actions.retry'),
    isLoading: query.isFetching,
    onPress: () => void query.refetch(),
  };
  const failureState = (
    <EmptyState illustration="offline" title={t('list.failureTitle')} message={t('list.failureMessage')}>
      <Button variant="secondary" {...retryProps} />
    </EmptyState>
  );
  const staleNotice = (
    <Notice icon="cloud-offline-outline" tone="atRisk" message={t('list.stale')}>
      <Button variant="ghost" {...retryProps} />
    </Notice>
  );
  const settledEmptyState = query.isError ? failureState : emptyState;

  return (
    <FlatList
      data={reports}
      keyExtractor={(report) => report.id}
      initialNumToRender={6}
      contentContainerClassName="grow gap-3 px-4 pb-4"
      ListHeaderComponent={query.isError && reports.length > 0 ? staleNotice : null}
      ListEmptyComponent={query.isPending ? <LoadingState /> : settledEmptyState}
      {...listProps}
    />
  );
}
