import { randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE } from '@/domain/records';
import { countCompletedSessions, getUnlockId, listMissingUnlocks } from '@/domain/sessions/unlocks';

import { createAcademicYear, createSubject } from '../../dev/sampleRecords';

export { createAcademicYear, createSubject };

/** Sunday 10 January 2027, 10:00 in Brussels. */
export const DEFAULT_NOW = Date.parse('2027-01-10T10:00:00+01:00');

export function createProfile(fields = {}) {
  return { ...DEFAULT_PROFILE, nationalityStatus: 'eu', hasAnsweredEligibilityQuestions: true, ...fields };
}

export function createTodo(fields = {}) {
  return {
    id: randomUUID(),
    subjectId: randomUUID(),
    text: 'Relire le chapitre 1',
    done: false,
    createdAt: DEFAULT_NOW,
    ...fields,
  };
}

export function createSimulation(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Janvier réussi',
    yearId: randomUUID(),
    grades: {},
    resultStatus: 'eligible',
    createdAt: DEFAULT_NOW,
    ...fields,
  };
}

/** One uninterrupted block of `focusedMin` minutes from `startedAt`. */
export function createStudySession({
  startedAt = DEFAULT_NOW - 3_600_000,
  focusedMin = 25,
  utcOffsetMin = -new Date(startedAt).getTimezoneOffset(),
  ...fields
} = {}) {
  const endedAt = startedAt + focusedMin * 60_000;
  return {
    id: randomUUID(),
    subjectId: null,
    subjectName: null,
    mode: 'single',
    workMin: Math.min(Math.max(focusedMin, 15), 120),
    breakMin: 0,
    cycles: 1,
    commitment: 'flexible',
    theme: 'book',
    styleCode: null,
    startedAt,
    endedAt,
    focusedMin,
    status: 'completed',
    utcOffsetMin,
    focusIntervals: [{ startedAt, endedAt, utcOffsetMin }],
    tasks: [],
    ...fields,
  };
}

export function createLetter(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'derogation',
    exemptionCode: null,
    fields: {},
    body: 'Madame, Monsieur,',
    isEdited: false,
    createdAt: DEFAULT_NOW,
    ...fields,
  };
}

export function createRefusal(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'enrolment_refused',
    decisionDate: '2027-01-08',
    timeLimitDays: 15,
    isWorkingDays: false,
    appealSentDate: null,
    formalNoticeSentDate: null,
    outcome: null,
    createdAt: DEFAULT_NOW,
    ...fields,
  };
}

/** The unlocks that `sessions` have earned, as already announced. */
export function createEarnedUnlocks(sessions) {
  return listMissingUnlocks(countCompletedSessions(sessions), []).map((item) => ({
    ...item,
    id: getUnlockId(item),
    unlockedAt: DEFAULT_NOW,
  }));
}

/** Turns `{ year: [a, b], subject: [c] }` into a list of `{ type, entity }`. */
export function toTypedEntities(recordsByType) {
  return Object.entries(recordsByType).flatMap(([type, entities]) =>
    entities.map((entity) => ({ type, entity })),
  );
}

/** A year with one subject, which has one to-do. */
export function createRecordTree() {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id });
  const todo = createTodo({ subjectId: subject.id });
  return {
    year,
    subject,
    todo,
    records: toTypedEntities({ year: [year], subject: [subject], todo: [todo] }),
  };
}
