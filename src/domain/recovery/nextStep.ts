import type { PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { getCurrentStartYear, getStartYear, type Verdict } from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

import type { PathFacts } from './pathFacts';

export type NextStepCode =
  | 'complete_path'
  | 'check_aid'
  | 'compare_options'
  | 'pass_exams'
  | 'ask_jury'
  | 'check_nationality'
  | 'reorient'
  | 'ask_derogation'
  | 'ask_late_derogation'
  | 'prepare_next_year';

interface NextStep {
  code: NextStepCode;
  dueDate?: PlainDate;
}

export function selectNextStep(
  verdict: Verdict,
  facts: PathFacts,
  ruleSet: RuleSet,
  today: PlainDate,
): NextStep {
  function findOpenStep(code: NextStepCode, deadlineCode: string, startYear: number): NextStep | null {
    const dueDate = findDeadlineDate(ruleSet, deadlineCode, startYear);
    return dueDate !== null && today <= dueDate ? { code, dueDate } : null;
  }

  if (verdict.status === 'incomplete') return { code: 'complete_path' };
  if (verdict.status === 'eligible') return { code: 'check_aid' };
  if (verdict.reason === 'nationality') return { code: 'check_nationality' };

  const comparison =
    facts.first_year && facts.enrolled
      ? findOpenStep('compare_options', 'reorientation', getCurrentStartYear(today, ruleSet))
      : null;
  if (verdict.status === 'at_risk') return comparison ?? { code: 'pass_exams' };

  const targetStartYear = getStartYear(verdict.targetYear);
  const derogation = findOpenStep('ask_derogation', 'enrolment', targetStartYear);
  // Once enrolment has closed, the deliberation is over and any programme takes a late enrolment.
  if (!derogation) {
    return (
      findOpenStep('ask_late_derogation', 'late_enrolment', targetStartYear) ?? { code: 'prepare_next_year' }
    );
  }
  if (verdict.reason === 'jury_decision') return { code: 'ask_jury' };
  return facts.reorientation_helps ? { code: 'reorient' } : derogation;
}
