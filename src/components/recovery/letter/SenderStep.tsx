import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';

import { LetterDateField, LetterTextField, type LetterStepProps } from './LetterFieldInputs';

export function SenderStep(props: LetterStepProps): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters.agreement' });
  return (
    <>
      <LetterTextField {...props} name="senderName" />
      <ChoiceChips
        label={t('label')}
        options={(['feminine', 'masculine', 'neutral'] as const).map((value) => ({ value, label: t(value) }))}
        value={props.fields.agreement ?? 'neutral'}
        onChange={(agreement) => props.onChange({ agreement })}
      />
      <LetterTextField {...props} name="senderAddress" />
      <LetterTextField {...props} name="senderContact" />
      <LetterTextField {...props} name="studentNumber" />
      <LetterTextField {...props} name="place" />
      <LetterDateField {...props} name="letterDate" />
    </>
  );
}
