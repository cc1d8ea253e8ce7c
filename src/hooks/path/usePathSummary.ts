import { useMemo } from 'react';

import { summarizePath, type YearSummary } from '@/domain/eligibility';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

/** The student's years with their credits, oldest first. */
export function usePathSummary(): YearSummary[] {
  const input = useVerdictInput();
  const ruleSet = useRuleSet();
  return useMemo(() => summarizePath(input, ruleSet), [input, ruleSet]);
}
