import { useMemo } from 'react';

import type { Schemas } from '@/domain/records';
import { matchExemptions, type ExemptionMatch } from '@/domain/recovery/exemptions';
import { matchEntries, type Facts, type Match } from '@/domain/recovery/matcher';
import { getPathFacts } from '@/domain/recovery/pathFacts';
import { getAnswerFacts, type AidAnswers } from '@/domain/recovery/questionnaire';
import { useReportFailure } from '@/hooks/app/useAction';
import { useToday } from '@/hooks/calendar/useToday';
import { useLocalValue } from '@/hooks/records/useLocalValue';
import { useRuleSet } from '@/hooks/records/useRuleSet';
import { useVerdict } from '@/hooks/verdict/useVerdict';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

/** The answers concern health and income, so they are a local value and never a synced record. */
export function useAidAnswers(): [AidAnswers, (questionCode: string, optionCode: string) => void] {
  const [answers, setAnswers] = useLocalValue<AidAnswers>('recovery.aidAnswers', {});
  const reportFailure = useReportFailure();
  return [
    answers,
    (questionCode, optionCode) =>
      void setAnswers((current) => ({ ...current, [questionCode]: optionCode })).catch(reportFailure),
  ];
}

export function useFacts(): Facts {
  const input = useVerdictInput();
  const verdict = useVerdict();
  const ruleSet = useRuleSet();
  const [answers] = useAidAnswers();
  return useMemo(
    () => ({ ...getPathFacts(input, verdict, ruleSet), ...getAnswerFacts(ruleSet.aidQuestions, answers) }),
    [input, verdict, ruleSet, answers],
  );
}

export function useExemptionMatches(): ExemptionMatch[] {
  return matchExemptions(useRuleSet(), useFacts(), useToday());
}

export function useAidMatches(): Match<Schemas['AidEntry']>[] {
  return matchEntries(useRuleSet().aidEntries, useFacts());
}
