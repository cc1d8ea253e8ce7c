import type { AcademicYear } from '@/domain/records';

import { formatAcademicYear, getStartYear } from './academicYear';
import { sortYears } from './pathSummary';
import type { MissingField, MissingFieldName, YearSummary } from './types';

function toMissingField(year: AcademicYear, field: MissingFieldName): MissingField {
  return { field, yearId: year.id, yearLabel: year.label };
}

function listEmptyFieldNames(year: AcademicYear): MissingFieldName[] {
  const fields: MissingFieldName[] = [];
  if (year.label !== formatAcademicYear(getStartYear(year.label))) fields.push('label');
  if (!year.institutionType) fields.push('institutionType');
  if (!year.programme?.trim()) fields.push('programme');
  if (!year.cycle) fields.push('cycle');
  if (!year.programmeCredits) fields.push('programmeCredits');
  if (!year.creditsEnrolled) fields.push('creditsEnrolled');
  if (!Number.isFinite(year.creditsEarned)) fields.push('creditsEarned');
  if (year.situations.includes('passerelle') && !year.bridgingCreditsRequired) {
    fields.push('bridgingCreditsRequired');
  }
  return fields;
}

export function listEmptyFields(years: readonly AcademicYear[]): MissingField[] {
  if (years.length === 0) return [{ field: 'years', yearId: null, yearLabel: null }];
  return sortYears(years.filter((year) => listEmptyFieldNames(year).length > 0)).flatMap((year) =>
    listEmptyFieldNames(year).map((field) => toMissingField(year, field)),
  );
}

/** The block 1 and bridging figures that are null although they cannot be derived. */
export function listUnknownShares(summaries: YearSummary[]): MissingField[] {
  const fields: MissingField[] = [];
  for (const { year, requiresBlockOneCredits, requiresBridgingCredits } of summaries) {
    if (requiresBlockOneCredits && year.blockOneCreditsEarned === null) {
      fields.push(toMissingField(year, 'blockOneCreditsEarned'));
    }
    if (requiresBridgingCredits && year.bridgingCreditsEarned === null) {
      fields.push(toMissingField(year, 'bridgingCreditsEarned'));
    }
  }
  return fields;
}

/** Each group holds two or more years of one label and cycle. */
export function listDuplicateYears(years: readonly AcademicYear[]): AcademicYear[][] {
  const groups = new Map<string, AcademicYear[]>();
  for (const year of years) {
    const key = year.label + year.cycle;
    const group = groups.get(key);
    if (group) group.push(year);
    else groups.set(key, [year]);
  }
  return [...groups.values()].filter((group) => group.length > 1).map(sortYears);
}
