import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui/Stepper';
import { parseDecimal } from '@/domain/input/number';

import { StepperInput } from './StepperInput';
import { StepperTile } from './StepperTile';

interface IntegerFieldProps {
  label: string;
  subtitle?: string;
  /** NaN while the typed text is not an integer from `min` to `max`. */
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function IntegerField({ label, subtitle, value, min, max, onChange }: IntegerFieldProps): ReactNode {
  const { t } = useTranslation('courses');
  const [typed, setTyped] = useState<{ text: string; value: number } | null>(null);
  const isInvalid = Number.isNaN(value);

  function changeText(text: string): void {
    const number = parseDecimal(text) ?? NaN;
    const typedValue = Number.isInteger(number) && number >= min && number <= max ? number : NaN;
    setTyped({ text, value: typedValue });
    onChange(typedValue);
  }

  return (
    <StepperTile
      title={label}
      subtitle={subtitle}
      error={isInvalid ? t('wholeNumber', { min, max }) : undefined}
    >
      <Stepper label={label} value={isInvalid ? min - 1 : value} min={min} max={max} onChange={onChange}>
        <StepperInput
          label={label}
          inputMode="numeric"
          value={typed && Object.is(typed.value, value) ? typed.text : String(value)}
          onChangeText={changeText}
        />
      </Stepper>
    </StepperTile>
  );
}
