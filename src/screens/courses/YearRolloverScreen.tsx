import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RolloverPlan } from '@/components/courses/RolloverPlan';
import { RolloverResults } from '@/components/courses/RolloverResults';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/contexts/ToastContext';
import { getStartYear } from '@/domain/eligibility';
import type { Rollover } from '@/domain/planning/rollover';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useRollover } from '@/hooks/courses/useRollover';
import { useRolloverForm } from '@/hooks/courses/useRolloverForm';

function RolloverFormScreen({ rollover }: { rollover: Rollover }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const form = useRolloverForm(rollover);
  const allowExit = useDiscardGuard(form.isDirty);
  const opensYearEditor = form.plan === 'other' && !rollover.hasCurrentYear;

  const submit = useAction(async () => {
    await form.saveAnswers();
    allowExit();
    if (opensYearEditor) {
      return navigation.dispatch(
        StackActions.replace('YearEditor', { startYear: getStartYear(rollover.currentLabel) }),
      );
    }
    navigation.goBack();
    showToast({ message: t('rollover.saved') });
  });

  return (
    <Screen
      title={t('rollover.screenTitle')}
      exit="close"
      footer={
        <Button
          label={t(opensYearEditor ? 'common:actions.continue' : 'common:actions.save')}
          isDisabled={!form.isValid}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <RolloverResults rollover={rollover} form={form} />
      <RolloverPlan rollover={rollover} form={form} />
    </Screen>
  );
}

export function YearRolloverScreen(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const liveRollover = useRollover();
  // Saving ends the rollover, and the form has to outlive that until it has navigated away.
  const [initialRollover] = useState(liveRollover);
  const rollover =
    liveRollover ?? (initialRollover && { ...initialRollover, units: [], hasCurrentYear: true });
  if (rollover) return <RolloverFormScreen rollover={rollover} />;
  return (
    <Screen exit="close">
      <EmptyState illustration="path" title={t('rollover.saved')}>
        <Button
          label={t('rollover.showHome')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
