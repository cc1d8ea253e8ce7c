import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useReportScreenshot } from '@/hooks/reports/useReportScreenshot';

/** Tall enough to read the text of a phone's whole screen. */
const WINDOW_HEIGHT_SHARE = 0.7;

export function ReportScreenshot({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { height } = useWindowDimensions();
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
    <View className="overflow-hidden rounded-tile bg-surface p-3">
      <Image
        source={{ uri }}
        accessible
        aria-label={t('screenshot.attached')}
        resizeMode="contain"
        style={{ height: height * WINDOW_HEIGHT_SHARE }}
      />
    </View>
  );
}
