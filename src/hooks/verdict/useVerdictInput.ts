import { useMemo } from 'react';

import type { VerdictInput } from '@/domain/eligibility';
import { useToday } from '@/hooks/calendar/useToday';
import { useProfile } from '@/hooks/records/useProfile';
import { useRecords } from '@/hooks/records/useRecords';

/** The student's real path, as of today. */
export function useVerdictInput(): VerdictInput {
  const currentDate = useToday();
  const years = useRecords('year');
  const subjects = useRecords('subject');
  const profile = useProfile();
  return useMemo(
    () => ({ currentDate, years, subjects, profile, nextProgramme: null }),
    [currentDate, years, subjects, profile],
  );
}
