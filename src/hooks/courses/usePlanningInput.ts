import { useMemo } from 'react';

import type { PlanningInput } from '@/domain/planning/subjects';
import { useRecords } from '@/hooks/records/useRecords';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

export function usePlanningInput(): PlanningInput {
  const input = useVerdictInput();
  const subjects = useRecords('subject');
  return useMemo(() => ({ ...input, subjects }), [input, subjects]);
}
