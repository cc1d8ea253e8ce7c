// These limits equal those of the server's record schemas.
export const MIN_SUBJECT_CREDITS = 1;
export const MAX_SUBJECT_CREDITS = 30;
export const MAX_SUBJECT_NAME_LENGTH = 120;
export const MAX_PRIOR_STUDY_HOURS = 10_000;
export const SUBJECT_COLOR_COUNT = 10;
export const MAX_TODO_LENGTH = 200;
export const MAX_SIMULATION_NAME_LENGTH = 80;
export const MIN_WEEKLY_TARGET_HOURS = 1;
export const MAX_WEEKLY_TARGET_HOURS = 80;
