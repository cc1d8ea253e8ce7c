import type { PlainDate } from '@/domain/calendar/plainDate';
import { formatAcademicYear, getStartYear } from '@/domain/eligibility';
import type { Letter, Refusal } from '@/domain/records';

import { getOpenStartYear, getRefusedStartYear } from '../refusalYear';
import type { StudentRecord } from './context';
import { copyKnownFields, type LetterFields, type LetterKind } from './fields';
import { findSupportingVerdict } from './ownCount';

interface LetterOrigin {
  kind: LetterKind;
  exemptionCode?: string;
  refusal?: Refusal;
}

const CHANGE_KINDS: Record<string, string | undefined> = {
  mid_year_reorientation: 'reorient',
  second_term_reduction: 'lighten_term',
};

function selectStartYear(
  { kind, refusal }: LetterOrigin,
  { path, verdict, ruleSet }: StudentRecord,
  today: PlainDate,
): number {
  switch (kind) {
    case 'programme_change':
      return path.find((year) => year.hasExamsRemaining)?.startYear ?? getOpenStartYear(today, ruleSet);
    case 'derogation':
      return Math.max(getStartYear(verdict.targetYear), getOpenStartYear(today, ruleSet));
    default:
      return getRefusedStartYear(refusal?.decisionDate ?? today, ruleSet);
  }
}

/** Prefills what the student has already entered elsewhere. Every value stays visible in the form. */
export function createInitialFields(
  origin: LetterOrigin,
  record: StudentRecord,
  letters: readonly Letter[],
  today: PlainDate,
): LetterFields {
  const { kind, exemptionCode = '', refusal } = origin;
  const fields: LetterFields = {
    letterDate: today,
    programme: record.verdict.programme?.name ?? record.path.at(-1)?.year.programme ?? '',
    academicYear: formatAcademicYear(selectStartYear(origin, record, today)),
    ...(refusal && {
      refusalId: refusal.id,
      decisionDate: refusal.decisionDate,
      appealSentDate: refusal.appealSentDate ?? '',
    }),
    ...copyKnownFields(letters, refusal),
  };
  if (kind === 'programme_change') fields.changeKind = CHANGE_KINDS[exemptionCode] ?? 'lighten_grounds';
  if (kind === 'formal_notice' && refusal?.outcome === null) fields.isUnanswered = 'yes';
  if (
    kind === 'internal_appeal' &&
    (exemptionCode === 'status_challenge' || findSupportingVerdict({ ...record, fields }))
  ) {
    fields.contestsStatus = 'yes';
  }
  return fields;
}
