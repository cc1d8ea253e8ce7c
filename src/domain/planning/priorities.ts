import {
  computeVerdict,
  type Cycle,
  type EligibilityRules,
  type MilestoneResult,
  type Verdict,
  type VerdictStatus,
  type YearSummary,
} from '@/domain/eligibility';
import type { Subject } from '@/domain/records';

import { toFinalResult } from './projection';
import { isOpenSubject, listCurrentYears, listYearSubjects, type PlanningInput } from './subjects';
import { countDaysToExam } from './workload';

/** A subject without an exam date is scored as if its exam were a year away. */
const UNDATED_EXAM_DAYS = 365;
const MIN_NEED = 1;

type PriorityReason = 'reaches_milestone' | 'required' | 'counts_toward_milestone' | 'other';

export interface Priority {
  subject: Subject;
  reason: PriorityReason;
  /** Failing it for good would make the student not eligible. */
  isRequired: boolean;
  /** The credits missing for the milestone that the subject counts toward; 0 without one. */
  missingCredits: number;
  score: number;
  daysToExam: number | null;
}

interface SubjectImpact {
  reachesMilestone: boolean;
  isRequired: boolean;
}

/** The unmet milestones that fall due first: those due now, or else the next ones. */
function listPendingMilestones({ trace, upcomingMilestones }: Verdict): MilestoneResult[] {
  const dueMilestones = trace.milestones.filter(({ missing }) => missing > 0);
  if (dueMilestones.length > 0) return dueMilestones;
  const upcoming = upcomingMilestones.filter(({ missing }) => missing > 0);
  return upcoming.filter(({ dueEnrolment }) => dueEnrolment === upcoming[0]?.dueEnrolment);
}

function countsToward({ curriculumBlock }: Subject, { scope }: MilestoneResult): boolean {
  return scope === 'total' || scope === curriculumBlock;
}

/** With a bachelor and a master in one year, each has a verdict of its own. */
function selectCycleVerdict(verdict: Verdict, cycle: Cycle): Verdict {
  const other = verdict.otherCycleVerdict;
  return other?.programme?.cycle === cycle ? other : verdict;
}

/** Subjects of one block and size have the same impact, so the engine runs once for them. */
function createAtRiskEvaluator(
  input: PlanningInput,
  cycle: Cycle,
  rules: EligibilityRules,
): (subject: Subject) => SubjectImpact {
  const impacts = new Map<string, SubjectImpact>();
  const projectStatus = (subject: Subject, isPassed: boolean): VerdictStatus => {
    const subjects = input.subjects.map((entry) =>
      entry === subject ? toFinalResult(subject, isPassed) : entry,
    );
    return selectCycleVerdict(computeVerdict({ ...input, subjects }, rules), cycle).status;
  };
  return (subject) => {
    const key = `${subject.curriculumBlock} ${subject.credits}`;
    const impact = impacts.get(key) ?? {
      reachesMilestone: projectStatus(subject, true) === 'eligible',
      isRequired: projectStatus(subject, false) === 'not_eligible',
    };
    impacts.set(key, impact);
    return impact;
  };
}

/** For a student who is not at risk, no result changes the status, so only the milestones are compared. */
function evaluateAgainstMilestones(subject: Subject, milestones: MilestoneResult[]): SubjectImpact {
  const isReached = (milestone: MilestoneResult): boolean =>
    countsToward(subject, milestone) && subject.credits >= milestone.missing;
  return { reachesMilestone: milestones.length > 0 && milestones.every(isReached), isRequired: false };
}

function selectReason(impact: SubjectImpact, missingCredits: number): PriorityReason {
  if (impact.reachesMilestone) return 'reaches_milestone';
  if (impact.isRequired) return 'required';
  return missingCredits > 0 ? 'counts_toward_milestone' : 'other';
}

function comparePriorities(first: Priority, second: Priority): number {
  const getTier = ({ reason }: Priority): number => (reason === 'reaches_milestone' ? 0 : 1);
  return getTier(first) - getTier(second) || second.score - first.score;
}

function listYearPriorities(
  summary: YearSummary,
  verdict: Verdict,
  input: PlanningInput,
  rules: EligibilityRules,
): Priority[] {
  const milestones = listPendingMilestones(verdict);
  const evaluateAtRisk = createAtRiskEvaluator(input, summary.year.cycle, rules);
  return listYearSubjects(input.subjects, [summary])
    .filter(isOpenSubject)
    .filter(({ examDate }) => examDate === null || examDate >= input.currentDate)
    .map((subject) => {
      const impact =
        verdict.status === 'at_risk'
          ? evaluateAtRisk(subject)
          : evaluateAgainstMilestones(subject, milestones);
      const shortfalls = milestones
        .filter((entry) => countsToward(subject, entry))
        .map(({ missing }) => missing);
      const missingCredits = Math.max(0, ...shortfalls);
      const daysToExam = countDaysToExam(subject, input.currentDate);
      const need = Math.max(missingCredits, MIN_NEED);
      return {
        subject,
        reason: selectReason(impact, missingCredits),
        isRequired: impact.isRequired,
        missingCredits,
        score: (subject.credits * need) / Math.max(daysToExam ?? UNDATED_EXAM_DAYS, 1),
        daysToExam,
      };
    });
}

/** The subjects still to be sat, most urgent first. The score is credits × need ÷ days to the exam. */
export function rankPriorities(input: PlanningInput, rules: EligibilityRules): Priority[] {
  const verdict = computeVerdict(input, rules);
  return listCurrentYears(input, rules)
    .flatMap((summary) =>
      listYearPriorities(summary, selectCycleVerdict(verdict, summary.year.cycle), input, rules),
    )
    .sort(comparePriorities);
}
