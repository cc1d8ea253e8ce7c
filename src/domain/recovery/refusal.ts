import {
  addPlainDays,
  countDaysBetween,
  isPlainDate,
  parsePlainDate,
  type PlainDate,
} from '@/domain/calendar/plainDate';
import type { Refusal, RuleSet, Schemas } from '@/domain/records';

type RefusalRules = Pick<RuleSet, 'remedies' | 'internalAppeal'>;

export type RefusalStageCode =
  | 'time_limit_unknown'
  | 'appeal_due'
  | 'appeal_overdue'
  | 'appeal_sent'
  | 'awaiting_decision'
  | 'formal_notice_available'
  | 'awaiting_notice_reply'
  | 'deemed_accepted'
  | 'accepted'
  | 'rejected';

export interface RefusalStage {
  code: RefusalStageCode;
  /** The last day of the time limit that this stage runs under, or has just left. */
  dueDate: PlainDate | null;
}

export interface TrackedRefusal {
  refusal: Refusal;
  /** Undefined when the active rule set no longer lists `refusal.kind`. */
  remedy: Schemas['Remedy'] | undefined;
  stage: RefusalStage;
  isOpen: boolean;
}

// The computed dueDate is the earliest reading, so a case that has just passed it may still be saved.
const OVERDUE_OPEN_DAYS = 14;
const WORKING_DAYS_PER_WEEK = 6;

const STAGES_BY_URGENCY: readonly RefusalStageCode[] = [
  'appeal_due',
  'time_limit_unknown',
  'appeal_overdue',
  'formal_notice_available',
  'deemed_accepted',
  'awaiting_notice_reply',
  'awaiting_decision',
  'appeal_sent',
  'rejected',
  'accepted',
];

/**
 * Institutions differ on whether Saturdays and holidays are working days. Skipping Sundays alone,
 * and never moving the last day to the next working day, gives the earliest reading.
 */
function addTimeLimit(startDate: PlainDate, dayCount: number, isWorkingDays: boolean): PlainDate {
  if (!isWorkingDays) return addPlainDays(startDate, dayCount);
  // getDay() is the number of working days already elapsed in the week of startDate.
  const sundayCount = Math.floor((parsePlainDate(startDate).getDay() + dayCount - 1) / WORKING_DAYS_PER_WEEK);
  return addPlainDays(startDate, dayCount + sundayCount);
}

/** Returns the earlier of the printed and the legal time limit, or null if neither is known. */
function getAppealDueDate(
  refusal: Pick<Refusal, 'decisionDate' | 'timeLimitDays' | 'isWorkingDays'>,
  remedy: Schemas['Remedy'] | undefined,
): PlainDate | null {
  const dueDates = [refusal, remedy].flatMap((limit) =>
    limit?.timeLimitDays
      ? [addTimeLimit(refusal.decisionDate, limit.timeLimitDays, limit.isWorkingDays)]
      : [],
  );
  return dueDates.sort()[0] ?? null;
}

function getStage(
  refusal: Refusal,
  remedy: Schemas['Remedy'] | undefined,
  { responseDays, formalNoticeDays }: Schemas['InternalAppealRules'],
  today: PlainDate,
): RefusalStage {
  if (refusal.outcome) return { code: refusal.outcome, dueDate: null };
  if (!refusal.appealSentDate) {
    const dueDate = getAppealDueDate(refusal, remedy);
    if (!dueDate) return { code: 'time_limit_unknown', dueDate };
    return { code: today <= dueDate ? 'appeal_due' : 'appeal_overdue', dueDate };
  }
  if (!remedy?.isInternalAppeal) return { code: 'appeal_sent', dueDate: null };
  if (!refusal.formalNoticeSentDate) {
    const dueDate = addPlainDays(refusal.appealSentDate, responseDays);
    return { code: today <= dueDate ? 'awaiting_decision' : 'formal_notice_available', dueDate };
  }
  const dueDate = addPlainDays(refusal.formalNoticeSentDate, formalNoticeDays);
  return { code: today <= dueDate ? 'awaiting_notice_reply' : 'deemed_accepted', dueDate };
}

export function trackRefusal(refusal: Refusal, rules: RefusalRules, today: PlainDate): TrackedRefusal {
  const remedy = rules.remedies.find(({ code }) => code === refusal.kind);
  const stage = getStage(refusal, remedy, rules.internalAppeal, today);
  const hasLapsed =
    stage.code === 'appeal_overdue' && countDaysBetween(stage.dueDate ?? today, today) > OVERDUE_OPEN_DAYS;
  return { refusal, remedy, stage, isOpen: refusal.outcome === null && !hasLapsed };
}

/** Returns the most urgent refusal first. */
export function trackRefusals(
  refusals: readonly Refusal[],
  rules: RefusalRules,
  today: PlainDate,
): TrackedRefusal[] {
  return refusals
    .map((refusal) => trackRefusal(refusal, rules, today))
    .sort(
      (left, right) =>
        Number(right.isOpen) - Number(left.isOpen) ||
        STAGES_BY_URGENCY.indexOf(left.stage.code) - STAGES_BY_URGENCY.indexOf(right.stage.code) ||
        (left.stage.dueDate ?? '').localeCompare(right.stage.dueDate ?? ''),
    );
}

export function hasCountdown({ code }: RefusalStage): boolean {
  return code === 'appeal_due' || code === 'awaiting_decision' || code === 'awaiting_notice_reply';
}

export function isAwaitingReply({ code }: RefusalStage): boolean {
  return code === 'appeal_sent' || code === 'awaiting_decision' || code === 'awaiting_notice_reply';
}

/** False while either date is missing or unreadable. */
export function isFormalNoticePremature(
  appealSentDate: string,
  formalNoticeDate: string,
  { responseDays }: Schemas['InternalAppealRules'],
): boolean {
  return (
    isPlainDate(appealSentDate) &&
    isPlainDate(formalNoticeDate) &&
    countDaysBetween(appealSentDate, formalNoticeDate) < responseDays
  );
}

export type RefusalDateField = 'decisionDate' | 'appealSentDate' | 'formalNoticeSentDate';
export type RefusalDateError = 'future' | 'before_decision' | 'notice_too_early' | 'appeal_missing';

/** A premature formal notice starts no time limit, so recording one would announce a false acceptance. */
export function findRefusalDateErrors(
  { decisionDate, appealSentDate, formalNoticeSentDate }: Pick<Refusal, RefusalDateField>,
  rules: Schemas['InternalAppealRules'],
  today: PlainDate,
): Partial<Record<RefusalDateField, RefusalDateError>> {
  const errors: Partial<Record<RefusalDateField, RefusalDateError>> = {};
  if (decisionDate > today) errors.decisionDate = 'future';
  if (appealSentDate && appealSentDate < decisionDate) errors.appealSentDate = 'before_decision';
  if (appealSentDate && appealSentDate > today) errors.appealSentDate = 'future';
  if (!formalNoticeSentDate) return errors;

  if (!appealSentDate) errors.formalNoticeSentDate = 'appeal_missing';
  else if (formalNoticeSentDate > today) errors.formalNoticeSentDate = 'future';
  else if (isFormalNoticePremature(appealSentDate, formalNoticeSentDate, rules)) {
    errors.formalNoticeSentDate = 'notice_too_early';
  }
  return errors;
}

export type RefusalProgressField = 'appealSentDate' | 'formalNoticeSentDate' | 'outcome';
export type RefusalAction =
  | 'enterTimeLimit'
  | 'writeAppeal'
  | 'writeFormalNotice'
  | 'appealSent'
  | 'formalNoticeSent'
  | 'outcome'
  | 'trackRejection'
  | 'talk';

/** Returns the main action first. Only the internal appeal has letters. */
export function listRefusalActions({ remedy, stage }: TrackedRefusal): RefusalAction[] {
  const appealAction = remedy?.isInternalAppeal ? 'writeAppeal' : 'talk';
  switch (stage.code) {
    case 'time_limit_unknown':
      return ['enterTimeLimit', appealAction, 'appealSent'];
    case 'appeal_due':
    case 'appeal_overdue':
      return [appealAction, 'appealSent'];
    case 'formal_notice_available':
      return ['writeFormalNotice', 'formalNoticeSent', 'outcome'];
    case 'rejected':
      return remedy?.isInternalAppeal ? ['trackRejection', 'talk'] : ['talk'];
    case 'accepted':
      return [];
    default:
      return ['outcome'];
  }
}
