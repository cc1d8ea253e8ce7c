import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import {
  TEXT_FIELD_LENGTHS,
  type DateFieldName,
  type LetterFields,
  type LetterKind,
  type TextFieldName,
} from '@/domain/recovery/letter/fields';

export interface LetterStepProps {
  kind: LetterKind;
  fields: LetterFields;
  onChange: (changes: LetterFields) => void;
}

const MULTILINE_FIELDS: readonly TextFieldName[] = [
  'senderAddress',
  'addressee',
  'argument',
  'changes',
  'plan',
  'annexes',
];
const MAX_DATE_TEXT_LENGTH = 100;

export function LetterTextField({
  name,
  fields,
  onChange,
}: LetterStepProps & { name: TextFieldName }): ReactNode {
  const { t } = useTranslation('recovery');
  const isContact = name === 'senderContact';
  return (
    <TextField
      label={t(`letters.fields.${name}.label`)}
      hint={t(`letters.fields.${name}.hint`)}
      value={fields[name] ?? ''}
      onChangeText={(text) => onChange({ [name]: text })}
      maxLength={TEXT_FIELD_LENGTHS[name]}
      multiline={MULTILINE_FIELDS.includes(name)}
      keyboardType={isContact ? 'email-address' : 'default'}
      autoCapitalize={isContact ? 'none' : name === 'senderName' ? 'words' : 'sentences'}
    />
  );
}

export function LetterDateField({
  name,
  error,
  fields,
  onChange,
}: LetterStepProps & { name: DateFieldName; error?: string }): ReactNode {
  const { t } = useTranslation('recovery');
  return (
    <DateField
      label={t(`letters.${name}`)}
      error={error}
      value={fields[name] || null}
      onChange={(date) => onChange({ [name]: date?.slice(0, MAX_DATE_TEXT_LENGTH) ?? '' })}
      yearInference={name === 'letterDate' ? 'next' : 'previous'}
    />
  );
}
