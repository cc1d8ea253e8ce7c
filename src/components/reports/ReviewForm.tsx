import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Report } from '@/domain/reports/report';
import { useReportReview } from '@/hooks/reports/useReportReview';

import { ContextBadges } from './ContextBadges';
import { MessageField } from './MessageField';
import { ReportHeading } from './ReportHeading';
import { ReportScreenshot } from './ReportScreenshot';

export function ReviewForm({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const { control, answering, closing } = useReportReview(report);
  return (
    <Screen
      title={t('review.title')}
      exit="close"
      footer={
        <Button
          icon="send"
          label={t(report.answer === null ? 'review.send' : 'review.update')}
          isLoading={answering.isPending}
          isDisabled={closing.isPending}
          onPress={answering.run}
        />
      }
    >
      <Card>
        <ReportHeading report={report} status={report.status === 'open' ? undefined : report.status} />
        <Text selectable>{report.text}</Text>
        <ContextBadges {...report} />
      </Card>
      <MessageField
        control={control}
        name="text"
        label={t('review.answer')}
        placeholder={t('review.placeholder')}
        hint={t('review.answerHint')}
      />
      {report.status !== 'closed' && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t('review.close')}
          isLoading={closing.isPending}
          isDisabled={answering.isPending}
          onPress={closing.run}
        />
      )}
      {report.hasScreenshot && <ReportScreenshot reportId={report.id} />}
    </Screen>
  );
}
