import { listMergedRecords } from '@/domain/path/mergeYears';
import { applyDeductions } from '@/domain/planning/deductions';

import { createAcademicYear, createSimulation, createSubject, createTodo } from '../../support/factories';

const keptYear = createAcademicYear({ creditsEarned: 20 });
const discardedYear = createAcademicYear();

function listMerged(type, records) {
  return listMergedRecords(keptYear, [discardedYear.id], {
    subjects: [],
    todos: [],
    simulations: [],
    ...records,
  })
    .filter((record) => record.type === type)
    .map(({ entity }) => entity);
}

test('a moved subject that is passed leaves the total of the kept year unchanged', () => {
  const subjects = [createSubject({ yearId: discardedYear.id, credits: 8, status: 'passed' })];
  const movedSubjects = listMerged('subject', { subjects });
  expect(movedSubjects).toMatchObject([{ yearId: keptYear.id }]);
  expect(applyDeductions([keptYear], movedSubjects)).toMatchObject([{ creditsEarned: 12 }]);
});

test('a moved subject that is not passed brings no deduction from the discarded year', () => {
  const deduction = { credits: 5, curriculumBlock: 'block_1' };
  const subjects = [createSubject({ yearId: discardedYear.id, status: 'failed', deduction })];
  expect(listMerged('subject', { subjects })).toMatchObject([{ deduction: null }]);
});

test('a subject that both years list is not moved, and its to-dos are', () => {
  const keptSubject = createSubject({ yearId: keptYear.id, name: 'Économie' });
  const duplicateSubject = createSubject({ yearId: discardedYear.id, name: 'economie' });
  const records = {
    subjects: [keptSubject, duplicateSubject],
    todos: [createTodo({ subjectId: duplicateSubject.id })],
  };
  expect(listMerged('subject', records)).toEqual([]);
  expect(listMerged('todo', records)).toMatchObject([{ subjectId: keptSubject.id }]);
});

test('simulations follow the kept year', () => {
  expect(
    listMerged('simulation', { simulations: [createSimulation({ yearId: discardedYear.id })] }),
  ).toMatchObject([{ yearId: keptYear.id }]);
});
