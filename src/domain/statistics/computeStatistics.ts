import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { toEpochDay, type PlainDate } from '../calendar/plainDate';
import { foldText } from '../input/text';
import type { StudySession, Subject } from '../records';
import { getSessionSubjectName } from '../sessions/subjectName';
import { fromEpochDay, getStartEpochDay, toWallClockMs } from './localTime';
import type { DateRange, Period } from './period';

const HOURS_IN_DAY = 24;

export interface SubjectTotal {
  /** The subject of the latest session under this name. Null groups the sessions without a subject. */
  subjectId: string | null;
  subjectName: string | null;
  minuteCount: number;
}

/** A day, or a month. */
export interface Bucket {
  date: PlainDate;
  minuteCount: number;
  /** In the order of `Statistics.subjects`. */
  subjectMinutes: number[];
}

export interface Statistics {
  minuteCount: number;
  completedCount: number;
  abandonedCount: number;
  /** From 0 to 1, or null when no session started in the period. */
  completionShare: number | null;
  /** The hour of day with the most focused time, the earliest on a tie, or null without any. */
  focusHour: number | null;
  hourMinutes: number[];
  /** Largest first. */
  subjects: SubjectTotal[];
  days: Bucket[];
  /** The days of a week or month, and the months of a year. */
  bars: Bucket[];
}

interface SubjectTally {
  latestSession: StudySession;
  dayMs: number[];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds to the nearest minute, so that the two parts of a split session add up to its `focusedMin`. */
function toMinutes(durationMs: number): number {
  return Math.round(durationMs / millisecondsInMinute);
}

/** Splits the focus intervals at each local hour and adds the parts that fall in the period. */
function addFocusTime(session: StudySession, periodStartMs: number, dayMs: number[], hourMs: number[]): void {
  const periodMs = dayMs.length * millisecondsInDay;
  // The seconds beyond `focusedMin` are dropped, so that totals agree with the summary and the Library.
  let remainingMs = session.focusedMin * millisecondsInMinute;
  for (const { startedAt, endedAt, utcOffsetMin } of session.focusIntervals) {
    const durationMs = Math.min(remainingMs, endedAt - startedAt);
    remainingMs -= durationMs;
    const intervalStartMs = toWallClockMs(startedAt, utcOffsetMin) - periodStartMs;
    const endMs = Math.min(periodMs, intervalStartMs + durationMs);
    let startMs = Math.max(0, intervalStartMs);
    while (startMs < endMs) {
      const hourIndex = Math.floor(startMs / millisecondsInHour);
      const partEndMs = Math.min(endMs, (hourIndex + 1) * millisecondsInHour);
      dayMs[Math.floor(hourIndex / HOURS_IN_DAY)]! += partEndMs - startMs;
      hourMs[hourIndex % HOURS_IN_DAY]! += partEndMs - startMs;
      startMs = partEndMs;
    }
  }
}

/** A course that is retaken, or deleted and added again, has one subject id each time and keeps its name. */
function mergeTalliesByName(tallies: SubjectTally[], subjects: readonly Subject[]): SubjectTally[] {
  const tallyByName = new Map<string, SubjectTally>();
  const oldestFirst = [...tallies].sort((a, b) => a.latestSession.startedAt - b.latestSession.startedAt);
  for (const { latestSession, dayMs } of oldestFirst) {
    const name = foldText(getSessionSubjectName(latestSession, subjects) ?? '');
    const earlierDayMs = tallyByName.get(name)?.dayMs;
    const mergedDayMs = earlierDayMs?.map((durationMs, index) => durationMs + dayMs[index]!) ?? dayMs;
    tallyByName.set(name, { latestSession, dayMs: mergedDayMs });
  }
  return [...tallyByName.values()];
}

function createBucket(date: PlainDate, subjectMs: number[]): Bucket {
  return { date, minuteCount: toMinutes(sumValues(subjectMs)), subjectMinutes: subjectMs.map(toMinutes) };
}

function listMonthBuckets(dates: PlainDate[], tallies: SubjectTally[]): Bucket[] {
  const firstDates = dates.filter((date) => date.endsWith('-01'));
  const startIndexes = firstDates.map((date) => dates.indexOf(date));
  return firstDates.map((date, month) =>
    createBucket(
      date,
      tallies.map(({ dayMs }) => sumValues(dayMs.slice(startIndexes[month], startIndexes[month + 1]))),
    ),
  );
}

/** Minutes belong to the local day and hour in which they passed; a session's status, to the day it started. */
export function computeStatistics(
  sessions: readonly StudySession[],
  period: Period,
  subjects: readonly Subject[] = [],
): Statistics {
  const firstDay = toEpochDay(period.firstDate);
  const lastDay = toEpochDay(period.lastDate);
  const dates = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => fromEpochDay(firstDay + index));
  // No UTC offset reaches a day, so this margin excludes only sessions that lie outside the period.
  const earliestInstant = (firstDay - 1) * millisecondsInDay;
  const latestInstant = (lastDay + 2) * millisecondsInDay;

  const hourMs = new Array<number>(HOURS_IN_DAY).fill(0);
  const statusCounts = { completed: 0, abandoned: 0 };
  const tallyBySubjectId = new Map<string | null, SubjectTally>();
  for (const session of sessions) {
    if (session.endedAt < earliestInstant || session.startedAt > latestInstant) continue;
    const startDay = getStartEpochDay(session);
    if (startDay >= firstDay && startDay <= lastDay) statusCounts[session.status] += 1;

    let tally = tallyBySubjectId.get(session.subjectId);
    if (!tally) {
      tally = { latestSession: session, dayMs: new Array<number>(dates.length).fill(0) };
      tallyBySubjectId.set(session.subjectId, tally);
    }
    if (session.startedAt > tally.latestSession.startedAt) tally.latestSession = session;
    addFocusTime(session, firstDay * millisecondsInDay, tally.dayMs, hourMs);
  }

  const tallies = mergeTalliesByName([...tallyBySubjectId.values()], subjects)
    .map((tally) => ({ ...tally, totalMs: sumValues(tally.dayMs) }))
    .filter(({ totalMs }) => totalMs > 0)
    .sort((a, b) => b.totalMs - a.totalMs || a.latestSession.startedAt - b.latestSession.startedAt);
  const days = dates.map((date, index) =>
    createBucket(
      date,
      tallies.map(({ dayMs }) => dayMs[index]!),
    ),
  );
  const sessionCount = statusCounts.completed + statusCounts.abandoned;
  return {
    minuteCount: toMinutes(sumValues(hourMs)),
    completedCount: statusCounts.completed,
    abandonedCount: statusCounts.abandoned,
    completionShare: sessionCount > 0 ? statusCounts.completed / sessionCount : null,
    focusHour: tallies.length > 0 ? hourMs.indexOf(Math.max(...hourMs)) : null,
    hourMinutes: hourMs.map(toMinutes),
    subjects: tallies.map(({ latestSession, totalMs }) => ({
      subjectId: latestSession.subjectId,
      subjectName: getSessionSubjectName(latestSession, subjects),
      minuteCount: toMinutes(totalMs),
    })),
    days,
    bars: period.kind === 'year' ? listMonthBuckets(dates, tallies) : days,
  };
}

/** From the day of the first session to `today`, or to a later session's day if the clock was set back. */
export function getHistoryRange(sessions: readonly StudySession[], today: PlainDate): DateRange {
  let firstDay = toEpochDay(today);
  let lastDay = firstDay;
  for (const session of sessions) {
    const startDay = getStartEpochDay(session);
    if (startDay < firstDay) firstDay = startDay;
    if (startDay > lastDay) lastDay = startDay;
  }
  return { firstDate: fromEpochDay(firstDay), lastDate: fromEpochDay(lastDay) };
}
