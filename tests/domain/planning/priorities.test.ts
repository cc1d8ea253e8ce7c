import { rankPriorities } from '@/domain/planning/priorities';

import { createTwoCycleYears } from '../../fixtures/paths';
import { createAcademicYear, createSubject } from '../../support/factories';
import { createAtRiskInput, createInput, createPastYear, rules, TODAY } from './fixtures';

function rankSubjects(pastCredits, subjectFields) {
  const year = createAcademicYear();
  const subjects = subjectFields.map((fields) => createSubject({ yearId: year.id, ...fields }));
  return rankPriorities(createInput([createPastYear({ creditsEarned: pastCredits }), year], subjects), rules);
}

describe('rankPriorities', () => {
  test('scores credits × need ÷ days, with a need of 1 outside the milestone', () => {
    const priorities = rankPriorities(createAtRiskInput(), rules);

    expect(priorities.map(({ subject, score, reason }) => [subject.name, score, reason])).toEqual([
      ['Droit romain', (8 * 22) / 12, 'required'],
      ['Économie politique', (6 * 22) / 17, 'required'],
      ['Droit constitutionnel', (8 * 22) / 150, 'required'],
      ['Droit des biens', 5 / 155, 'other'],
    ]);
  });

  test('ranks a subject whose pass reaches the milestone above a higher score', () => {
    const priorities = rankSubjects(55, [
      { name: 'Stage', credits: 30, examDate: '2027-01-11', curriculumBlock: 'after_block_1' },
      { name: 'Latin', credits: 5, examDate: '2027-06-20' },
    ]);

    expect(priorities.map(({ subject, reason }) => [subject.name, reason])).toEqual([
      ['Latin', 'reaches_milestone'],
      ['Stage', 'other'],
    ]);
  });

  test('uses the next milestone when none is unmet now', () => {
    const [priority] = rankSubjects(60, [{ curriculumBlock: 'after_block_1' }]);

    expect(priority).toMatchObject({
      reason: 'counts_toward_milestone',
      missingCredits: 60,
      isRequired: false,
    });
  });

  test('ranks first a subject whose pass reaches a milestone that is not due yet', () => {
    const years = [createAcademicYear({ creditsEarned: 55, creditsEnrolled: 65 })];
    const subjects = [
      { name: 'Logique', credits: 4, examDate: '2027-01-11' },
      { name: 'Latin', credits: 5, examDate: '2027-06-20' },
    ].map((fields) => createSubject({ yearId: years[0].id, ...fields }));

    const [first] = rankPriorities(createInput(years, subjects), rules);

    expect(first).toMatchObject({ subject: { name: 'Latin' }, reason: 'reaches_milestone' });
  });

  test('takes the need of each subject from its own cycle', () => {
    const years = createTwoCycleYears();
    const subjects = years
      .slice(-2)
      .map(({ id }) => createSubject({ yearId: id, curriculumBlock: 'after_block_1' }));

    const priorities = rankPriorities(createInput(years, subjects), rules);

    expect(priorities.map(({ missingCredits }) => missingCredits)).toEqual([60, 15]);
  });

  test('gives a finite score to an exam today and to one without a date', () => {
    const priorities = rankSubjects(38, [{ examDate: null }, { examDate: TODAY }]);

    expect(priorities.map(({ score }) => score)).toEqual([5 * 22, (5 * 22) / 365]);
  });

  test('leaves out past exams and final results, and keeps a resit', () => {
    const priorities = rankSubjects(38, [
      { examDate: '2027-01-09' },
      { status: 'passed' },
      { status: 'failed', hasResit: false },
      { name: 'Latin', status: 'failed', hasResit: true, examDate: '2027-08-20' },
    ]);

    expect(priorities.map(({ subject }) => subject.name)).toEqual(['Latin']);
  });
});
