import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_PRIOR_STUDY_HOURS,
  MAX_SUBJECT_CREDITS,
  MAX_SUBJECT_NAME_LENGTH,
  MIN_SUBJECT_CREDITS,
} from '@/domain/planning/limits';
import type { SubjectFormValues } from '@/domain/planning/subjectForm';
import { isPassedSubject } from '@/domain/planning/subjects';
import type { Subject } from '@/domain/records';
import { usePathSummary } from '@/hooks/path/usePathSummary';

import { ColorPicker } from './ColorPicker';
import { IntegerField } from './IntegerField';
import { ProgrammeChips } from './ProgrammeChips';
import { ResitChoice } from './ResitChoice';
import { StatusChips } from './StatusChips';

interface SubjectFieldsProps {
  form: UseFormReturn<SubjectFormValues, unknown, Subject>;
  isNew: boolean;
}

export function SubjectFields({ form, isNew }: SubjectFieldsProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const values = form.watch();
  const { errors, isSubmitted } = form.formState;
  const blocks = usePathSummary().find(({ year }) => year.id === values.yearId)?.curriculumBlocks ?? [];
  const setValues = (fields: Partial<SubjectFormValues>): void =>
    form.setValues((current) => ({ ...current, ...fields }), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  const hasResit = values.status === 'failed' && values.hasResit;
  const nameError = t(errors.name?.type === 'too_big' ? 'editor.nameTooLong' : 'editor.nameMissing', {
    max: MAX_SUBJECT_NAME_LENGTH,
  });

  return (
    <>
      <Controller
        control={form.control}
        name="name"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            error={errors.name && nameError}
            value={field.value}
            onChangeText={field.onChange}
            autoFocus={isNew}
          />
        )}
      />
      <IntegerField
        label={t('editor.credits')}
        min={MIN_SUBJECT_CREDITS}
        max={MAX_SUBJECT_CREDITS}
        value={values.credits}
        onChange={(credits) => setValues({ credits })}
      />
      <ProgrammeChips
        yearId={values.yearId}
        onChange={({ year, defaultCurriculumBlock }) =>
          setValues({ yearId: year.id, curriculumBlock: defaultCurriculumBlock })
        }
      />
      {blocks.length > 1 && (
        <ChoiceChips
          label={t('editor.block')}
          options={blocks.map((value) => ({ value, label: t(`block.${value}`) }))}
          value={values.curriculumBlock}
          onChange={(curriculumBlock) => setValues({ curriculumBlock })}
        />
      )}
      <StatusChips
        value={values.status}
        hint={isNew && isPassedSubject(values) ? t('editor.passedHint') : undefined}
        onChange={(status) => setValues({ status, hasResit: status === 'failed' })}
      />
      {values.status === 'failed' && (
        <ResitChoice value={values.hasResit} onChange={(value) => setValues({ hasResit: value })} />
      )}
      <DateField
        label={t(hasResit ? 'resit.date' : 'editor.examDate')}
        error={errors.examDate && t('common:dateField.invalid')}
        value={values.examDate}
        onChange={(examDate) => setValues({ examDate })}
      />
      <ColorPicker value={values.colorIndex} onChange={(colorIndex) => setValues({ colorIndex })} />
      <Controller
        control={form.control}
        name="priorStudyHours"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label={t('editor.priorHours')}
            hint={t('editor.priorHoursHint')}
            error={errors.priorStudyHours && t('editor.priorHoursInvalid', { max: MAX_PRIOR_STUDY_HOURS })}
            placeholder="0"
            inputMode="decimal"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}
