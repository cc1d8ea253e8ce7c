import { useTranslation } from 'react-i18next';

import { getParameter } from '@/domain/eligibility';
import type { Answer, ConditionResult } from '@/domain/recovery/matcher';
import { PATH_FACTS } from '@/domain/recovery/pathFacts';
import { findChosenOption } from '@/domain/recovery/questionnaire';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { useAidAnswers } from './useMatches';

interface MatchReason {
  answer: Answer;
  text: string;
}

/** Returns a function that puts the deciding facts of a match into words, each sentence once. */
export function useMatchReasons(): (conditions: ConditionResult[]) => MatchReason[] {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const ruleSet = useRuleSet();
  const [answers] = useAidAnswers();

  function describeFact(fact: string, answer: Answer): string {
    const pathFact = PATH_FACTS.find((code) => code === fact);
    if (pathFact) {
      const credits = getParameter(ruleSet, 'familyAllowanceMinCredits');
      const statement = t(`matches.pathFacts.${pathFact}.${answer === 'no' ? 'no' : 'yes'}`, { credits });
      return answer === 'unknown' ? t('matches.pathUnknown', { statement }) : statement;
    }
    const question = ruleSet.aidQuestions.find(({ options }) => options.some(({ code }) => code === fact));
    return question ? localize(findChosenOption(question, answers)?.statement ?? question.title) : '';
  }

  return (conditions) =>
    conditions
      .flatMap(({ answer, decidingFacts }) =>
        decidingFacts.map((fact) => ({ answer, text: describeFact(fact, answer) })),
      )
      .filter(
        ({ text }, index, reasons) => text && reasons.findIndex((reason) => reason.text === text) === index,
      );
}
