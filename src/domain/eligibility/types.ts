import type { PlainDate } from '@/domain/calendar/plainDate';
import type { AcademicYear, Profile, RuleSet, StoredVerdict, Subject } from '@/domain/records';

export type EligibilityRules = Pick<
  RuleSet,
  'version' | 'parameters' | 'citations' | 'milestones' | 'situationAdjustments'
>;
export type MilestoneRule = RuleSet['milestones'][number];
export type Cycle = AcademicYear['cycle'];
export type Situation = AcademicYear['situations'][number];
export type ProgrammeCredits = AcademicYear['programmeCredits'];
export type CurriculumBlock = Subject['curriculumBlock'];
export type VerdictStatus = StoredVerdict['status'];
export type VerdictReason = StoredVerdict['reason'];

export type SubjectResult = Pick<Subject, 'yearId' | 'credits' | 'status' | 'curriculumBlock' | 'hasResit'>;

export interface NextProgramme {
  programme: string;
  programmeCredits: ProgrammeCredits;
  creditsRecognised: number;
}

export interface PathInput {
  currentDate: PlainDate;
  years: readonly AcademicYear[];
  subjects: readonly SubjectResult[];
}

export interface VerdictInput extends PathInput {
  profile: Pick<Profile, 'nationalityStatus' | 'failedEntranceExamCount' | 'entranceExamProgramme'>;
  /** Simulates a change of programme for the target year. */
  nextProgramme: NextProgramme | null;
}

export interface Citation {
  articleRef: string;
  sourceId: string;
}

/** `total` includes the credits of the two other scopes. */
export type CreditScope = 'total' | 'block_1' | 'bridging';
export type Credits = Record<CreditScope, number>;

export interface Programme {
  /** Null for the unnamed programme that follows a year abroad or in adult education. */
  name: string | null;
  nameKey: string;
  cycle: Cycle;
  programmeCredits: ProgrammeCredits;
  bridgingCreditsRequired: number;
  /** Null for a programme of the Fédération's full-time higher education. */
  externalSituation: Situation | null;
  hasDegree: boolean;
}

/** A year with its subjects added in, and its position within its programme. */
export interface YearSummary {
  year: AcademicYear;
  startYear: number;
  /** The years of one programme share this object. */
  programme: Programme;
  /** The stored figure plus the passed subjects, without the recognised credits. */
  creditsEarned: number;
  /** False for a past year, whatever its stored switch says. */
  hasExamsRemaining: boolean;
  /** A subject is failed for good, and the stored figure does not cover it (as a jury's grant would). */
  hasFinalFailure: boolean;
  heldBefore: Credits;
  /** Held in the programme, this year included. `held.total` is the cumulative figure. */
  held: Credits;
  /** What passing every remaining exam would add to `held`. */
  open: Credits;
  /** The blocks that a subject of this year can belong to. */
  curriculumBlocks: CurriculumBlock[];
  defaultCurriculumBlock: CurriculumBlock;
  /** Whether `blockOneCreditsEarned` must be stated, because it cannot be derived. */
  requiresBlockOneCredits: boolean;
  requiresBridgingCredits: boolean;
}

export type MissingFieldName =
  | 'years'
  | 'label'
  | 'institutionType'
  | 'programme'
  | 'cycle'
  | 'programmeCredits'
  | 'creditsEnrolled'
  | 'creditsEarned'
  | 'bridgingCreditsRequired'
  | 'blockOneCreditsEarned'
  | 'bridgingCreditsEarned';

export interface MissingField {
  field: MissingFieldName;
  /** Both are null for the field `years`. */
  yearId: string | null;
  yearLabel: string | null;
}

/** A derived break is reported as `return5y`, and a degree derived from credits as `prior_degree`. */
export type YearExclusion = Situation | 'recognised_in_degree' | 'other_cycle';

export interface YearTrace extends Citation {
  yearId: string;
  label: string;
  programme: string;
  creditsEnrolled: number;
  creditsEarned: number;
  creditsRecognised: number;
  openCredits: number;
  /** From 1. Null when the year is not counted, and `exclusion` then says why. */
  enrolmentNumber: number | null;
  exclusion: YearExclusion | null;
}

export interface ExtraEnrolment extends Citation {
  situation: Situation;
  yearLabel: string;
  count: number;
}

export interface MilestoneResult extends Citation {
  code: string;
  kind: MilestoneRule['kind'];
  scope: CreditScope;
  /** The enrolment in the cycle at whose end it is due, extra enrolments included. */
  dueEnrolment: number;
  /** The academic year of `dueEnrolment`, assuming no interruption from the target year on. */
  dueYear: string;
  isDue: boolean;
  /** Extra enrolments do not delay it. */
  isFixed: boolean;
  /** It requires every credit of the programme. */
  isFinal: boolean;
  creditsCounted: number;
  creditsRequired: number;
  missing: number;
}

/** Consecutive academic years without a row. */
export interface PathGap {
  firstLabel: string;
  lastLabel: string;
}

interface VerdictTrace {
  years: YearTrace[];
  gaps: PathGap[];
  extraEnrolments: ExtraEnrolment[];
  /** The milestones that are due, in order. */
  milestones: MilestoneResult[];
}

export type NoticeCode =
  | 'ruling_80_2026'
  | 'promo_sociale'
  | 'abroad'
  | 'two_cycles'
  | 'short_annual_programme'
  | 'decisive_extra_enrolment'
  | 'combined_late_reorientation'
  | 'final_balance'
  | 'gap_year'
  | 'nationality_assumed'
  | 'nationality_non_eu'
  | 'entrance_exam_other_programme'
  | 'agregation_ending'
  | 'veterinary_extension';

export interface Notice extends Citation {
  code: NoticeCode;
}

/** The programme that the verdict is for, and the student's standing in it. */
export interface ProgrammeStanding extends Programme {
  held: Credits;
  open: Credits;
  /** It differs from the programme of the cycle's latest year. */
  isChange: boolean;
}

export interface Verdict {
  ruleSetVersion: number;
  status: VerdictStatus;
  reason: VerdictReason;
  /** The academic year whose enrolment the verdict is about. */
  targetYear: string;
  /** The basis of `reason`. Null when the status is `incomplete`. */
  articleRef: string | null;
  sourceId: string | null;
  /** The milestone shown. Null when the result does not depend on milestones. */
  milestone: MilestoneResult | null;
  milestoneCode: string | null;
  creditsCounted: number;
  creditsRequired: number;
  /** The largest shortfall among the milestones that are due. */
  missing: number;
  enrolmentCount: number;
  /** The sum of `trace.extraEnrolments`, rounded up. */
  extraEnrolmentCount: number;
  /** Passing the whole annual programme is the only way left to be eligible. */
  requiresAnnualProgramme: boolean;
  programme: ProgrammeStanding | null;
  missingFields: MissingField[];
  notices: Notice[];
  upcomingMilestones: MilestoneResult[];
  trace: VerdictTrace;
  /** With two cycles in the latest year, the result of the more favourable one. */
  otherCycleVerdict: Verdict | null;
}
