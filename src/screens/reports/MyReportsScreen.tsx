import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportList } from '@/components/reports/ReportList';
import { SentReportTile } from '@/components/reports/SentReportTile';
import { UnsentReportTile } from '@/components/reports/UnsentReportTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getLatestAnswerTime, listOwnReports } from '@/domain/reports/report';
import { useReportFailure } from '@/hooks/app/useAction';
import { useLastReadAnswerTime, useOwnReports } from '@/hooks/reports/useOwnReports';
import { useUnsentReports } from '@/hooks/reports/useReportQueue';

export function MyReportsScreen(): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const showSaveFailure = useReportFailure();
  const query = useOwnReports();
  const sentReports = query.data ?? [];
  const reports = listOwnReports(useUnsentReports(), sentReports);
  const latestAnswerTime = getLatestAnswerTime(sentReports);
  const [lastReadTime, setLastReadTime] = useLastReadAnswerTime();

  useEffect(() => {
    if (latestAnswerTime > lastReadTime) setLastReadTime(latestAnswerTime).catch(showSaveFailure);
  }, [lastReadTime, latestAnswerTime, setLastReadTime, showSaveFailure]);

  return (
    <Screen
      title={t('own.title')}
      isScrollable={false}
      footer={
        <Button
          icon="create-outline"
          label={t('own.write')}
          onPress={() => navigation.navigate('ReportForm')}
        />
      }
    >
      <ReportList
        reports={reports}
        query={query}
        renderItem={({ item }) =>
          'status' in item ? <SentReportTile report={item} /> : <UnsentReportTile report={item} />
        }
        emptyState={
          <EmptyState illustration="inbox" title={t('own.emptyTitle')} message={t('own.emptyMessage')} />
        }
      />
    </Screen>
  );
}
