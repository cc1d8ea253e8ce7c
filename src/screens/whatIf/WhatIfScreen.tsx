import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { GradeSimulator } from '@/components/whatIf/GradeSimulator';
import { IncompletePath } from '@/components/whatIf/IncompletePath';
import { SimulationList } from '@/components/whatIf/SimulationList';
import { listOpenUnits } from '@/domain/planning/projection';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';

export function WhatIfScreen(): ReactNode {
  const { t } = useTranslation('whatIf');
  const navigation = useNavigation();
  const verdict = useVerdict();
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const units = useMemo(() => listOpenUnits(input, ruleSet), [input, ruleSet]);
  const isIncomplete = verdict.status === 'incomplete';
  if (!isIncomplete && units[0])
    return <GradeSimulator verdict={verdict} units={units} yearId={units[0].yearId} />;

  return (
    <Screen title={t('title')}>
      {isIncomplete ? (
        <IncompletePath />
      ) : (
        <EmptyState
          illustration="milestone"
          title={t('nothingOpen.title')}
          message={t('nothingOpen.message')}
        >
          <Button label={t('incomplete.action')} onPress={() => navigation.navigate('Path')} />
          <Button
            variant="secondary"
            label={t('scenarios.compare')}
            onPress={() => navigation.navigate('Scenarios')}
          />
        </EmptyState>
      )}
      <SimulationList />
    </Screen>
  );
}
