import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgrammeNameField } from '@/components/path/ProgrammeNameField';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getParameter } from '@/domain/eligibility';
import { questionsSchema, toQuestionsValues } from '@/domain/path/questionsForm';
import type { Profile } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useProfile, useUpdateProfile } from '@/hooks/records/useProfile';
import { useRuleSet } from '@/hooks/records/useRuleSet';

const NATIONALITY_OPTIONS = ['eu', 'assimilated', 'non_eu', 'unknown'] as const;

export function EligibilityQuestionsScreen({
  route,
}: StaticScreenProps<{ isLastStep?: boolean } | undefined>): ReactNode {
  const { t } = useTranslation(['path', 'common']);
  const navigation = useNavigation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const failureLimit = getParameter(useRuleSet(), 'entranceExamFailureLimit');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toQuestionsValues(profile),
    resolver: zodResolver(questionsSchema),
  });
  const nationality = useController({ control, name: 'nationalityStatus' }).field;
  const failureCount = useController({ control, name: 'failedEntranceExamCount' }).field;
  const allowExit = useDiscardGuard(formState.isDirty);

  const saving = useAction(async (answers: Partial<Profile>) => {
    await updateProfile({ ...answers, hasAnsweredEligibilityQuestions: true });
    allowExit();
    if (route.params?.isLastStep) navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    else navigation.goBack();
  });

  function formatFailureCount(count: number): string {
    if (count === 0) return t('questions.noFailure');
    return count === failureLimit ? t('questions.orMore', { count }) : String(count);
  }

  return (
    <Screen
      title={t('questions.title')}
      exit="close"
      footer={
        <View className="flex-row flex-wrap gap-2">
          {!profile.hasAnsweredEligibilityQuestions && (
            <Button
              label={t('common:actions.skip')}
              variant="secondary"
              className="grow"
              onPress={() => saving.run({})}
            />
          )}
          <Button
            label={t('common:actions.save')}
            className="grow"
            onPress={() => void handleSubmit((answers) => saving.run(answers))()}
          />
        </View>
      }
    >
      <View className="gap-5">
        <Text color="onSurfaceVariant" className="px-1">
          {t('questions.intro')}
        </Text>
        <ChoiceList
          label={t('questions.nationality')}
          options={NATIONALITY_OPTIONS.map((value) => ({
            value,
            label: t(`questions.status.${value}`),
            description: value === 'assimilated' ? t('questions.assimilatedHint') : undefined,
          }))}
          value={nationality.value}
          onChange={nationality.onChange}
        />
        <ChoiceChips
          label={t('questions.failedExams')}
          hint={t('questions.failedExamsHint')}
          options={Array.from({ length: failureLimit + 1 }, (_, value) => ({
            value,
            label: formatFailureCount(value),
          }))}
          value={Math.min(failureCount.value, failureLimit)}
          onChange={failureCount.onChange}
        />
        {failureCount.value > 0 && (
          <Controller
            control={control}
            name="entranceExamProgramme"
            render={({ field, fieldState }) => (
              <ProgrammeNameField
                ref={field.ref}
                label={t('questions.examProgramme')}
                error={fieldState.error && t('error.programmeRequired')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </View>
    </Screen>
  );
}
