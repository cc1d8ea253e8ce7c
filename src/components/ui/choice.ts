import type { IconName } from './Icon';

export type ChoiceValue = string | number | boolean;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** The props shared by the single-choice controls. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
