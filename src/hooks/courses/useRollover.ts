import { useMemo } from 'react';

import { findRollover, type Rollover } from '@/domain/planning/rollover';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { usePlanningInput } from './usePlanningInput';

export function useRollover(): Rollover | null {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  return useMemo(() => findRollover(input, ruleSet), [input, ruleSet]);
}

/** The label of the academic year in which the student said that they are not studying. */
export function useUnenrolledLabel(): ReturnType<typeof useLocalValue<string | null>> {
  return useLocalValue<string | null>('rollover.unenrolledLabel', null);
}
