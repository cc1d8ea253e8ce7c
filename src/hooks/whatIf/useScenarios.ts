import { useMemo, useState } from 'react';

import type { ProgrammeStanding } from '@/domain/eligibility';
import { lightenYear, listLightenedProgrammes, type LightenedProgramme } from '@/domain/planning/lightening';
import {
  evaluateScenario,
  getMidYearAccess,
  reorientNextYear,
  reorientThisYear,
  type MidYearAccess,
  type ScenarioOutcome,
} from '@/domain/planning/scenarios';
import { usePlanningInput } from '@/hooks/courses/usePlanningInput';
import { useRuleSet } from '@/hooks/records/useRuleSet';

/** The first programme shown is the smallest that keeps this share of the current one. */
const INITIAL_LIGHTENED_SHARE = 0.75;

export interface LightenScenario {
  outcome: ScenarioOutcome;
  programme: LightenedProgramme;
  /** The position of `programme` among the possible ones, from the smallest. */
  index: number;
  maxIndex: number;
  selectIndex: (index: number) => void;
}

export interface ReorientScenario {
  outcome: ScenarioOutcome;
  isThisYear: boolean;
  setIsThisYear: (isThisYear: boolean) => void;
  creditsRecognised: number;
  setCreditsRecognised: (credits: number) => void;
}

interface Scenarios {
  access: MidYearAccess;
  stay: ScenarioOutcome;
  lighten: LightenScenario | null;
  reorient: ReorientScenario | null;
}

function useLightenScenario(access: MidYearAccess): LightenScenario | null {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const [requestedCredits, setRequestedCredits] = useState<number>();

  return useMemo(() => {
    if (access.closure) return null;
    const { summary, deadline } = access;
    const programmes = listLightenedProgrammes(summary, input.subjects, deadline);
    const minCredits = requestedCredits ?? summary.year.creditsEnrolled * INITIAL_LIGHTENED_SHARE;
    const programme =
      programmes.find(({ creditsEnrolled }) => creditsEnrolled >= minCredits) ?? programmes.at(-1);
    if (!programme) return null;
    return {
      outcome: evaluateScenario(lightenYear(input, summary.year, programme), ruleSet),
      programme,
      index: programmes.indexOf(programme),
      maxIndex: programmes.length - 1,
      selectIndex: (index) => setRequestedCredits(programmes[index]?.creditsEnrolled),
    };
  }, [access, input, requestedCredits, ruleSet]);
}

function useReorientScenario(access: MidYearAccess, programme: ProgrammeStanding): ReorientScenario | null {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const [prefersThisYear, setIsThisYear] = useState(true);
  const [creditsRecognised, setCreditsRecognised] = useState(0);

  return useMemo(() => {
    if (programme.hasDegree || programme.cycle === 'agregation') return null;
    const isThisYear = prefersThisYear && access.closure === null;
    const reorientedInput = isThisYear
      ? reorientThisYear(input, access.summary.year, creditsRecognised, ruleSet)
      : reorientNextYear(input, programme.programmeCredits, creditsRecognised);
    const outcome = evaluateScenario(reorientedInput, ruleSet);
    return { outcome, isThisYear, setIsThisYear, creditsRecognised, setCreditsRecognised };
  }, [access, creditsRecognised, input, prefersThisYear, programme, ruleSet]);
}

/** Each scenario is memoised, so that a change to one evaluates only that one. */
export function useScenarios(programme: ProgrammeStanding): Scenarios {
  const input = usePlanningInput();
  const ruleSet = useRuleSet();
  const access = useMemo(() => getMidYearAccess(input, ruleSet), [input, ruleSet]);
  const stay = useMemo(() => evaluateScenario(input, ruleSet), [input, ruleSet]);
  const lighten = useLightenScenario(access);
  const reorient = useReorientScenario(access, programme);
  return { access, stay, lighten, reorient };
}
