import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewForm } from '@/components/reports/ReviewForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ReportStatus } from '@/domain/reports/report';
import { useInboxReport } from '@/hooks/reports/useInbox';

export function ReportReviewScreen({
  route,
}: StaticScreenProps<{ status: ReportStatus; id: string }>): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const report = useInboxReport(route.params.status, route.params.id);
  if (report) return <ReviewForm report={report} />;
  return (
    <Screen title={t('review.title')} exit="close">
      <EmptyState illustration="inbox" title={t('review.missing')}>
        <Button
          label={t('review.openInbox')}
          onPress={() => navigation.dispatch(StackActions.popTo('ReportsInbox'))}
        />
      </EmptyState>
    </Screen>
  );
}
