import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { StudySession, Subject } from '@/domain/records';
import { CATALOGUE, SESSION_THEMES, UNLOCK_KIND_BY_THEME } from '@/domain/sessions/catalogue';
import { POMODORO_PRESETS, type Rhythm } from '@/domain/sessions/rhythm';
import { SESSIONS_PER_UNLOCK } from '@/domain/sessions/unlocks';

const START_HOURS_UTC = [7, 8, 9, 9, 9, 12, 13, 14, 16, 19];
const RHYTHMS: Rhythm[] = [
  { mode: 'pomodoro', ...POMODORO_PRESETS.classic },
  { mode: 'pomodoro', ...POMODORO_PRESETS.long },
  { mode: 'single', workMin: 45, breakMin: 0, cycles: 1 },
  { mode: 'single', workMin: 90, breakMin: 0, cycles: 1 },
];

interface HistoryOptions {
  sessionCount: number;
  /** The sessions are spread over this many days, which end with the day before `now`. */
  dayCount: number;
  now: number;
  subjects: Pick<Subject, 'id' | 'name'>[];
}

/** A reproducible study history, for screenshots and benchmarks. */
export function createSampleHistory({
  sessionCount,
  dayCount,
  now,
  subjects,
}: HistoryOptions): StudySession[] {
  let seed = 7;
  function getRandomIndex(length: number): number {
    seed = (seed * 48271) % 2147483647;
    return Math.floor((seed / 2147483647) * length);
  }
  const pickItem = <Item>(items: readonly Item[]): Item => items[getRandomIndex(items.length)]!;

  return Array.from({ length: sessionCount }, (_, index) => {
    const day = Math.floor(now / millisecondsInDay) - 1 - getRandomIndex(dayCount);
    const startedAt = day * millisecondsInDay + pickItem(START_HOURS_UTC) * millisecondsInHour;
    const utcOffsetMin = -new Date(startedAt).getTimezoneOffset();
    const rhythm = pickItem(RHYTHMS);
    const isAbandoned = index % 9 === 8;
    const intervalMin = isAbandoned ? 12 : rhythm.workMin;
    const focusIntervals = Array.from({ length: isAbandoned ? 1 : rhythm.cycles }, (__, cycle) => {
      const start = startedAt + cycle * (rhythm.workMin + rhythm.breakMin) * millisecondsInMinute;
      return { startedAt: start, endedAt: start + intervalMin * millisecondsInMinute, utcOffsetMin };
    });
    const subject = subjects[index % subjects.length]!;
    const theme = pickItem(SESSION_THEMES);
    const kind = UNLOCK_KIND_BY_THEME[theme];
    return {
      ...rhythm,
      id: `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`,
      subjectId: subject.id,
      subjectName: subject.name,
      commitment: 'committed',
      theme,
      styleCode: kind && pickItem(CATALOGUE[kind].slice(0, 1 + index / SESSIONS_PER_UNLOCK)),
      startedAt,
      endedAt: focusIntervals[focusIntervals.length - 1]!.endedAt,
      focusedMin: intervalMin * focusIntervals.length,
      status: isAbandoned ? 'abandoned' : 'completed',
      utcOffsetMin,
      focusIntervals,
      tasks: [],
    };
  });
}
