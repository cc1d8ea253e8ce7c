import type { PlainDate } from '@/domain/calendar/plainDate';
import {
  formatAcademicYear,
  getCurrentStartYear,
  isBlockOneUnfinished,
  type YearSummary,
} from '@/domain/eligibility';
import type { RuleSet } from '@/domain/records';

type Deadline = RuleSet['deadlines'][number];

export interface UpcomingDeadline extends Deadline {
  date: PlainDate;
  isApplicable: boolean;
}

/** The date of `deadline` within the academic year that begins in `startYear`. */
function getDeadlineDate({ month, day }: Deadline, startYear: number, ruleSet: RuleSet): PlainDate {
  const monthDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const date = `${startYear}-${monthDay}`;
  return getCurrentStartYear(date, ruleSet) === startYear ? date : `${startYear + 1}-${monthDay}`;
}

export function findDeadlineDate(ruleSet: RuleSet, code: string | null, startYear: number): PlainDate | null {
  const deadline = ruleSet.deadlines.find((entry) => entry.code === code);
  return deadline ? getDeadlineDate(deadline, startYear, ruleSet) : null;
}

/** An audience that the path cannot rule out applies: a missed deadline costs more than an extra one. */
function getAudiences(
  path: readonly YearSummary[],
  startYear: number,
  ruleSet: RuleSet,
): Record<Deadline['audience'], boolean> {
  const latestStartYear = path.at(-1)?.startYear;
  const latestYears = path.filter((summary) => summary.startYear === latestStartYear);
  const isFirstYear = ({ programme, held }: YearSummary): boolean =>
    isBlockOneUnfinished({ ...programme, held }, ruleSet);
  return {
    all: true,
    first_year: latestYears.length === 0 || latestYears.some(isFirstYear),
    not_enrolled: !path.some((summary) => summary.startYear === startYear),
  };
}

/**
 * The next occurrence of each deadline from `today` on, earliest first. `path` is sorted oldest first.
 * `unenrolledLabel` is an academic year in which the student said that they are not studying.
 */
export function listUpcomingDeadlines(
  path: readonly YearSummary[],
  today: PlainDate,
  ruleSet: RuleSet,
  unenrolledLabel: string | null,
): UpcomingDeadline[] {
  const startYear = getCurrentStartYear(today, ruleSet);
  const audiences = getAudiences(path, startYear, ruleSet);
  const isUnenrolled = audiences.not_enrolled && unenrolledLabel === formatAcademicYear(startYear);
  return ruleSet.deadlines
    .map((deadline) => {
      const currentDate = getDeadlineDate(deadline, startYear, ruleSet);
      const date = currentDate >= today ? currentDate : getDeadlineDate(deadline, startYear + 1, ruleSet);
      const isApplicable =
        isUnenrolled && date === currentDate
          ? deadline.audience === 'not_enrolled'
          : audiences[deadline.audience];
      return { ...deadline, date, isApplicable };
    })
    .sort((first, second) => first.date.localeCompare(second.date));
}
