import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useReportScreenshot } from '@/hooks/reports/useReportScreenshot';

/** Tall enough to read the text of a phone's whole screen. */
const IMAGE_STYLE = { height: 560 };

export function ReportScreenshot({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { data: uri, isFetching, refetch } = useReportScreenshot(reportId);
  if (isFetching) return <LoadingState />;
  if (uri === undefined) {
    return (
      <Notice icon="image-outline" tone="atRisk" message={t('screenshot.loadFailure')}>
        <Button variant="ghost" label={t('common:actions.retry')} onPress={() => void refetch()} />
      </Notice>
    );
  }
  return (
    <View className="gap-3 rounded-tile bg-surface p-4">
      <Text weight="semibold">{t('screenshot.attached')}</Text>
      <Image
        source={{ uri }}
        accessible
        aria-label={t('screenshot.attached')}
        resizeMode="contain"
        style={IMAGE_STYLE}
      />
    </View>
  );
}
