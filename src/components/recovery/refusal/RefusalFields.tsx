import type { ReactNode } from 'react';
import { Controller, useController, useWatch, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { DateField } from '@/components/ui/DateField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { Schemas } from '@/domain/records';
import type { RefusalDateField, RefusalProgressField } from '@/domain/recovery/refusal';
import type { RefusalFormError } from '@/domain/recovery/refusalForm';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import type { RefusalForm } from '@/hooks/recovery/useRefusalForm';

interface FieldsProps {
  control: RefusalForm['control'];
}

function useErrorText(): (error: FieldError | undefined) => string | undefined {
  const { t } = useTranslation('recovery');
  const { responseDays } = useRuleSet().internalAppeal;
  return (error) => error && t(`refusals.form.errors.${error.message as RefusalFormError}`, { responseDays });
}

function useSelectedRemedy({ control }: FieldsProps): Schemas['Remedy'] | undefined {
  const kind = useWatch({ control, name: 'kind' });
  return useRuleSet().remedies.find(({ code }) => code === kind);
}

function RefusalDate({
  control,
  name,
  hint,
}: FieldsProps & { name: RefusalDateField; hint?: string }): ReactNode {
  const { t } = useTranslation('recovery');
  const { field, fieldState } = useController({ control, name });
  const error = useErrorText()(fieldState.error);
  return (
    <DateField
      label={t(`refusals.form.${name}`)}
      hint={hint}
      error={error}
      value={field.value}
      onChange={field.onChange}
      yearInference="previous"
    />
  );
}

export function DecisionFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'refusals.form' });
  const { localize } = useFormatters();
  const { remedies } = useRuleSet();
  const getErrorText = useErrorText();
  const remedy = useSelectedRemedy({ control });
  const timeLimitHint = remedy?.timeLimitDays
    ? t(remedy.isWorkingDays ? 'legalWorkingLimitHint' : 'legalLimitHint', { count: remedy.timeLimitDays })
    : t('timeLimitHint');
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState }) => (
          <ChoiceList
            label={t('kind')}
            error={getErrorText(fieldState.error)}
            options={remedies.map(({ code, decision }) => ({ value: code, label: localize(decision) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <RefusalDate control={control} name="decisionDate" hint={t('decisionDateHint')} />
      <Controller
        control={control}
        name="timeLimitDays"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('timeLimitDays')}
            hint={timeLimitHint}
            error={getErrorText(fieldState.error)}
            keyboardType="number-pad"
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="isWorkingDays"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              title={t('isWorkingDays')}
              subtitle={t('isWorkingDaysHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </>
  );
}

/** With `step`, the empty fields of the other steps are hidden. */
export function ProgressFields({ control, step }: FieldsProps & { step?: RefusalProgressField }): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'refusals.form' });
  const remedy = useSelectedRemedy({ control });
  const [appealSentDate, formalNoticeSentDate] = useWatch({
    control,
    name: ['appealSentDate', 'formalNoticeSentDate'],
  });
  const canSendFormalNotice = remedy?.isInternalAppeal && appealSentDate !== null;
  const hasFormalNotice =
    formalNoticeSentDate !== null || (step ? step === 'formalNoticeSentDate' : canSendFormalNotice);
  return (
    <>
      <RefusalDate control={control} name="appealSentDate" />
      {hasFormalNotice && (
        <RefusalDate control={control} name="formalNoticeSentDate" hint={t('formalNoticeHint')} />
      )}
      {(!step || step === 'outcome') && (
        <Controller
          control={control}
          name="outcome"
          render={({ field }) => (
            <ChoiceChips
              label={t('outcome')}
              options={(['none', 'accepted', 'rejected'] as const).map((value) => ({
                value,
                label: t(`outcomes.${value}`),
              }))}
              value={field.value ?? 'none'}
              onChange={(value) => field.onChange(value === 'none' ? null : value)}
            />
          )}
        />
      )}
    </>
  );
}
