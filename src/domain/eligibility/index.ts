export { formatAcademicYear, getAcademicYearLabel, getCurrentStartYear, getStartYear } from './academicYear';
export { listDuplicateYears } from './completeness';
export { computeVerdict } from './computeVerdict';
export { sortYears, summarizePath } from './pathSummary';
export { findNextMilestone } from './milestones';
export {
  findExternalSituation,
  getProgrammeSizes,
  isBlockOneUnfinished,
  isExternalYear,
  toProgrammeKey,
} from './programmes';
export { getCitation, getParameter, listProgrammeSizes } from './rules';
export { getSubjectOutcome, sumSubjectCredits, toStoredFigures, toTotalFigures } from './subjectCredits';
export { listGaps } from './trace';
export type * from './types';
