import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useConfirm } from '@/contexts/ConfirmContext';
import type { UnsentReport } from '@/domain/reports/report';
import { useAction } from '@/hooks/app/useAction';
import { useReportQueue } from '@/hooks/reports/useReportQueue';

import { ReportHeading } from './ReportHeading';

export function UnsentReportTile({ report }: { report: UnsentReport }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const queue = useReportQueue();
  const confirm = useConfirm();
  const status = report.isRefused ? 'refused' : 'waiting';
  const retry = useAction(() => queue.retryAsText(report));
  const removal = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('own.deleteTitle'),
      message: t('own.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.remove(report);
  });

  return (
    <Tile className="gap-3">
      <ReportHeading report={report} status={status} />
      <Text selectable>{report.text}</Text>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" color="onSurfaceVariant" className="flex-1">
          {t(`own.${status}`)}
        </Text>
        <IconButton icon="trash-outline" variant="inset" label={t('own.delete')} onPress={removal.run} />
      </View>
      {report.isRefused && (
        <Button
          label={report.screenshotUri === null ? t('common:actions.retry') : t('own.retryAsText')}
          onPress={retry.run}
        />
      )}
    </Tile>
  );
}
