import { addPlainDays, toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';

import type { TrackedRefusal } from './refusal';

const APPEAL_LEAD_DAYS = [10, 5, 2, 1, 0];
const FOLLOW_UP_DAYS = 3;

interface RefusalAlert {
  code: 'appeal_due' | 'time_limit_unknown' | 'formal_notice_available' | 'deemed_accepted';
  lastDate: PlainDate;
  /** The days before `lastDate` on which the alert fires, in descending order. */
  leadDays: number[];
}

/** Fires on the day after `date`, and once more a few days later. */
function createFollowUp(code: RefusalAlert['code'], date: PlainDate): RefusalAlert {
  return { code, lastDate: addPlainDays(date, 1 + FOLLOW_UP_DAYS), leadDays: [FOLLOW_UP_DAYS, 0] };
}

export function getRefusalAlert({ refusal, stage: { code, dueDate } }: TrackedRefusal): RefusalAlert | null {
  if (code === 'time_limit_unknown') return createFollowUp(code, toPlainDate(refusal.createdAt));
  if (!dueDate) return null;
  switch (code) {
    case 'appeal_due':
      return { code, lastDate: dueDate, leadDays: APPEAL_LEAD_DAYS };
    // A follow-up is scheduled during the wait and fires in the following stage, so both stages return it.
    case 'awaiting_decision':
    case 'formal_notice_available':
      return createFollowUp('formal_notice_available', dueDate);
    case 'awaiting_notice_reply':
    case 'deemed_accepted':
      return createFollowUp('deemed_accepted', dueDate);
    default:
      return null;
  }
}
