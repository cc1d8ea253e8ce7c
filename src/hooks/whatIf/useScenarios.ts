import { useMemo, useState } from 'react';

import type { PlainDate } from '@/domain/calendar/plainDate';
import { getCurrentStartYear, type ProgrammeStanding } from '@/domain/eligibility';
import { clampNumber } from '@/domain/input/number';
import {
  evaluateScenario,
  getScenarioOptions,
  lightenYear,
  reorientNextYear,
  reorientThisYear,
  type ScenarioOptions,
  type ScenarioOutcome,
} from '@/domain/planning/scenarios';
import { findDeadlineDate } from '@/domain/deadlines/deadlines';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** A lightened programme starts at this share of the current one. */
const INITIAL_LIGHTENED_SHARE = 0.75;

export interface LightenScenario {
  outcome: ScenarioOutcome;
  credits: number;
  min: number;
  max: number;
  setCredits: (credits: number) => void;
}

export interface ReorientScenario {
  outcome: ScenarioOutcome;
  isThisYear: boolean;
  setIsThisYear: (isThisYear: boolean) => void;
  creditsRecognised: number;
  setCreditsRecognised: (credits: number) => void;
}

interface Scenarios extends Pick<ScenarioOptions, 'midYearClosure'> {
  deadline: PlainDate | null;
  stay: ScenarioOutcome;
  lighten: LightenScenario | null;
  reorient: ReorientScenario | null;
}

export function useScenarios(programme: ProgrammeStanding): Scenarios {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const [requestedCredits, setCredits] = useState<number | null>(null);
  const [prefersThisYear, setIsThisYear] = useState(true);
  const [creditsRecognised, setCreditsRecognised] = useState(0);

  const deadline = findDeadlineDate(
    ruleSet,
    'reorientation',
    getCurrentStartYear(input.currentDate, ruleSet),
  );
  const { summary, midYearClosure, lightenedRange } = getScenarioOptions(input, deadline, ruleSet);
  const stay = useMemo(() => evaluateScenario(input, ruleSet), [input, ruleSet]);

  function createLightenScenario(): LightenScenario | null {
    if (!summary || !lightenedRange) return null;
    const { min, max } = lightenedRange;
    const initialCredits = Math.round(summary.year.creditsEnrolled * INITIAL_LIGHTENED_SHARE);
    const credits = clampNumber(requestedCredits ?? initialCredits, min, max);
    const outcome = evaluateScenario(lightenYear(input, summary.year, credits), ruleSet);
    return { outcome, credits, min, max, setCredits };
  }

  function createReorientScenario(): ReorientScenario | null {
    if (programme.hasDegree || programme.cycle === 'agregation') return null;
    const isThisYear = prefersThisYear && midYearClosure === null;
    const reorientedInput =
      summary && isThisYear
        ? reorientThisYear(input, summary.year, creditsRecognised)
        : reorientNextYear(input, programme.programmeCredits, creditsRecognised);
    const outcome = evaluateScenario(reorientedInput, ruleSet);
    return { outcome, isThisYear, setIsThisYear, creditsRecognised, setCreditsRecognised };
  }

  return {
    deadline,
    midYearClosure,
    stay,
    lighten: createLightenScenario(),
    reorient: createReorientScenario(),
  };
}
