import { sortYears, toProgrammeKey } from '@/domain/eligibility';
import type { AcademicYear } from '@/domain/records';

/** The distinct programme names of `years`, latest first. */
export function listProgrammeNames(years: readonly AcademicYear[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const { programme } of sortYears(years).reverse()) {
    const key = toProgrammeKey(programme);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, programme);
  }
  return [...namesByKey.values()];
}
