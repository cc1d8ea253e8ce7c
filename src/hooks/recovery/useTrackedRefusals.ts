import { useMemo } from 'react';

import { trackRefusals, type TrackedRefusal } from '@/domain/recovery/refusal';
import { useToday } from '@/hooks/calendar/useToday';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function useTrackedRefusals(): TrackedRefusal[] {
  const refusals = useRecords('refusal');
  const ruleSet = useRuleSet();
  const today = useToday();
  return useMemo(() => trackRefusals(refusals, ruleSet, today), [refusals, ruleSet, today]);
}
