import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Report } from '@/domain/reports/report';
import { useFormatters } from '@/hooks/app/useFormatters';

import { KIND_STYLES, STATUS_STYLES, type DisplayedStatus } from './reportStyles';

interface ReportHeadingProps {
  report: Pick<Report, 'kind' | 'createdAt'>;
  status?: DisplayedStatus;
}

export function ReportHeading({ report, status }: ReportHeadingProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const { icon, tone } = KIND_STYLES[report.kind];
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="max-w-full grow flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="shrink">
          <Text weight="semibold">{t(`kinds.${report.kind}`)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatDate(report.createdAt, 'dateTime')}
          </Text>
        </View>
      </View>
      {status && <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />}
    </View>
  );
}
