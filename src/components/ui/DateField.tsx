import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isPlainDate, type PlainDate } from '@/domain/calendar/plainDate';
import { parseDateInput, type YearInference } from '@/domain/input/date';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useToday } from '@/hooks/calendar/useToday';

import { CalendarSheet } from './CalendarSheet';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface DateFieldProps extends FieldProps {
  /** A plain date, null when empty, or the typed text when it is not a date: a form checks it with `isPlainDate`. */
  value: string | null;
  onChange: (value: string | null) => void;
  yearInference?: YearInference;
}

export function DateField({ value, onChange, yearInference, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = value !== null && isPlainDate(value) ? value : null;
  const isUnreadable = value !== null && date === null && typedText === null;

  function changeText(text: string): void {
    setTypedText(text);
    onChange(text.trim() === '' ? null : (parseDateInput(text, today, yearInference) ?? text));
  }

  function selectDate(selectedDate: PlainDate): void {
    setTypedText(null);
    setIsCalendarOpen(false);
    onChange(selectedDate);
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        error={isUnreadable ? t('dateField.invalid') : fieldProps.error}
        value={typedText ?? (date ? formatDate(date) : (value ?? ''))}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        placeholder={t('dateField.placeholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="calendar-outline"
            variant="plain"
            color="link"
            label={t('dateField.openCalendar', { label: fieldProps.label })}
            onPress={openCalendar}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={fieldProps.label}
          date={date}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
