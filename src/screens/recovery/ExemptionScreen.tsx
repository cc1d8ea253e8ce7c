import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySources } from '@/components/recovery/EntrySources';
import { EntrySummary } from '@/components/recovery/EntrySummary';
import { EvidenceChecklist } from '@/components/recovery/EvidenceChecklist';
import { ExemptionActions } from '@/components/recovery/ExemptionActions';
import { MatchReasons } from '@/components/recovery/MatchReasons';
import { MissingEntryScreen } from '@/components/recovery/MissingEntryScreen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useExemptionMatches } from '@/hooks/recovery/useMatches';

export function ExemptionScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { t } = useTranslation('recovery');
  const { formatDate, localize } = useFormatters();
  const match = useExemptionMatches().find(({ entry }) => entry.code === route.params.code);
  if (!match) return <MissingEntryScreen />;

  const { entry, answer, conditions, dueDate, isClosed } = match;
  const footer = entry.letterKind && !isClosed && (
    <ExemptionActions kind={entry.letterKind} exemptionCode={entry.code} />
  );
  return (
    <Screen title={t('exemptions.detailTitle')} footer={footer}>
      <EntrySummary entry={entry} answer={answer} answerLabel={t(`exemptions.groups.${answer}`)} />
      <Notice
        icon="person-circle-outline"
        title={t('exemptions.decidedBy')}
        message={localize(entry.decidedBy)}
      />
      {dueDate && (
        <Notice
          icon="calendar-outline"
          tone="atRisk"
          title={t(isClosed ? 'exemptions.closed' : 'exemptions.until', { date: formatDate(dueDate) })}
          message={t('exemptions.deadlineHint')}
        />
      )}
      {entry.evidence.length > 0 && <EvidenceChecklist evidence={entry.evidence} />}
      {conditions.length > 0 && !isClosed && <MatchReasons conditions={conditions} />}
      <Card title={t('matches.sources')}>
        <EntrySources {...entry} />
      </Card>
    </Screen>
  );
}
