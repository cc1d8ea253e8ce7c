import { useMemo } from 'react';

import type { YearSummary } from '@/domain/eligibility';
import { listCurrentYears } from '@/domain/planning/subjects';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

export function useCurrentYears(): YearSummary[] {
  const input = useVerdictInput();
  const ruleSet = useRuleSet();
  return useMemo(() => listCurrentYears(input, ruleSet), [input, ruleSet]);
}
