import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { ReportFormValues } from '@/domain/reports/forms';
import { REPORT_KINDS } from '@/domain/reports/report';

import { MessageField } from './MessageField';
import { KIND_STYLES } from './reportStyles';

export function ReportFields({ control }: { control: Control<ReportFormValues> }): ReactNode {
  const { t } = useTranslation('reports');
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <>
      <ChoiceChips
        label={t('form.kind')}
        options={REPORT_KINDS.map((value) => ({
          value,
          label: t(`form.kinds.${value}`),
          icon: KIND_STYLES[value].icon,
        }))}
        value={kind}
        onChange={onChange}
      />
      <MessageField
        control={control}
        name="text"
        label={t('form.text')}
        placeholder={t(`form.placeholders.${kind}`)}
        hint={t('form.textHint')}
      />
    </>
  );
}
