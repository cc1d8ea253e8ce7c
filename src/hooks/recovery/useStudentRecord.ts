import { useMemo } from 'react';

import { summarizePath } from '@/domain/eligibility';
import type { StudentRecord } from '@/domain/recovery/letter/context';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

export function useStudentRecord(): StudentRecord {
  const input = useVerdictInput();
  const subjects = useRecords('subject');
  const verdict = useVerdict();
  const ruleSet = useRuleSet();
  return useMemo(
    () => ({ input, path: summarizePath(input, ruleSet), subjects, verdict, ruleSet }),
    [input, subjects, verdict, ruleSet],
  );
}
