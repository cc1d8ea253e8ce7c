import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperTile } from '@/components/courses/StepperTile';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { ProgrammeStanding } from '@/domain/eligibility';
import type { ReorientScenario } from '@/hooks/whatIf/useScenarios';

import { ScenarioCard } from './ScenarioCard';

interface ReorientCardProps extends ReorientScenario {
  programme: ProgrammeStanding;
  isOpenThisYear: boolean;
}

export function ReorientCard({
  outcome,
  programme,
  isOpenThisYear,
  ...scenario
}: ReorientCardProps): ReactNode {
  const { t } = useTranslation('whatIf');
  const year = outcome.verdict.targetYear;
  const label = t('scenarios.reorient.recognised');
  return (
    <ScenarioCard kind="reorient" outcome={outcome}>
      {isOpenThisYear && (
        <SegmentedTabs
          label={t('scenarios.reorient.timing')}
          options={[
            { value: true, label: t('scenarios.reorient.thisYear') },
            { value: false, label: t('scenarios.reorient.nextYear', { year }) },
          ]}
          value={scenario.isThisYear}
          onChange={scenario.setIsThisYear}
        />
      )}
      {programme.held.total > 0 && (
        <StepperTile title={label}>
          <Stepper
            label={label}
            value={scenario.creditsRecognised}
            min={0}
            max={Math.min(programme.held.total, programme.programmeCredits - 1)}
            onChange={scenario.setCreditsRecognised}
          />
        </StepperTile>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {t(`scenarios.reorient.${scenario.isThisYear ? 'thisYearNote' : 'nextYearNote'}`, {
          count: programme.programmeCredits,
        })}
      </Text>
    </ScenarioCard>
  );
}
