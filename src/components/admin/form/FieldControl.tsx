import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toEntry, toText } from '@/domain/rules/values';

import { describeControlError, getChildError, type ControlProps } from './controlProps';
import { ListControl } from './ListControl';
import { LocalizedControl } from './LocalizedControl';
import { ReferencesControl } from './ReferencesControl';
import { SelectControl } from './SelectControl';
import { TextControl } from './TextControl';

const MAX_CHIP_COUNT = 5;

export function FieldControl(controlProps: ControlProps): ReactNode {
  const { t } = useTranslation('admin');
  const { field, value, onChange, error, wording } = controlProps;
  const label = field.isNullable ? t('form.optional', { label: controlProps.label }) : controlProps.label;
  const props = { ...controlProps, label };
  const fieldProps = {
    label,
    hint: wording.getFieldHint(field.name),
    error: describeControlError(props),
    onChange,
  };

  switch (field.kind) {
    case 'text':
    case 'number':
      return <TextControl {...props} field={field} />;
    case 'localized':
      return <LocalizedControl {...props} field={field} />;
    case 'date':
      return <DateField {...fieldProps} value={toText(value) || null} yearInference="previous" />;
    case 'boolean':
      return (
        <ListGroup>
          <SwitchRow title={label} subtitle={fieldProps.hint} value={value === true} onChange={onChange} />
        </ListGroup>
      );
    case 'choice':
      if (field.isNullable || field.options.length > MAX_CHIP_COUNT)
        return <SelectControl {...props} field={field} />;
      return (
        <ChoiceChips
          {...fieldProps}
          options={field.options.map((option) => ({
            value: option,
            label: wording.getChoiceLabel(field.name, option),
          }))}
          value={field.options.find((option) => option === value) ?? null}
        />
      );
    case 'reference':
      return <SelectControl {...props} field={field} />;
    case 'references':
      return <ReferencesControl {...props} field={field} />;
    case 'list':
      return (
        <ListControl {...props} field={field} renderItem={(itemProps) => <FieldControl {...itemProps} />} />
      );
    case 'group':
      return field.fields.map((child) => (
        <FieldControl
          key={child.name}
          field={child}
          label={wording.getFieldLabel(child.name)}
          value={toEntry(value)[child.name]}
          onChange={(childValue) => onChange({ ...toEntry(value), [child.name]: childValue })}
          error={getChildError(error, child.name)}
          wording={wording}
        />
      ));
  }
}
