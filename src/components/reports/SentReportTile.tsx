import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Report } from '@/domain/reports/report';
import { useFormatters } from '@/hooks/app/useFormatters';

import { ReportHeading } from './ReportHeading';

export function SentReportTile({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  return (
    <Tile className="gap-3">
      <ReportHeading report={report} status={report.status} />
      <Text selectable>{report.text}</Text>
      {report.answeredAt !== null && (
        <View className="gap-1 rounded-button bg-background p-3">
          <Text variant="caption" weight="semibold" color="link">
            {t('own.answerHeading', { date: formatDate(report.answeredAt, 'medium') })}
          </Text>
          <Text selectable>{report.answer}</Text>
        </View>
      )}
    </Tile>
  );
}
