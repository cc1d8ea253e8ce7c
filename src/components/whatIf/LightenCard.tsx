import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperTile } from '@/components/courses/StepperTile';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { SourceLink } from '@/components/verdict/SourceLink';
import { getParameter } from '@/domain/eligibility';
import { endangersFamilyAllowance } from '@/domain/planning/lightening';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import type { LightenScenario } from '@/hooks/whatIf/useScenarios';

import { ScenarioCard } from './ScenarioCard';

export function LightenCard({
  outcome,
  programme,
  index,
  maxIndex,
  selectIndex,
}: LightenScenario): ReactNode {
  const { t } = useTranslation('whatIf');
  const ruleSet = useRuleSet();
  const count = getParameter(ruleSet, 'familyAllowanceMinCredits');
  const sourceId = ruleSet.parameters.find(({ code }) => code === 'familyAllowanceMinCredits')?.sourceId;
  const label = t('scenarios.lighten.credits');
  const { creditsEnrolled, droppedSubjects, droppedUnlistedCredits } = programme;
  const names = droppedSubjects.map(({ name }) => name);
  if (droppedUnlistedCredits > 0) names.push(t('unlisted.hint', { count: droppedUnlistedCredits }));
  return (
    <ScenarioCard kind="lighten" outcome={outcome}>
      <StepperTile title={label}>
        <Stepper
          label={label}
          value={index}
          min={0}
          max={maxIndex}
          formatValue={() => String(creditsEnrolled)}
          onChange={selectIndex}
        />
      </StepperTile>
      <Text>{t('scenarios.lighten.dropped', { names: names.join(', ') })}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {t('scenarios.lighten.condition')}
      </Text>
      {endangersFamilyAllowance(creditsEnrolled, ruleSet) ? (
        <Notice
          icon="warning-outline"
          tone="atRisk"
          title={t('scenarios.lighten.allowanceTitle')}
          message={t('scenarios.lighten.allowance', { count })}
        >
          {sourceId && <SourceLink sourceId={sourceId} />}
        </Notice>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {t('scenarios.lighten.note', { count })}
        </Text>
      )}
    </ScenarioCard>
  );
}
