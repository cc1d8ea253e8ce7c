import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getParameter, summarizePath, type YearSummary } from '@/domain/eligibility';
import {
  continueProgrammes,
  deductStoredOverlap,
  enterFinalResults,
  listChangedRecords,
  listContinuations,
  restateClosedYears,
  type Continuation,
  type EarnedCredits,
  type Rollover,
} from '@/domain/planning/rollover';
import { isOverlapLikely } from '@/domain/planning/storedCredits';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useRuleSet } from '@/hooks/records/useRuleSet';

import { usePlanningInput } from './usePlanningInput';
import { useUnenrolledLabel } from './useRollover';

export type YearPlan = 'same' | 'other' | 'none';

interface RolloverAnswers {
  earnedCredits: EarnedCredits;
  plan: YearPlan;
  /** By the id of the past year that the new one follows. */
  enrolledCredits: Record<string, number>;
  carriesSubjects: boolean;
  /** The passed subjects are among the credits that the past year already stores. */
  deductsOverlap: boolean;
}

export interface RolloverForm extends RolloverAnswers {
  setAnswers: (answers: Partial<RolloverAnswers>) => void;
  /** The past years with the answers entered. */
  closedYears: YearSummary[];
  /** The stored credits that may include some of the subjects. */
  ambiguousCredits: number;
  continuations: Continuation[];
  isDirty: boolean;
  isValid: boolean;
  saveAnswers: () => Promise<void>;
}

export function useRolloverForm(rollover: Rollover): RolloverForm {
  const { createId } = useServices();
  const { saveRecords } = useRecordActions();
  const [, setUnenrolledLabel] = useUnenrolledLabel();
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const [edits, setEdits] = useState<Partial<RolloverAnswers>>({});

  const pastYears = input.years.filter(({ label }) => label === rollover.pastLabel);
  const { earnedCredits = {}, carriesSubjects = true } = edits;
  const deductsOverlap =
    edits.deductsOverlap ?? pastYears.some((year) => isOverlapLikely(year, input.subjects));
  const baseInput = deductsOverlap ? deductStoredOverlap(input, rollover.units, earnedCredits) : input;
  const closedInput = enterFinalResults(baseInput, rollover.units, earnedCredits, ruleSet);
  const continuations = listContinuations(closedInput, rollover, ruleSet);
  const requestedPlan = edits.plan ?? 'same';
  const plan = requestedPlan === 'same' && continuations.length === 0 ? 'other' : requestedPlan;
  const enrolledCredits = Object.fromEntries(
    continuations.map(({ pastYear: { year } }) => [
      year.id,
      edits.enrolledCredits?.[year.id] ?? getParameter(ruleSet, 'blockCredits'),
    ]),
  );
  const typedNumbers = [
    ...Object.values(earnedCredits),
    ...(plan === 'same' ? Object.values(enrolledCredits) : []),
  ];

  async function saveAnswers(): Promise<void> {
    const options = { label: rollover.currentLabel, enrolledCredits, carriesSubjects, createId };
    const restatedInput = restateClosedYears(closedInput, rollover.units, createId);
    const finalInput =
      plan === 'same' ? continueProgrammes(restatedInput, continuations, options) : restatedInput;
    await saveRecords(listChangedRecords(input, finalInput));
    if (plan === 'none') await setUnenrolledLabel(rollover.currentLabel);
  }

  return {
    earnedCredits,
    plan,
    enrolledCredits,
    carriesSubjects,
    deductsOverlap,
    ambiguousCredits: pastYears.reduce((sum, { creditsEarned }) => sum + creditsEarned, 0),
    setAnswers: (answers) => setEdits((current) => ({ ...current, ...answers })),
    closedYears: summarizePath(closedInput, ruleSet).filter(({ year }) => year.label === rollover.pastLabel),
    continuations,
    isDirty: Object.keys(edits).length > 0,
    isValid: !typedNumbers.some(Number.isNaN),
    saveAnswers,
  };
}
