import { addPlainDays, type PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { getCurrentStartYear } from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

// An estimate of the time between an application and its refusal.
const APPLICATION_LEAD_DAYS = 30;

/** The start year of the first academic year that still takes an application on `date`. */
export function getOpenStartYear(date: PlainDate, ruleSet: RuleSet): number {
  const startYear = getCurrentStartYear(date, ruleSet);
  const lastDate = findDeadlineDate(ruleSet, 'late_enrolment', startYear);
  return lastDate !== null && date <= lastDate ? startYear : startYear + 1;
}

/** The start year of the enrolment that a refusal of `decisionDate` most likely concerns. */
export function getRefusedStartYear(decisionDate: PlainDate, ruleSet: RuleSet): number {
  return getOpenStartYear(addPlainDays(decisionDate, -APPLICATION_LEAD_DAYS), ruleSet);
}
