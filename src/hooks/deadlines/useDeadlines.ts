import { useMemo } from 'react';

import { listUpcomingDeadlines, type UpcomingDeadline } from '@/domain/deadlines/deadlines';
import { useToday } from '@/hooks/calendar/useToday';
import { useUnenrolledLabel } from '@/hooks/courses/useRollover';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function useDeadlines(): UpcomingDeadline[] {
  const path = usePathSummary();
  const today = useToday();
  const ruleSet = useRuleSet();
  const [unenrolledLabel] = useUnenrolledLabel();
  return useMemo(
    () => listUpcomingDeadlines(path, today, ruleSet, unenrolledLabel),
    [path, today, ruleSet, unenrolledLabel],
  );
}
