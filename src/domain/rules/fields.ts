import ruleSetSchema from './ruleSetSchema.json';

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  type?: string;
  enum?: (string | number)[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

export type TextFormat = 'plain' | 'code' | 'url' | 'phone' | 'academicYear';
export type ReferenceTarget = 'source' | 'deadline' | 'fact';

interface ItemCountRange {
  minCount: number;
  maxCount: number;
}

type FieldControl =
  | { kind: 'text'; format: TextFormat; pattern: RegExp; maxLength: number }
  | { kind: 'localized'; maxLength: number }
  | { kind: 'number'; isInteger: boolean; min: number; max: number }
  | { kind: 'date' }
  | { kind: 'boolean' }
  | { kind: 'choice'; options: (string | number)[] }
  | { kind: 'reference'; target: ReferenceTarget }
  | ({ kind: 'references'; target: ReferenceTarget } & ItemCountRange)
  | ({ kind: 'list'; item: FieldSpec } & ItemCountRange)
  | { kind: 'group'; fields: FieldSpec[] };

/** How one property of the server's schema is edited. A list's item has the name of its list. */
export type FieldSpec = FieldControl & { name: string; isNullable: boolean };
export type FieldOfKind<Kind extends FieldSpec['kind']> = Extract<FieldSpec, { kind: Kind }>;

const DEFINITIONS: Record<string, JsonSchema> = ruleSetSchema.$defs;
export const PATH_FACTS = ruleSetSchema.$defs.PathFact.enum;
export const MAX_SENTENCE_LENGTH = ruleSetSchema.$defs.LocalizedText.properties.fr.maxLength;

const TEXT_FORMATS: Record<string, TextFormat> = {
  code: 'code',
  id: 'code',
  url: 'url',
  phone: 'phone',
  academicYear: 'academicYear',
};
const REFERENCE_TARGETS: Record<string, ReferenceTarget> = {
  sourceId: 'source',
  sourceIds: 'source',
  deadlineCode: 'deadline',
  anyOf: 'fact',
};
/** The schema lists inherited properties first, and a form reads better with its citation last. */
const CITATION_FIELD_NAMES = ['articleRef', 'sourceId', 'sourceIds'];

function parseGroup(properties: Record<string, JsonSchema>): FieldControl {
  const fields = Object.entries(properties)
    .map(([name, schema]) => parseField(name, schema))
    .sort(
      (first, second) => CITATION_FIELD_NAMES.indexOf(first.name) - CITATION_FIELD_NAMES.indexOf(second.name),
    );
  return { kind: 'group', fields };
}

function parseControl(name: string, schema: JsonSchema): FieldControl {
  const { $ref, type, items, minItems: minCount = 0, maxItems: maxCount = Infinity } = schema;
  const target = REFERENCE_TARGETS[name];
  const definition = $ref && DEFINITIONS[$ref.replace('#/$defs/', '')];

  if (definition === DEFINITIONS.LocalizedText) return { kind: 'localized', maxLength: MAX_SENTENCE_LENGTH };
  if (definition) return parseControl(name, definition);
  if (schema.properties) return parseGroup(schema.properties);
  if (target)
    return items ? { kind: 'references', target, minCount, maxCount } : { kind: 'reference', target };
  if (items) return { kind: 'list', item: parseField(name, items), minCount, maxCount };
  if (schema.enum) return { kind: 'choice', options: schema.enum };
  if (type === 'boolean') return { kind: 'boolean' };
  if (type === 'integer' || type === 'number') {
    return {
      kind: 'number',
      isInteger: type === 'integer',
      min: schema.minimum ?? 0,
      max: schema.maximum ?? Infinity,
    };
  }
  if (schema.format === 'date') return { kind: 'date' };
  return {
    kind: 'text',
    format: TEXT_FORMATS[name] ?? 'plain',
    pattern: new RegExp(schema.pattern ?? ''),
    maxLength: schema.maxLength ?? MAX_SENTENCE_LENGTH,
  };
}

function parseField(name: string, schema: JsonSchema): FieldSpec {
  // The schema's only unions are `T | null`, with T first.
  const nonNullSchema = schema.anyOf?.[0];
  return { name, isNullable: nonNullSchema !== undefined, ...parseControl(name, nonNullSchema ?? schema) };
}

export function getRuleSetField(name: keyof typeof ruleSetSchema.properties): FieldSpec {
  return parseField(name, ruleSetSchema.properties[name]);
}

export const CHANGE_NOTE_FIELD: FieldOfKind<'localized'> = {
  name: 'changeNote',
  kind: 'localized',
  isNullable: false,
  maxLength: MAX_SENTENCE_LENGTH,
};
