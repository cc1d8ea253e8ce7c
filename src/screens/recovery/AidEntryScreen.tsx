import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySources } from '@/components/recovery/EntrySources';
import { EntrySummary } from '@/components/recovery/EntrySummary';
import { MatchReasons } from '@/components/recovery/MatchReasons';
import { MissingEntryScreen } from '@/components/recovery/MissingEntryScreen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAidMatches } from '@/hooks/recovery/useMatches';

export function AidEntryScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const match = useAidMatches().find(({ entry }) => entry.code === route.params.code);
  if (!match) return <MissingEntryScreen />;

  const { entry, answer, conditions } = match;
  return (
    <Screen title={t('aid.detailTitle')}>
      <EntrySummary entry={entry} answer={answer} answerLabel={t(`aid.groups.${answer}`)} />
      {entry.warning && <Notice icon="warning-outline" tone="atRisk" message={localize(entry.warning)} />}
      <Notice
        icon="calendar-outline"
        title={t('aid.deadline')}
        message={entry.deadline ? localize(entry.deadline) : t('aid.noDeadline')}
      />
      {conditions.length > 0 && <MatchReasons conditions={conditions} />}
      <Card title={t('matches.sources')}>
        <EntrySources {...entry} />
      </Card>
      <Text variant="caption" color="onSurfaceVariant" className="text-center">
        {t('aid.notice')}
      </Text>
    </Screen>
  );
}
