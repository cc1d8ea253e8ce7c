import type { TFunction } from 'i18next';

import type { RuleSet } from '@/domain/records';

import { formatAcademicYear } from '../academicYear';
import { getParameter } from '../rules';
import type { EligibilityRules, ExtraEnrolment, MilestoneResult, Notice, Verdict, YearTrace } from '../types';

type Translate = TFunction<'verdict'>;

export function describeReason({ reason }: Pick<Verdict, 'reason'>, t: Translate): string {
  return t(`reason.${reason}`);
}

/** The name of a milestone, such as "60 block 1 credits". */
export function describeMilestone(milestone: MilestoneResult, t: Translate): string {
  const count = milestone.creditsRequired;
  if (milestone.kind === 'first_unit' && count === 1) return t('milestone.firstUnit');
  return t(milestone.isFinal ? 'milestone.final' : `scope.${milestone.scope}`, { count });
}

/** Whether a year counts, and why not. A maintainer can exclude a situation that has no message. */
export function describeYearTrace({ exclusion, enrolmentNumber }: YearTrace, t: Translate): string {
  switch (exclusion) {
    case null:
      return t('year.counted', { number: enrolmentNumber });
    case 'return5y':
    case 'covid_neutral':
    case 'promo_sociale':
    case 'prior_degree':
    case 'recognised_in_degree':
    case 'other_cycle':
      return t(`year.excluded.${exclusion}`);
    default:
      return t('year.excluded.other');
  }
}

export function describeExtraEnrolment(extra: ExtraEnrolment, t: Translate): string {
  const { situation, count } = extra;
  const hasOwnMessage =
    situation === 'reorientation' ||
    situation === 'allegement' ||
    situation === 'veterinary_extension' ||
    situation === 'cc80_2026';
  return t('extra.entry', {
    amount: count === 0.5 ? t('extra.half') : t('extra.whole', { count }),
    cause: t(`extra.cause.${hasOwnMessage ? situation : 'other'}`),
    year: extra.yearLabel,
  });
}

/** The open point, and the question to put to the institution. */
export function describeNotice(
  { code }: Notice,
  rules: EligibilityRules,
  t: Translate,
): { title: string; text: string } {
  const values = {
    transitionalYear: formatAcademicYear(getParameter(rules, 'transitionalStartYear')),
    formerMinCredits: getParameter(rules, 'formerMinAnnualProgrammeCredits'),
    finalBalanceCredits: getParameter(rules, 'finalBalanceMaxCredits'),
    veterinaryCredits: getParameter(rules, 'veterinaryMinCredits'),
  };
  return { title: t(`notice.${code}.title`, values), text: t(`notice.${code}.text`, values) };
}

export function describeSourceState(
  { verifiedOn, isSecondary }: RuleSet['sources'][number],
  t: Translate,
  formatDate: (date: string) => string,
): string {
  if (verifiedOn === null) return t('source.unread');
  return t(isSecondary ? 'source.secondary' : 'source.read', { date: formatDate(verifiedOn) });
}

/** The legal texts that the engine cites, and the unread ones, which may change a result. */
export function listVerdictSources(ruleSet: RuleSet): RuleSet['sources'] {
  const { parameters, citations, milestones, situationAdjustments } = ruleSet;
  const entries = [...parameters, ...citations, ...milestones, ...situationAdjustments];
  const citedIds = new Set(entries.map(({ sourceId }) => sourceId));
  return ruleSet.sources.filter(
    ({ id, verifiedOn, isSecondary }) => !isSecondary && (citedIds.has(id) || verifiedOn === null),
  );
}
