import { useMemo } from 'react';

import { listYearSubjects } from '@/domain/planning/subjects';
import type { Subject } from '@/domain/records';
import { useRecords } from '@/hooks/records/useRecords';

import { useCurrentYears } from './useCurrentYears';

/** This year's subjects, by exam date and then by name. */
export function useCurrentSubjects(): Subject[] {
  const subjects = useRecords('subject');
  const years = useCurrentYears();
  return useMemo(() => listYearSubjects(subjects, years), [subjects, years]);
}
