import type { PlainDate } from '@/domain/calendar/plainDate';
import { getCurrentStartYear } from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

export function findDeadlineDate(ruleSet: RuleSet, code: string | null, startYear: number): PlainDate | null {
  const deadline = ruleSet.deadlines.find((entry) => entry.code === code);
  if (!deadline) return null;
  const monthDay = [deadline.month, deadline.day].map((part) => String(part).padStart(2, '0')).join('-');
  const date = `${startYear}-${monthDay}`;
  return getCurrentStartYear(date, ruleSet) === startYear ? date : `${startYear + 1}-${monthDay}`;
}
