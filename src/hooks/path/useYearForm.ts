import { useMemo, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { evaluateYearForm, type YearFormResult } from '@/domain/path/yearForm';
import {
  createYearFormValues,
  suggestStartYear,
  toYearFormValues,
  type YearFormValues,
} from '@/domain/path/yearFormValues';
import { toEditedYear } from '@/domain/planning/storedCredits';
import type { AcademicYear } from '@/domain/records';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export interface YearForm
  extends YearFormResult, Pick<UseFormReturn<YearFormValues>, 'control' | 'handleSubmit'> {
  values: YearFormValues;
  isDirty: boolean;
  /** A save was refused, and an error remains. */
  isRejected: boolean;
  setValues: (values: Partial<YearFormValues>) => void;
  getErrorMessage: (name: keyof YearFormValues) => string | undefined;
}

/** The form of `existingYear`, or of a new year that begins in `startYear`. */
export function useYearForm(existingYear: AcademicYear | undefined, startYear: number | undefined): YearForm {
  const { t } = useTranslation('path');
  const { createId } = useServices();
  const path = usePlanningInput();
  const rules = useRuleSet();
  const [yearId] = useState(() => existingYear?.id ?? createId());
  const [newFiguresId] = useState(createId);
  const [defaultValues] = useState(() =>
    existingYear
      ? toYearFormValues(existingYear, path)
      : createYearFormValues(startYear ?? suggestStartYear(path, rules), path, rules),
  );
  const context = useMemo(() => ({ yearId, path, rules }), [yearId, path, rules]);

  const form = useForm<YearFormValues>({
    defaultValues,
    resolver(submittedValues) {
      const entries = Object.entries(evaluateYearForm(submittedValues, context).errors);
      const errors: FieldErrors<YearFormValues> = Object.fromEntries(
        entries.map(([name, { code }]) => [name, { type: code }]),
      );
      return entries.length > 0 ? { values: {}, errors } : { values: submittedValues, errors: {} };
    },
  });
  const values = useWatch({
    control: form.control,
    compute: (currentValues: YearFormValues) => currentValues,
  });
  // Most rules span several fields, so messages follow from all the values and not from the edited field.
  const result = useMemo(() => evaluateYearForm(values, context), [values, context]);
  const { isDirty, isSubmitted } = form.formState;

  return {
    ...result,
    year: toEditedYear(result.year, path, newFiguresId),
    values,
    control: form.control,
    handleSubmit: form.handleSubmit,
    isDirty,
    isRejected: isSubmitted && Object.keys(result.errors).length > 0,
    setValues(changedValues) {
      for (const name of Object.keys(changedValues) as (keyof YearFormValues)[]) {
        form.setValue(name, { ...values, ...changedValues }[name], { shouldDirty: true });
      }
    },
    getErrorMessage(name) {
      const error = result.errors[name];
      // Pickers cannot be half typed, so their errors need not wait for a save.
      const isShown = isSubmitted || name === 'startYear' || name === 'situations';
      return error && isShown ? t(`error.${error.code}`, { limit: error.limit }) : undefined;
    },
  };
}
