import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  findUrgentRefusal,
  selectNextStep,
  type NextStep,
  type NextStepCode,
} from '@/domain/recovery/nextStep';
import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useFacts } from '@/hooks/recovery/useMatches';
import { useStageText } from '@/hooks/recovery/useStageText';
import { useTrackedRefusals } from '@/hooks/recovery/useTrackedRefusals';
import { useVerdict } from '@/hooks/verdict/useVerdict';

interface StepCardProps {
  overline: string;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function StepCard({ overline, title, message, actionLabel, onPress }: StepCardProps): ReactNode {
  return (
    <Card tone="primary">
      <View className="gap-1">
        <Text variant="caption" weight="medium" color="link">
          {overline}
        </Text>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
      </View>
      <Button label={actionLabel} onPress={onPress} />
    </Card>
  );
}

function RefusalStep({ refusal, remedy, stage }: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const { title, message, summary } = useStageText(stage);
  return (
    <StepCard
      overline={`${remedy ? localize(remedy.title) : t('plan.nextStep')} · ${summary}`}
      title={title}
      message={message}
      actionLabel={t('plan.openRefusal')}
      onPress={() => navigation.navigate('Refusal', { refusalId: refusal.id })}
    />
  );
}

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
  const step = selectNextStep(useVerdict(), useFacts(), useRuleSet(), useToday());
  const urgentRefusal = findUrgentRefusal(useTrackedRefusals(), step);
  return urgentRefusal ? <RefusalStep {...urgentRefusal} /> : <VerdictStep {...step} />;
}
