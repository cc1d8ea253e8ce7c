import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { RuleSet } from '@/domain/records';
import { readRuleSet } from '@/services/sync/ruleSet';

export function useRuleSet(): RuleSet {
  const { localValues } = useAccount();
  const ruleSet = useSyncExternalStore(localValues.subscribe, () => readRuleSet(localValues));
  if (!ruleSet) throw new Error('useRuleSet requires a stored rule set, which AccountGate waits for');
  return ruleSet;
}
