import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArtworkReplay } from '@/components/library/ArtworkReplay';
import { SessionFacts } from '@/components/library/SessionFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { KpiRow } from '@/components/ui/KpiRow';
import { OverlineFallback } from '@/components/ui/OverlineFallback';
import { Screen } from '@/components/ui/Screen';
import { getLocalTimes } from '@/domain/statistics/localTime';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSubjectName } from '@/hooks/library/useSubjectName';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';

export function SessionDetailScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatters();
  const getSubjectName = useSubjectName();
  const session = useSessionHistory().find(({ id }) => id === route.params.sessionId);

  if (!session) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState illustration="library" title={t('detail.missing')}>
          <Button
            label={t('detail.openLibrary')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const { date, startTime, endTime } = getLocalTimes(session);
  return (
    <Screen title={getSubjectName(session)} overline={formatDate(date)}>
      <OverlineFallback>{formatDate(date)}</OverlineFallback>
      <Card tone="primary">
        <ArtworkReplay theme={session.theme} styleCode={session.styleCode} />
      </Card>
      <KpiRow
        items={[
          { value: formatDuration(session.focusedMin), label: t('detail.focused') },
          { value: startTime, label: t('detail.start') },
          { value: endTime, label: t('detail.end') },
        ]}
      />
      <SessionFacts session={session} />
    </Screen>
  );
}
