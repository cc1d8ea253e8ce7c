import { z } from 'zod/v3';

import { isPlainDate } from '@/domain/calendar/plainDate';
import { parseDecimal } from '@/domain/input/number';

import { MAX_SENTENCE_LENGTH, type FieldOfKind, type FieldSpec } from './fields';
import type { Section } from './sections';
import { cleanSentence, cleanText, findFormatError } from './textFormats';
import { toEntry, toList, toText, type RuleEntry, type RuleValue } from './values';

// Every validation message in this file is a key of `admin:errors`.

/** Converts a stored value to what its control holds. Without `value`, returns the empty control's. */
export function toFormValue(field: FieldSpec, value?: RuleValue): RuleValue {
  switch (field.kind) {
    case 'text':
    case 'number':
      return toText(value);
    case 'localized':
      return value ?? { fr: '', en: '' };
    case 'boolean':
      return value ?? false;
    case 'references':
      return value ?? [];
    case 'list':
      return value
        ? toList(value).map((item) => toFormValue(field.item, item))
        : Array.from({ length: field.minCount }, () => toFormValue(field.item));
    case 'group':
      return toFormValues(field.fields, toEntry(value));
    default:
      return value ?? null;
  }
}

export function toFormValues(fields: FieldSpec[], entry: RuleEntry): RuleEntry {
  return Object.fromEntries(fields.map((field) => [field.name, toFormValue(field, entry[field.name])]));
}

function createTextSchema({ format, pattern, maxLength }: FieldOfKind<'text'>): z.ZodType {
  const cleanTextSchema = z
    .string()
    .min(1, 'required')
    .max(maxLength, 'too_long')
    .regex(pattern, `invalid_${format}`)
    .superRefine((text, context) => {
      const message = findFormatError(format, text);
      if (message) context.addIssue({ code: 'custom', message });
    });
  return z
    .string()
    .transform((text) => cleanText(format, text))
    .pipe(cleanTextSchema);
}

function createNumberSchema({ isInteger, min, max }: FieldOfKind<'number'>): z.ZodType {
  const number = z
    .number({ message: 'not_a_number' })
    .refine((value) => !isInteger || Number.isInteger(value), 'int_from_float')
    .refine((value) => value >= min && value <= max, 'outside_range');
  return z.string().trim().min(1, 'required').transform(parseDecimal).pipe(number);
}

const sentenceSchema = z
  .string()
  .transform(cleanSentence)
  .pipe(z.string().min(1, 'required').max(MAX_SENTENCE_LENGTH, 'too_long'));
export const localizedTextSchema = z.object({ fr: sentenceSchema, en: sentenceSchema });

function createRequiredSchema(field: FieldSpec): z.ZodType {
  switch (field.kind) {
    case 'text':
      return createTextSchema(field);
    case 'number':
      return createNumberSchema(field);
    case 'localized':
      return localizedTextSchema;
    case 'date':
      return z.string({ message: 'required' }).refine(isPlainDate, 'invalid_date');
    case 'boolean':
      return z.boolean();
    case 'choice':
      return z.custom((value) => field.options.some((option) => option === value), 'choice_required');
    case 'reference':
      return z.string({ message: 'choice_required' });
    case 'references':
      return z.array(z.string()).min(field.minCount, 'choice_required').max(field.maxCount, 'too_many');
    case 'list':
      return z.array(createFieldSchema(field.item));
    case 'group':
      return z.object(createShape(field.fields));
  }
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) return Object.values(value).every(isBlank);
  return value === null || (typeof value === 'string' && value.trim() === '');
}

function createFieldSchema(field: FieldSpec): z.ZodType {
  const schema = createRequiredSchema(field);
  return field.isNullable
    ? z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable())
    : schema;
}

function createShape(fields: FieldSpec[]): Record<string, z.ZodType> {
  return Object.fromEntries(fields.map((field) => [field.name, createFieldSchema(field)]));
}

/** Parses an entry's form values. `takenKeys` are the keys of the section's other entries. */
export function createEntrySchema({ fields, keyName }: Section, takenKeys: string[]): z.AnyZodObject {
  const shape = createShape(fields);
  const keySchema = keyName === null ? undefined : shape[keyName];
  if (keyName !== null && keySchema) {
    shape[keyName] = keySchema.refine((key) => !takenKeys.includes(String(key)), 'duplicate_code');
  }
  return z.object(shape);
}
