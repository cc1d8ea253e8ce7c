import { addPlainDays, type PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { formatAcademicYear, getCurrentStartYear, getStartYear } from '@/domain/eligibility';
import type { Letter, Refusal, RuleSet } from '@/domain/records';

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

// An estimate of the time between an application and its refusal. It only selects a default.
const APPLICATION_LEAD_DAYS = 30;

/** The start year of the first academic year that still takes an application on `date`. */
function getOpenStartYear(date: PlainDate, ruleSet: RuleSet): number {
  const startYear = getCurrentStartYear(date, ruleSet);
  const lastDate = findDeadlineDate(ruleSet, 'late_enrolment', startYear);
  return lastDate !== null && date <= lastDate ? startYear : startYear + 1;
}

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
      return getOpenStartYear(addPlainDays(refusal?.decisionDate ?? today, -APPLICATION_LEAD_DAYS), ruleSet);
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
