import type { Subject } from '../records';
import type { SubjectTotal } from './computeStatistics';

interface SubjectShare extends SubjectTotal {
  /** Null for the sessions without a subject, and when no colour is free for a deleted subject. */
  colorIndex: number | null;
}

/** A subject that still exists keeps its colour; a deleted one takes a free colour. */
export function assignSubjectColors(
  totals: readonly SubjectTotal[],
  subjects: readonly Subject[],
  colorCount: number,
): SubjectShare[] {
  const matches = totals.map(({ subjectId }) => subjects.find(({ id }) => id === subjectId));
  const freeColorIndexes = Array.from({ length: colorCount }, (_, index) => index).filter(
    (index) => !matches.some((subject) => subject?.colorIndex === index),
  );
  return totals.map((total, index) => {
    const subject = matches[index];
    if (subject) return { ...total, colorIndex: subject.colorIndex };
    return { ...total, colorIndex: total.subjectId === null ? null : (freeColorIndexes.pop() ?? null) };
  });
}
