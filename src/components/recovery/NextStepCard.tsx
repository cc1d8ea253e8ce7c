import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findAcceptedAppeal,
  findUrgentRefusal,
  selectNextStep,
  type NextStep,
  type NextStepCode,
} from '@/domain/recovery/nextStep';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useFacts } from '@/hooks/recovery/useMatches';
import { useTrackedRefusals } from '@/hooks/recovery/useTrackedRefusals';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import { RefusalStepCard } from './refusal/RefusalStepCard';
import { StepCard } from './StepCard';

function VerdictStep({ code, dueDate }: NextStep): ReactNode {
  const { t } = useTranslation('recovery');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const actions: Record<NextStepCode, () => void> = {
    complete_path: () => navigation.navigate('Path'),
    enrol: () => navigation.navigate('Deadlines'),
    check_aid: () => navigation.navigate('Aid'),
    compare_options: () => navigation.navigate('Scenarios'),
    pass_exams: () => navigation.navigate('WhatIf'),
    ask_jury: () => navigation.navigate('Exemption', { code: 'jury_exception' }),
    check_nationality: () => navigation.navigate('EligibilityQuestions'),
    ask_about_agregation: () => navigation.navigate('Contacts'),
    reorient: () => navigation.navigate('Scenarios'),
    ask_derogation: () => navigation.navigate('Exemption', { code: 'derogation' }),
    ask_late_derogation: () => navigation.navigate('Exemption', { code: 'derogation' }),
    prepare_next_year: () => navigation.navigate('Exemptions'),
  };
  return (
    <StepCard
      overline={t('plan.nextStep')}
      title={t(`plan.steps.${code}.title`)}
      message={t(`plan.steps.${code}.message`, { date: dueDate ? formatDate(dueDate) : '' })}
      actionLabel={t(`plan.steps.${code}.action`)}
      onPress={actions[code]}
    />
  );
}

export function NextStepCard(): ReactNode {
  const verdict = useVerdict();
  const ruleSet = useRuleSet();
  const trackedRefusals = useTrackedRefusals();
  const step = selectNextStep(verdict, useFacts(), ruleSet, useToday());
  const refusal =
    findUrgentRefusal(trackedRefusals, step) ?? findAcceptedAppeal(trackedRefusals, verdict, ruleSet);
  return refusal ? <RefusalStepCard {...refusal} /> : <VerdictStep {...step} />;
}
