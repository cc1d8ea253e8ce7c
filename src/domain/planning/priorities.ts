import {
  computeVerdict,
  type EligibilityRules,
  type MilestoneResult,
  type Verdict,
  type VerdictStatus,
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

function countMissingCredits(subject: Subject, milestones: MilestoneResult[]): number {
  const shortfalls = milestones
    .filter(({ scope }) => scope === 'total' || scope === subject.curriculumBlock)
    .map(({ missing }) => missing);
  return Math.max(0, ...shortfalls);
}

/** Subjects of one year, block and size have the same impact, so the engine runs once for them. */
function createImpactEvaluator(
  input: PlanningInput,
  rules: EligibilityRules,
): (subject: Subject) => SubjectImpact {
  const impacts = new Map<string, SubjectImpact>();
  const projectStatus = (subject: Subject, isPassed: boolean): VerdictStatus => {
    const subjects = input.subjects.map((entry) =>
      entry === subject ? toFinalResult(subject, isPassed) : entry,
    );
    return computeVerdict({ ...input, subjects }, rules).status;
  };
  return (subject) => {
    const key = `${subject.yearId} ${subject.curriculumBlock} ${subject.credits}`;
    const impact = impacts.get(key) ?? {
      reachesMilestone: projectStatus(subject, true) === 'eligible',
      isRequired: projectStatus(subject, false) === 'not_eligible',
    };
    impacts.set(key, impact);
    return impact;
  };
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

/** The subjects still to be sat, most urgent first. The score is credits × need ÷ days to the exam. */
export function rankPriorities(input: PlanningInput, rules: EligibilityRules): Priority[] {
  const verdict = computeVerdict(input, rules);
  const years = listCurrentYears(input, rules);
  const decisiveYear = years.find(({ year }) => year.cycle === verdict.programme?.cycle);
  const milestones = listPendingMilestones(verdict);
  const evaluateImpact = createImpactEvaluator(input, rules);

  return listYearSubjects(input.subjects, years)
    .filter(isOpenSubject)
    .filter(({ examDate }) => examDate === null || examDate >= input.currentDate)
    .map((subject): Priority => {
      const impact =
        verdict.status === 'at_risk'
          ? evaluateImpact(subject)
          : { reachesMilestone: false, isRequired: false };
      const missingCredits =
        subject.yearId === decisiveYear?.year.id ? countMissingCredits(subject, milestones) : 0;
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
    })
    .sort(comparePriorities);
}
