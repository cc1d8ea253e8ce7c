import { useCallback, useMemo } from 'react';

import {
  findRuleChange,
  toAcknowledgedRules,
  type AcknowledgedRules,
  type RuleChange,
} from '@/domain/rules/announcement';
import { useReportFailure } from '@/hooks/app/useAction';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

interface RuleChangeState {
  /** How the verdict differs from the one under the rules last acknowledged on this device. */
  change: RuleChange | null;
  isAcknowledged: boolean;
  acknowledgeRules: () => void;
}

export function useRuleChange(): RuleChangeState {
  const input = useVerdictInput();
  const ruleSet = useRuleSet();
  const reportFailure = useReportFailure();
  const [acknowledged, setAcknowledged] = useLocalValue<AcknowledgedRules | null>('acknowledgedRules', null);

  return {
    change: useMemo(() => findRuleChange(input, acknowledged, ruleSet), [input, acknowledged, ruleSet]),
    isAcknowledged: acknowledged?.version === ruleSet.version,
    acknowledgeRules: useCallback(() => {
      setAcknowledged(toAcknowledgedRules(ruleSet)).catch(reportFailure);
    }, [ruleSet, setAcknowledged, reportFailure]),
  };
}
