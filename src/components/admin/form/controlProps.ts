import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldOfKind, FieldSpec } from '@/domain/rules/fields';
import type { RuleValue } from '@/domain/rules/values';
import type { RuleWording } from '@/domain/rules/wording';

export interface ControlProps<Kind extends FieldSpec['kind'] = FieldSpec['kind']> {
  field: FieldOfKind<Kind>;
  label: string;
  isLabelHidden?: boolean;
  value: RuleValue | undefined;
  onChange: (value: RuleValue) => void;
  /** react-hook-form's error for this value, which nests as the value does. */
  error: unknown;
  wording: RuleWording;
  /** Lets the form focus its first invalid field. */
  inputRef?: Ref<TextInput>;
}

export function getChildError(error: unknown, key: string | number): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, key) : undefined;
}

export function describeControlError({
  error,
  field,
  wording,
}: Pick<ControlProps, 'error' | 'field' | 'wording'>): string | undefined {
  const code = getChildError(error, 'message');
  return typeof code === 'string' ? wording.describeError(code, field) : undefined;
}
