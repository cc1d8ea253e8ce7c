import { createSampleHistory } from '../../dev/sampleHistory';
import { createAtRiskYears } from '../fixtures/paths';
import {
  createEarnedUnlocks,
  createProfile,
  createSubject,
  createTodo,
  DEFAULT_NOW,
  toTypedEntities,
} from '../support/factories';

export const USUAL_SIZE = { subjectCount: 8, sessionCount: 300 };
export const LARGE_SIZE = { subjectCount: 25, sessionCount: 3000 };

export function createRecords({ subjectCount, sessionCount }) {
  const years = createAtRiskYears();
  const subjects = Array.from({ length: subjectCount }, (_, index) =>
    createSubject({ yearId: years[1].id, name: `Course ${index + 1}`, credits: 1, examDate: '2027-06-10' }),
  );
  const sessions = createSampleHistory({ now: DEFAULT_NOW, subjects, sessionCount, dayCount: 700 });
  return toTypedEntities({
    profile: [createProfile()],
    year: years,
    subject: subjects,
    todo: subjects.map(({ id }) => createTodo({ subjectId: id })),
    session: sessions,
    unlock: createEarnedUnlocks(sessions),
  });
}
