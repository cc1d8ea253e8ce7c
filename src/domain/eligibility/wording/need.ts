import type { TFunction } from 'i18next';

import { formatAcademicYear, getStartYear } from '../academicYear';
import { findLargestShortfall, findNextMilestone } from '../milestones';
import type { MilestoneResult, Verdict } from '../types';

type Translate = TFunction<'verdict'>;

/** The largest shortfall of `milestones`, and the share of it that one block must supply. */
function describeShortfall(milestones: MilestoneResult[], t: Translate): string {
  const describeMissing = ({ kind, scope, missing, creditsRequired }: MilestoneResult): string =>
    kind === 'first_unit' && creditsRequired === 1
      ? t('need.firstUnit')
      : t(`scope.${scope}`, { count: missing });
  const largest = findLargestShortfall(milestones);
  const block = findLargestShortfall(milestones.filter(({ scope }) => scope !== 'total'));
  if (!largest) return '';
  if (!block || block.missing === 0) return describeMissing(largest);
  if (block.missing === largest.missing) return describeMissing(block);
  return t('need.including', { total: describeMissing(largest), share: describeMissing(block) });
}

function describeNextNeed({ upcomingMilestones, targetYear }: Verdict, t: Translate): string {
  const unmet = upcomingMilestones.filter(({ missing }) => missing > 0);
  const year = findNextMilestone(unmet)?.dueYear;
  if (!year) return t('need.nothing', { targetYear });
  const milestones = unmet.filter(({ dueYear }) => dueYear === year);
  return t('need.next', { credits: describeShortfall(milestones, t), year });
}

/** One sentence on what the student still needs, or can do next, and by which year. */
export function describeNeed(verdict: Verdict, t: Translate): string {
  const { reason, targetYear, trace } = verdict;
  const openCredits = verdict.programme?.open.total ?? 0;
  const values = { targetYear, credits: describeShortfall(trace.milestones, t) };
  switch (reason) {
    case 'missing_fields':
      return t(verdict.missingFields[0]?.field === 'years' ? 'need.noYear' : 'need.missing_fields');
    case 'duplicate_year':
    case 'nationality':
    case 'entrance_exam_limit':
    case 'degree_limit':
      return t(`need.${reason}`, values);
    case 'programme_completed':
      return t(
        verdict.enrolmentCount > 0 ? 'need.completedWithOtherEnrolments' : 'need.programme_completed',
        values,
      );
    case 'no_counted_enrolment':
    case 'no_milestone_due':
    case 'milestone_met':
      return describeNextNeed(verdict, t);
    case 'annual_programme_passed': {
      const coming = verdict.upcomingMilestones.filter(({ dueYear }) => dueYear === targetYear);
      const credits = describeShortfall([...trace.milestones, ...coming], t);
      return t('need.annualAgain', { targetYear, credits });
    }
    case 'exams_remaining': {
      // An overdue milestone has an earlier dueYear than the exams that can still meet it.
      const year = formatAcademicYear(getStartYear(targetYear) - 1);
      return verdict.requiresAnnualProgramme
        ? t('need.wholeProgramme', { year, credits: t('scope.total', { count: openCredits }) })
        : t('need.exams', { year, credits: values.credits });
    }
    case 'jury_decision':
      return t(openCredits > 0 ? 'need.juryAfterExams' : 'need.jury', values);
    case 'milestone_missed':
      if (verdict.programme?.cycle === 'agregation') return t('need.missedAgregation', values);
      if (verdict.programme?.isChange) return t('need.missedAfterChange', values);
      return t(openCredits > 0 ? 'need.missedAfterExams' : 'need.missed', values);
  }
}
