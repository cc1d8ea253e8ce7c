import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatAcademicYear } from '@/domain/eligibility';
import { findNextStartYear } from '@/domain/path/yearFormValues';
import type { AcademicYear } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useDeleteYear } from '@/hooks/path/useDeleteYear';
import { useYearForm } from '@/hooks/path/useYearForm';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

import { ProgrammeFields } from './ProgrammeFields';
import { ResultFields } from './ResultFields';
import { SituationFields } from './SituationFields';
import { YearLabelField } from './YearLabelField';

const INSTITUTION_TYPES = ['university', 'haute_ecole', 'arts'] as const;

interface YearEditorFormProps {
  existingYear?: AcademicYear;
  startYear?: number;
}

export function YearEditorForm({ existingYear, startYear }: YearEditorFormProps): ReactNode {
  const { t } = useTranslation(['path', 'common']);
  const navigation = useNavigation();
  const path = useVerdictInput();
  const form = useYearForm(existingYear, startYear);
  const allowExit = useDiscardGuard(form.isDirty);
  const { saveRecord } = useRecordActions();
  const deleteYear = useDeleteYear();
  const nextStartYear = findNextStartYear({ ...path, years: [...path.years, form.year] }, useRuleSet());
  // With large text, a second pinned button would leave no room for the form.
  const canAddNext = !useHasLargeText() && !existingYear && nextStartYear === form.values.startYear + 1;

  const saving = useAction((isAddingNext: boolean) =>
    form.handleSubmit(async () => {
      await saveRecord('year', form.year);
      allowExit();
      if (isAddingNext) navigation.dispatch(StackActions.replace('YearEditor', { startYear: nextStartYear }));
      else navigation.goBack();
    })(),
  );
  const deletion = useAction(async (year: AcademicYear) => {
    if (!(await deleteYear(year))) return;
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(existingYear ? 'editor.editTitle' : 'editor.addTitle')}
      exit="close"
      actions={
        existingYear && (
          <IconButton
            icon="trash-outline"
            color="notEligible"
            label={t('editor.delete')}
            onPress={() => deletion.run(existingYear)}
          />
        )
      }
      footer={
        <>
          {form.isRejected && (
            <Text variant="caption" color="notEligible" role="alert" className="text-center">
              {t('editor.hasErrors')}
            </Text>
          )}
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('common:actions.save')}
              variant={canAddNext ? 'secondary' : 'primary'}
              className="grow"
              onPress={() => saving.run(false)}
            />
            {canAddNext && (
              <Button
                label={t('editor.saveAndAdd', { year: formatAcademicYear(nextStartYear) })}
                className="max-w-full grow"
                onPress={() => saving.run(true)}
              />
            )}
          </View>
        </>
      }
    >
      <View className="gap-4">
        <YearLabelField form={form} />
        <ProgrammeFields form={form} />
        <ResultFields form={form} />
        <ChoiceChips
          label={t('editor.institutionType')}
          options={INSTITUTION_TYPES.map((value) => ({ value, label: t(`institution.${value}`) }))}
          value={form.values.institutionType}
          onChange={(institutionType) => form.setValues({ institutionType })}
        />
        <SituationFields form={form} />
      </View>
    </Screen>
  );
}
