import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toEntry, toText } from '@/domain/rules/values';

import { describeControlError, getChildError, type ControlProps } from './controlProps';

const LANGUAGES = ['fr', 'en'] as const;
const PARAGRAPH_FIELD_NAMES = ['description', 'note', 'warning', 'changeNote'];
const MIN_PARAGRAPH_LINE_COUNT = 3;
const CHARACTERS_PER_LINE = 34;

export function LocalizedControl({
  field,
  label,
  isLabelHidden,
  value,
  onChange,
  error,
  wording,
  inputRef,
}: ControlProps<'localized'>): ReactNode {
  const { t } = useTranslation('admin');
  const texts = toEntry(value);
  // Decided once, since switching to a multiline input would drop the focus.
  const [lineCount] = useState(
    Math.max(
      PARAGRAPH_FIELD_NAMES.includes(field.name) ? MIN_PARAGRAPH_LINE_COUNT : 1,
      ...LANGUAGES.map((language) => Math.ceil(toText(texts[language]).length / CHARACTERS_PER_LINE)),
    ),
  );
  const focusedLanguage = LANGUAGES.find((language) => getChildError(error, language)) ?? 'fr';

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={isLabelHidden ? undefined : wording.getFieldHint(field.name)}
    >
      {LANGUAGES.map((language) => (
        <TextField
          key={language}
          ref={language === focusedLanguage ? inputRef : undefined}
          label={t(`form.inLanguage.${language}`, { label })}
          isLabelHidden
          error={describeControlError({ error: getChildError(error, language), field, wording })}
          value={toText(texts[language])}
          onChangeText={(text) => onChange({ ...texts, [language]: text })}
          multiline={lineCount > 1}
          numberOfLines={lineCount}
          trailing={
            <Text
              variant="caption"
              weight="semibold"
              color="link"
              className="self-start py-3.5 pr-4"
              aria-hidden
            >
              {language.toUpperCase()}
            </Text>
          }
        />
      ))}
    </Field>
  );
}
