import type { PlainDate } from '@/domain/calendar/plainDate';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { getCurrentStartYear } from '@/domain/eligibility';
import type { RuleSet, Schemas } from '@/domain/records';

import { matchEntries, type Facts, type Match } from './matcher';

export interface ExemptionMatch extends Match<Schemas['Exemption']> {
  /** The exemption's deadline in the current academic year. */
  dueDate: PlainDate | null;
  isClosed: boolean;
}

export function matchExemptions(ruleSet: RuleSet, facts: Facts, today: PlainDate): ExemptionMatch[] {
  const startYear = getCurrentStartYear(today, ruleSet);
  return matchEntries(ruleSet.exemptions, facts).map((match) => {
    const dueDate = findDeadlineDate(ruleSet, match.entry.deadlineCode, startYear);
    const isClosed = dueDate !== null && dueDate < today;
    return { ...match, answer: isClosed ? 'no' : match.answer, dueDate, isClosed };
  });
}
