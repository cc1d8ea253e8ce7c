import type { PlainDate } from '@/domain/calendar/plainDate';

import { getParameter } from './rules';
import type { EligibilityRules } from './types';

/** Returns 2026 for `2026-2027`. */
export function getStartYear(label: string): number {
  return Number.parseInt(label, 10);
}

/** Returns `2026-2027` for 2026. */
export function formatAcademicYear(startYear: number): string {
  return `${startYear}-${startYear + 1}`;
}

/** The calendar year in which the academic year that contains `date` began. */
export function getCurrentStartYear(date: PlainDate, rules: EligibilityRules): number {
  const year = Number(date.slice(0, 4));
  const monthOffset = Number(date.slice(5, 7)) - getParameter(rules, 'academicYearStartMonth');
  const dayOffset = Number(date.slice(8, 10)) - getParameter(rules, 'academicYearStartDay');
  const hasStarted = monthOffset === 0 ? dayOffset >= 0 : monthOffset > 0;
  return hasStarted ? year : year - 1;
}

/** The label of the academic year that contains `date`. */
export function getAcademicYearLabel(date: PlainDate, rules: EligibilityRules): string {
  return formatAcademicYear(getCurrentStartYear(date, rules));
}
