import type { Enrolments } from './enrolments';
import type { Target } from './targets';
import type { EligibilityRules, VerdictInput, YearSummary } from './types';

/** What every legal condition may read, for one cycle. */
export interface EvaluationContext {
  rules: EligibilityRules;
  profile: VerdictInput['profile'];
  /** The years of all cycles, oldest first. */
  path: YearSummary[];
  targetStartYear: number;
  target: Target;
  enrolments: Enrolments;
}
