import { useMemo } from 'react';

import type { Subject } from '@/domain/records';
import { useCurrentSubjects } from '@/hooks/courses/useCurrentSubjects';
import { usePriorities } from '@/hooks/courses/usePriorities';

export interface SubjectOptions {
  /** This year's subjects: the ranked ones first, then those that need no more work. */
  subjects: Subject[];
  topPriorityId: string | undefined;
}

export function useSubjectOptions(): SubjectOptions {
  const priorities = usePriorities();
  const currentSubjects = useCurrentSubjects();
  return useMemo(() => {
    const rankedSubjects = priorities.map(({ subject }) => subject);
    const otherSubjects = currentSubjects.filter(
      ({ id }) => !rankedSubjects.some((ranked) => ranked.id === id),
    );
    return { subjects: [...rankedSubjects, ...otherSubjects], topPriorityId: rankedSubjects[0]?.id };
  }, [priorities, currentSubjects]);
}
