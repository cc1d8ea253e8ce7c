import { createAtRiskYears, createYears } from '../../fixtures/paths';
import { createAcademicYear, createSubject } from '../../support/factories';
import { computeFor, editRule, MASTER } from './support';

describe('targetYear', () => {
  test.each([
    ['2026-09-13', 'at_risk'],
    ['2026-09-14', 'not_eligible'],
  ])('on %s, a 2025-2026 year with exams remaining is %s', (currentDate, status) => {
    const years = createYears([{ hasExamsRemaining: true }], { lastStartYear: 2025 });
    expect(computeFor(years, { currentDate })).toMatchObject({ status, targetYear: '2026-2027' });
  });
});

describe('missing fields', () => {
  test.each([
    ['programme', '  '],
    ['label', '2026-2029'],
    ['creditsEnrolled', 0],
    ['creditsEarned', null],
    ['programmeCredits', 120],
  ])('names %s when it is %j', (field, value) => {
    const year = createAcademicYear({ [field]: value });
    expect(computeFor([year])).toMatchObject({
      status: 'incomplete',
      missingFields: [{ field, yearId: year.id }],
    });
  });

  test.each([
    [29, []],
    [30, [{ field: 'blockOneCreditsEarned', yearLabel: '2026-2027' }]],
  ])('with %i credits held before the year, missingFields is %j', (heldCredits, missingFields) => {
    expect(computeFor(createYears([heldCredits, 10])).missingFields).toMatchObject(missingFields);
  });

  test.each([
    ['recognised credits', [{ creditsEarned: 10, creditsRecognised: 5 }]],
    [
      'a wholly passed reduced load',
      [40, { creditsEarned: 20, creditsEnrolled: 20, situations: ['allegement'] }],
    ],
  ])('block 1 credits are not derived with %s', (_, entries) => {
    expect(computeFor(createYears(entries)).reason).toBe('missing_fields');
  });

  test('bridging credits are required while bridging is unfinished', () => {
    const verdict = computeFor(createYears([20], { ...MASTER, bridgingCreditsRequired: 30 }));
    expect(verdict.missingFields).toMatchObject([{ field: 'bridgingCreditsEarned' }]);
  });

  test('an abandoned programme needs no block 1 figure', () => {
    expect(computeFor(createYears([40, 10, { programme: 'Chimie', creditsEarned: 50 }])).status).toBe(
      'eligible',
    );
  });
});

describe('early results', () => {
  test.each([
    [1, 'milestone_met'],
    [2, 'entrance_exam_limit'],
  ])('%i failed entrance exams gives %s', (failedEntranceExamCount, reason) => {
    expect(
      computeFor(createYears([30]), { profile: { failedEntranceExamCount, entranceExamProgramme: 'DROIT ' } })
        .reason,
    ).toBe(reason);
  });

  const createDegree = (programme) => ({ programme, creditsEarned: 60 });
  test.each([
    [
      'three degrees in five years',
      [createDegree('A'), null, createDegree('B'), createDegree('C'), 10],
      'degree_limit',
    ],
    [
      'three degrees in six years',
      [createDegree('A'), null, null, createDegree('B'), createDegree('C'), 10],
      'no_milestone_due',
    ],
    [
      'three degrees in six years, the first followed by another year in its programme',
      [createDegree('A'), { programme: 'A' }, null, createDegree('B'), createDegree('C'), 10],
      'no_milestone_due',
    ],
    ['two degrees', [createDegree('B'), createDegree('C'), 10], 'no_milestone_due'],
    [
      'three degrees, one from abroad',
      [{ ...createDegree('A'), situations: ['abroad'] }, createDegree('B'), createDegree('C'), 10],
      'no_milestone_due',
    ],
  ])('the degree limit with %s', (_, entries, reason) => {
    expect(computeFor(createYears(entries, { ...MASTER, programmeCredits: 60 })).reason).toBe(reason);
  });
});

describe('the annual programme', () => {
  const createShortYears = (creditsEnrolled, fields) =>
    createYears([10, { creditsEnrolled, creditsEarned: creditsEnrolled, ...fields }]);

  test.each([
    [45, 'annual_programme_passed'],
    [44, 'jury_decision'],
  ])('with the minimum restored, %i credits wholly passed gives %s', (credits, reason) => {
    const rules = editRule('parameters', 'minAnnualProgrammeCredits', { value: 45 });
    expect(computeFor(createShortYears(credits), { rules }).reason).toBe(reason);
  });

  test.each([
    [0, 'milestone_missed'],
    [5, 'annual_programme_passed'],
  ])(
    'with 20 of 20 credits passed as subjects, 5 failed and %i stored, gives %s',
    (creditsEarned, reason) => {
      const years = createShortYears(20, { creditsEarned });
      const subjects = [
        createSubject({ yearId: years[1].id, credits: 20, status: 'validated' }),
        createSubject({ yearId: years[1].id, credits: 5, status: 'failed', hasResit: false }),
      ];
      expect(computeFor(years, { subjects }).reason).toBe(reason);
    },
  );

  test('does not save an agrégation', () => {
    const years = createYears([{ creditsEarned: 20, creditsEnrolled: 20 }], {
      cycle: 'agregation',
      programmeCredits: 30,
    });
    expect(computeFor(years).reason).toBe('milestone_missed');
  });

  test('keeps a student at risk when the milestone is out of reach', () => {
    const verdict = computeFor(createShortYears(20, { creditsEarned: 5, hasExamsRemaining: true }));
    expect(verdict).toMatchObject({ status: 'at_risk', requiresAnnualProgramme: true });
  });
});

describe('open credits', () => {
  function computeWithSubjects(...subjectFields) {
    const years = createAtRiskYears();
    return computeFor(years, {
      subjects: subjectFields.map((fields) => createSubject({ yearId: years[1].id, ...fields })),
    });
  }
  const lost = { status: 'failed', hasResit: false };

  test.each([
    [22, 'exams_remaining'],
    [23, 'milestone_missed'],
  ])('losing %i of 44 credits outside block 1 gives %s', (credits, reason) => {
    expect(computeWithSubjects({ ...lost, credits, curriculumBlock: 'after_block_1' }).reason).toBe(reason);
  });

  test.each([
    [10, 'jury_decision'],
    [11, 'milestone_missed'],
  ])('losing %i block 1 credits gives %s', (credits, reason) => {
    expect(computeWithSubjects({ ...lost, credits }).reason).toBe(reason);
  });

  test('passed subjects count up to creditsEnrolled', () => {
    const verdict = computeWithSubjects(
      { status: 'passed', credits: 30 },
      { status: 'validated', credits: 30 },
    );
    expect(verdict.trace.years[1]).toMatchObject({ creditsEarned: 44, openCredits: 0 });
  });
});

describe('the jury exception', () => {
  test.each([
    [29, 50, 'jury_decision'],
    [30, 59, 'milestone_missed'],
    [30, 60, 'jury_decision'],
  ])('%i credits in year 1, then 50 of block 1 and %i in total, gives %s', (firstCredits, total, reason) => {
    const years = createYears([
      firstCredits,
      { creditsEarned: total - firstCredits, blockOneCreditsEarned: 50 - firstCredits },
    ]);
    expect(computeFor(years).reason).toBe(reason);
  });

  test('cites its own article', () => {
    expect(computeFor(createYears([20, 30])).articleRef).toBe('art. 5, § 2, al. 2');
  });
});

describe('two cycles in the latest year', () => {
  test.each([
    [15, 'master', 'eligible'],
    [14, 'bachelor', 'not_eligible'],
  ])('with 165 + %i bachelor credits, the %s decides', (creditsEarned, cycle, status) => {
    const years = [
      ...createYears([60, 40, 35, 30, { creditsEarned, creditsEnrolled: 15 }]),
      ...createYears([10], MASTER),
    ];
    expect(computeFor(years)).toMatchObject({ status, programme: { cycle } });
  });
});
