import type { PlainDate } from '@/domain/calendar/plainDate';
import type { Letter, Refusal } from '@/domain/records';

import type { StudentRecord } from './context';
import { copyKnownFields, type LetterFields, type LetterKind } from './fields';

interface LetterOrigin {
  kind: LetterKind;
  exemptionCode?: string;
  refusal?: Refusal;
}

const CHANGE_KINDS: Record<string, string | undefined> = {
  mid_year_reorientation: 'reorient',
  second_term_reduction: 'lighten_term',
};

/** Prefills what the student has already entered elsewhere. Every value stays visible in the form. */
export function createInitialFields(
  { kind, exemptionCode = '', refusal }: LetterOrigin,
  { path, verdict }: StudentRecord,
  letters: readonly Letter[],
  today: PlainDate,
): LetterFields {
  const latestYear = path.at(-1)?.year;
  const isChange = kind === 'programme_change';
  const isContested =
    kind === 'internal_appeal' && (exemptionCode === 'status_challenge' || verdict.status === 'eligible');
  return {
    letterDate: today,
    programme: verdict.programme?.name ?? latestYear?.programme ?? '',
    academicYear: isChange && latestYear ? latestYear.label : verdict.targetYear,
    ...(isChange && { changeKind: CHANGE_KINDS[exemptionCode] ?? 'lighten_grounds' }),
    ...(isContested && { contestsStatus: 'yes' }),
    ...(refusal && {
      refusalId: refusal.id,
      decisionDate: refusal.decisionDate,
      appealSentDate: refusal.appealSentDate ?? '',
    }),
    ...copyKnownFields(letters, refusal?.id),
  };
}
