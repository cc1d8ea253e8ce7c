import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import { IncompletePath } from '@/components/whatIf/IncompletePath';
import { LightenCard } from '@/components/whatIf/LightenCard';
import { ReorientCard } from '@/components/whatIf/ReorientCard';
import { ScenarioCard } from '@/components/whatIf/ScenarioCard';
import { ScenarioComparison } from '@/components/whatIf/ScenarioComparison';
import type { ProgrammeStanding } from '@/domain/eligibility';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useVerdict } from '@/hooks/verdict/useVerdict';
import { useScenarios } from '@/hooks/whatIf/useScenarios';

function ScenarioList({ programme }: { programme: ProgrammeStanding }): ReactNode {
  const { t } = useTranslation('whatIf');
  const { formatDate } = useFormatters();
  const { access, stay, lighten, reorient } = useScenarios(programme);
  return (
    <>
      <Text color="onSurfaceVariant" className="px-1">
        {t('scenarios.intro', { year: stay.verdict.targetYear })}
      </Text>
      <ScenarioComparison outcomes={{ stay, lighten: lighten?.outcome, reorient: reorient?.outcome }} />
      <Disclaimer />
      {access.closure === null && (
        <Notice
          icon="time-outline"
          message={t('scenarios.deadline', { date: formatDate(access.deadline, 'dayMonth') })}
        />
      )}
      <ScenarioCard kind="stay" outcome={stay} />
      {lighten && <LightenCard {...lighten} />}
      {reorient && (
        <ReorientCard {...reorient} programme={programme} isOpenThisYear={access.closure === null} />
      )}
      {!lighten && (
        <Notice
          title={t('scenarios.lighten.closedTitle')}
          message={t(`scenarios.lighten.closed.${access.closure ?? 'already_lightened'}`)}
        />
      )}
    </>
  );
}

export function ScenariosScreen(): ReactNode {
  const { t } = useTranslation('whatIf');
  const { status, programme } = useVerdict();
  return (
    <Screen title={t('scenarios.title')}>
      {programme && status !== 'incomplete' ? <ScenarioList programme={programme} /> : <IncompletePath />}
    </Screen>
  );
}
