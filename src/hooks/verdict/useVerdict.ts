import { useMemo } from 'react';

import { computeVerdict, type Verdict } from '@/domain/eligibility';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { useVerdictInput } from './useVerdictInput';

export function useVerdict(): Verdict {
  const input = useVerdictInput();
  const ruleSet = useRuleSet();
  return useMemo(() => computeVerdict(input, ruleSet), [input, ruleSet]);
}
