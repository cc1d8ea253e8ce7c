import { parseDecimal } from '@/domain/input/number';
import { MAX_WEEKLY_TARGET_HOURS, MIN_WEEKLY_TARGET_HOURS } from '@/domain/planning/limits';
import type { Letter, Refusal } from '@/domain/records';

import { parsePeriodBound } from './french';

export type LetterKind = Letter['kind'];

export const LETTER_KINDS = ['derogation', 'internal_appeal', 'formal_notice', 'programme_change'] as const;
export const GROUNDS = ['illness', 'bereavement', 'work', 'social', 'other'] as const;
export const MAX_BODY_LENGTH = 20_000;

export type Ground = (typeof GROUNDS)[number];

/** The maximum length of each free-text field. */
export const TEXT_FIELD_LENGTHS = {
  senderName: 80,
  senderAddress: 200,
  senderContact: 120,
  studentNumber: 30,
  place: 60,
  institution: 120,
  addressee: 200,
  programme: 120,
  newProgramme: 120,
  argument: 800,
  changes: 600,
  plan: 600,
  annexes: 600,
} as const;

export const CIRCUMSTANCE_FIELD_LENGTHS = {
  start: 40,
  end: 40,
  details: 500,
  effect: 300,
  annex: 120,
} as const;

export type TextFieldName = keyof typeof TEXT_FIELD_LENGTHS;
export type CircumstanceFieldName = keyof typeof CIRCUMSTANCE_FIELD_LENGTHS;
export type DateFieldName = 'letterDate' | 'decisionDate' | 'appealSentDate';

type FieldName =
  | TextFieldName
  | DateFieldName
  | `${Ground}.${CircumstanceFieldName}`
  | 'academicYear'
  | 'weeklyHours'
  /** `feminine` or `masculine`; any other value selects wording without agreement. */
  | 'agreement'
  /** `reorient`, `lighten_term` (art. 150) or `lighten_grounds` (art. 151). */
  | 'changeKind'
  /** `yes` when the student formally contests being non-eligible. */
  | 'contestsStatus'
  /** `yes` when the student confirms that the internal appeal got no decision. */
  | 'isUnanswered'
  /** The selected grounds, comma-separated. A deselected ground keeps its text. */
  | 'grounds'
  | 'refusalId';

export type LetterFields = Partial<Record<FieldName, string>>;
export type LetterStep = 'sender' | 'request' | 'circumstances' | 'plan' | 'annexes';

export function listLetterSteps(kind: LetterKind): LetterStep[] {
  return kind === 'formal_notice'
    ? ['sender', 'request', 'annexes']
    : ['sender', 'request', 'circumstances', 'plan', 'annexes'];
}

export function listSelectedGrounds({ grounds = '' }: LetterFields): Ground[] {
  return GROUNDS.filter((ground) => grounds.split(',').includes(ground));
}

export function toggleGround(fields: LetterFields, ground: Ground): LetterFields {
  const selected = listSelectedGrounds(fields);
  const grounds = selected.includes(ground)
    ? selected.filter((item) => item !== ground)
    : [...selected, ground];
  return { grounds: grounds.join(',') };
}

type PeriodError = 'unreadable' | 'end_before_start';

export function findPeriodError(
  fields: LetterFields,
  ground: Ground,
  bound: 'start' | 'end',
): PeriodError | null {
  const text = fields[`${ground}.${bound}`]?.trim();
  if (!text) return null;
  const value = parsePeriodBound(text);
  if (!value) return 'unreadable';
  const start = parsePeriodBound(fields[`${ground}.start`] ?? '');
  const comparedLength = value.hasDay ? 'YYYY-MM-DD'.length : 'YYYY-MM'.length;
  return start && value.date < start.date.slice(0, comparedLength) ? 'end_before_start' : null;
}

const IDENTITY_FIELDS = [
  'senderName',
  'senderAddress',
  'senderContact',
  'studentNumber',
  'place',
  'agreement',
] as const;

/** Copies the sender of an earlier letter, and the addressee too from the appeal against `refusal`. */
export function copyKnownFields(letters: readonly Letter[], refusal?: Refusal): LetterFields {
  const namedLetters = letters
    .filter(({ fields }) => fields.senderName)
    .sort((a, b) => b.createdAt - a.createdAt);
  const relatedLetter = refusal && findRefusalLetter(namedLetters, 'internal_appeal', refusal);
  const fields = (relatedLetter ?? namedLetters[0])?.fields ?? {};
  const names = relatedLetter
    ? [...IDENTITY_FIELDS, 'institution', 'addressee', 'programme', 'academicYear']
    : IDENTITY_FIELDS;
  return Object.fromEntries(names.flatMap((name) => (fields[name] ? [[name, fields[name]]] : [])));
}

export function parseWeeklyHours({ weeklyHours = '' }: LetterFields): number | null {
  const hours = parseDecimal(weeklyHours.replace(/h[a-z]*\s*$/i, ''));
  return hours !== null && hours >= MIN_WEEKLY_TARGET_HOURS && hours <= MAX_WEEKLY_TARGET_HOURS
    ? hours
    : null;
}

/** Finds the letter of a refusal, including one drafted before the refusal was entered. */
export function findRefusalLetter(
  letters: readonly Letter[],
  kind: LetterKind,
  { id, decisionDate }: Refusal,
): Letter | undefined {
  return letters.find(
    ({ kind: letterKind, fields }) =>
      letterKind === kind &&
      (fields.refusalId ? fields.refusalId === id : fields.decisionDate === decisionDate),
  );
}
