import { countDaysBetween, type PlainDate } from '@/domain/calendar/plainDate';
import { getParameter, type EligibilityRules } from '@/domain/eligibility';
import type { StudySession, Subject } from '@/domain/records';

import { isOpenSubject } from './subjects';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

type WorkloadState = 'scheduled' | 'exam_today' | 'exam_past' | 'no_date' | 'closed';

export interface Workload {
  state: WorkloadState;
  totalHours: number;
  studiedHours: number;
  remainingHours: number;
  /** 0 unless `state` is `scheduled`. */
  weeklyHours: number;
  daysToExam: number | null;
}

/** The history can hold 10,000 sessions, so each costs one lookup and no iterator step. */
export function sumMinutesBySubject(
  sessions: readonly Pick<StudySession, 'subjectId' | 'focusedMin'>[],
): ReadonlyMap<string | null, { minuteCount: number }> {
  const totals = new Map<string | null, { minuteCount: number }>();
  sessions.forEach(({ subjectId, focusedMin }) => {
    const total = totals.get(subjectId);
    if (total) total.minuteCount += focusedMin;
    else totals.set(subjectId, { minuteCount: focusedMin });
  });
  return totals;
}

export function countDaysToExam(subject: Subject, today: PlainDate): number | null {
  return subject.examDate === null ? null : countDaysBetween(today, subject.examDate);
}

function getWorkloadState(subject: Subject, daysToExam: number | null): WorkloadState {
  if (!isOpenSubject(subject)) return 'closed';
  if (daysToExam === null) return 'no_date';
  if (daysToExam < 0) return 'exam_past';
  return daysToExam === 0 ? 'exam_today' : 'scheduled';
}

export function computeWorkload(
  subject: Subject,
  loggedMinutes: number,
  today: PlainDate,
  rules: EligibilityRules,
): Workload {
  const daysToExam = countDaysToExam(subject, today);
  const state = getWorkloadState(subject, daysToExam);
  const totalHours = subject.credits * getParameter(rules, 'hoursPerCredit');
  const studiedHours = subject.priorStudyHours + loggedMinutes / MINUTES_PER_HOUR;
  const remainingHours = Math.max(0, totalHours - studiedHours);
  // In the last week the weekly figure is the remainder; extrapolating would exceed the total.
  const weekCount = Math.max(1, (daysToExam ?? 0) / DAYS_PER_WEEK);
  const weeklyHours = state === 'scheduled' ? remainingHours / weekCount : 0;
  return { state, totalHours, studiedHours, remainingHours, weeklyHours, daysToExam };
}

export function sumWeeklyHours(workloads: readonly Workload[]): number {
  return workloads.reduce((sum, workload) => sum + workload.weeklyHours, 0);
}

export function isOverloaded(
  requiredWeeklyHours: number,
  weeklyTargetHours: number,
  rules: EligibilityRules,
): boolean {
  const thresholdHours = weeklyTargetHours * getParameter(rules, 'overloadFactor');
  // Compared in whole minutes: 3 * 1.2 is 3.5999999999999996 in floating point.
  return Math.round(requiredWeeklyHours * MINUTES_PER_HOUR) > Math.round(thresholdHours * MINUTES_PER_HOUR);
}
