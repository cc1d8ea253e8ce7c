import { useMemo } from 'react';

import type { VerdictInput } from '@/domain/eligibility';
import { applyDeductions } from '@/domain/planning/deductions';
import { useToday } from '@/hooks/calendar/useToday';
import { useProfile } from '@/hooks/records/useProfile';
import { useRecords } from '@/hooks/records/useRecords';

/** The student's real path, as of today. Read a year's earned figures here, never from its record. */
export function useVerdictInput(): VerdictInput {
  const currentDate = useToday();
  const years = useRecords('year');
  const subjects = useRecords('subject');
  const profile = useProfile();
  return useMemo(
    () => ({ currentDate, years: applyDeductions(years, subjects), subjects, profile, nextProgramme: null }),
    [currentDate, years, subjects, profile],
  );
}
