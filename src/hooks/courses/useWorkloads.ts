import { useCallback, useMemo } from 'react';

import { computeWorkload, sumMinutesBySubject, type Workload } from '@/domain/planning/workload';
import type { Subject } from '@/domain/records';
import { useToday } from '@/hooks/calendar/useToday';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';

import { useCurrentSubjects } from './useCurrentSubjects';

export interface SubjectWorkload extends Workload {
  subject: Subject;
}

/** Suspends until the session history is loaded. */
export function useComputeWorkload(): (subject: Subject) => SubjectWorkload {
  const sessions = useSessionHistory();
  const today = useToday();
  const ruleSet = useRuleSet();
  const minutesBySubjectId = useMemo(() => sumMinutesBySubject(sessions), [sessions]);
  return useCallback(
    (subject) => ({
      subject,
      ...computeWorkload(subject, minutesBySubjectId.get(subject.id)?.minuteCount ?? 0, today, ruleSet),
    }),
    [minutesBySubjectId, today, ruleSet],
  );
}

export function useCurrentWorkloads(): SubjectWorkload[] {
  const subjects = useCurrentSubjects();
  const computeSubjectWorkload = useComputeWorkload();
  return useMemo(() => subjects.map(computeSubjectWorkload), [subjects, computeSubjectWorkload]);
}
