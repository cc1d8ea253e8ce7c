import type { Schemas } from '@/domain/records';

import type { Facts } from './matcher';

type AidQuestion = Schemas['AidQuestion'];

/** The chosen option's code, by question code. */
export type AidAnswers = Readonly<Record<string, string | undefined>>;

/** An answer that a later rule set no longer offers counts as no answer. */
export function findChosenOption(
  question: AidQuestion,
  answers: AidAnswers,
): Schemas['QuestionOption'] | undefined {
  return question.options.find(({ code }) => code === answers[question.code]);
}

export function countAnsweredQuestions(questions: readonly AidQuestion[], answers: AidAnswers): number {
  return questions.filter((question) => findChosenOption(question, answers)).length;
}

export function getAnswerFacts(questions: readonly AidQuestion[], answers: AidAnswers): Facts {
  return Object.fromEntries(
    questions.flatMap((question) => {
      const chosenOption = findChosenOption(question, answers);
      return chosenOption ? question.options.map((option) => [option.code, option === chosenOption]) : [];
    }),
  );
}
