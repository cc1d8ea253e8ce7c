export { describeNeed } from './need';
export {
  describeExtraEnrolment,
  describeMilestone,
  describeNotice,
  describeReason,
  describeSourceState,
  describeYearTrace,
  listVerdictSources,
} from './trace';
