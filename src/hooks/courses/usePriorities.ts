import { useMemo } from 'react';

import { rankPriorities, type Priority } from '@/domain/planning/priorities';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { usePlanningInput } from './usePlanningInput';

/** The subjects still to be sat, most urgent first. */
export function usePriorities(): Priority[] {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  return useMemo(() => rankPriorities(input, ruleSet), [input, ruleSet]);
}
