import type { Schemas } from '@/domain/records';

export type Answer = 'yes' | 'no' | 'unknown';

/** A fact that is absent or undefined is unknown. */
export type Facts = Readonly<Record<string, boolean | undefined>>;

export interface ConditionResult {
  answer: Answer;
  /** The facts that led to `answer`. */
  decidingFacts: string[];
}

export interface Match<Entry> {
  entry: Entry;
  answer: Answer;
  conditions: ConditionResult[];
}

const ANSWER_ORDER: Record<Answer, number> = { yes: 0, unknown: 1, no: 2 };

function evaluateCondition({ anyOf }: Schemas['Condition'], facts: Facts): ConditionResult {
  const trueFacts = anyOf.filter((fact) => facts[fact] === true);
  if (trueFacts.length > 0) return { answer: 'yes', decidingFacts: trueFacts };
  const unknownFacts = anyOf.filter((fact) => facts[fact] !== false);
  if (unknownFacts.length > 0) return { answer: 'unknown', decidingFacts: unknownFacts };
  return { answer: 'no', decidingFacts: anyOf };
}

function combineAnswers(conditions: ConditionResult[]): Answer {
  if (conditions.some(({ answer }) => answer === 'no')) return 'no';
  return conditions.some(({ answer }) => answer === 'unknown') ? 'unknown' : 'yes';
}

/** Evaluates every entry in three-valued logic. Certain matches come first, excluded entries last. */
export function matchEntries<Entry extends { conditions: Schemas['Condition'][] }>(
  entries: readonly Entry[],
  facts: Facts,
): Match<Entry>[] {
  return entries
    .map((entry) => {
      const conditions = entry.conditions.map((condition) => evaluateCondition(condition, facts));
      return { entry, conditions, answer: combineAnswers(conditions) };
    })
    .sort((left, right) => ANSWER_ORDER[left.answer] - ANSWER_ORDER[right.answer]);
}

/** Only a condition that is known to fail excludes an entry. */
export function isPossibleMatch({ answer }: Match<unknown>): boolean {
  return answer !== 'no';
}
