import { toEpochDay, type PlainDate } from '../calendar/plainDate';
import type { StudySession } from '../records';
import { fromEpochDay, getStartEpochDay } from '../statistics/localTime';
import { getPeriod } from '../statistics/period';

interface SessionGroup {
  kind: 'thisWeek' | 'lastWeek' | 'month';
  firstDate: PlainDate;
}

export interface SessionRow {
  key: string;
  /** Set on the first row of a group. */
  group: SessionGroup | null;
  sessions: StudySession[];
}

function getGroup(date: PlainDate, thisWeekStart: PlainDate, lastWeekStart: PlainDate): SessionGroup {
  if (date >= thisWeekStart) return { kind: 'thisWeek', firstDate: thisWeekStart };
  if (date >= lastWeekStart) return { kind: 'lastWeek', firstDate: lastWeekStart };
  return { kind: 'month', firstDate: `${date.slice(0, 7)}-01` };
}

/** The completed sessions as grid rows, newest first: this week, last week, then month by month. */
export function listSessionRows(
  sessions: readonly StudySession[],
  today: PlainDate,
  columnCount: number,
): SessionRow[] {
  const thisWeekStart = getPeriod('week', today).firstDate;
  const lastWeekStart = getPeriod('week', today, -1).firstDate;
  const completedSessions = sessions
    .filter(({ status }) => status === 'completed')
    .sort((a, b) => b.startedAt - a.startedAt);

  const rows: SessionRow[] = [];
  let groupStartDay = Infinity;
  for (const session of completedSessions) {
    const startDay = getStartEpochDay(session);
    const lastRow = rows[rows.length - 1];
    if (startDay < groupStartDay) {
      const group = getGroup(fromEpochDay(startDay), thisWeekStart, lastWeekStart);
      groupStartDay = toEpochDay(group.firstDate);
      rows.push({ key: session.id, group, sessions: [session] });
    } else if (lastRow && lastRow.sessions.length < columnCount) {
      lastRow.sessions.push(session);
    } else {
      rows.push({ key: session.id, group: null, sessions: [session] });
    }
  }
  return rows;
}
