import * as fc from 'fast-check';

import { addPlainDays } from '@/domain/calendar/plainDate';
import { findRefusalDateErrors, trackRefusal, trackRefusals } from '@/domain/recovery/refusal';
import { getRefusalAlert } from '@/domain/recovery/refusalAlert';

import ruleSet from '../../../server/rulesets/2026-2027.json';

const FRIDAY = '2027-01-08';

function createRefusal(overrides) {
  return {
    id: 'refusal-1',
    kind: 'enrolment_refused',
    decisionDate: FRIDAY,
    timeLimitDays: 5,
    isWorkingDays: false,
    appealSentDate: null,
    formalNoticeSentDate: null,
    outcome: null,
    createdAt: new Date(2027, 0, 9, 23, 30).getTime(),
    ...overrides,
  };
}

function createTrackedRefusal(overrides, today = FRIDAY) {
  return trackRefusal(createRefusal(overrides), ruleSet, today);
}

describe('trackRefusal', () => {
  test.each([
    ['calendar days', {}, '2027-01-13'],
    ['a last day on a Sunday, which is not extended', { timeLimitDays: 2 }, '2027-01-10'],
    ['working days, Saturday included', { isWorkingDays: true }, '2027-01-14'],
    [
      'the legal limit when none is printed',
      { kind: 'exam_irregularity', timeLimitDays: null },
      '2027-01-12',
    ],
    [
      'the legal limit when the printed one is longer',
      { kind: 'exam_irregularity', timeLimitDays: 9 },
      '2027-01-12',
    ],
    ['the printed limit when it is shorter', { kind: 'non_payment', timeLimitDays: 5 }, '2027-01-13'],
    ['the printed limit of an unlisted kind', { kind: 'removed_kind' }, '2027-01-13'],
  ])('computes dueDate from %s', (_name, overrides, dueDate) => {
    expect(createTrackedRefusal(overrides).stage).toEqual({ code: 'appeal_due', dueDate });
  });

  test('invents no dueDate for an internal appeal without a printed limit', () => {
    expect(createTrackedRefusal({ timeLimitDays: null }).stage).toEqual({
      code: 'time_limit_unknown',
      dueDate: null,
    });
  });

  test('a working-day dueDate equals a day-by-day count that skips Sundays only', () => {
    fc.assert(
      fc.property(fc.nat(730), fc.integer({ min: 1, max: 60 }), (offset, timeLimitDays) => {
        const decisionDate = addPlainDays(FRIDAY, offset);
        const workingDays = Array.from({ length: 100 }, (_, index) =>
          addPlainDays(decisionDate, index + 1),
        ).filter((date) => new Date(date).getUTCDay() !== 0);
        const { dueDate } = createTrackedRefusal({ decisionDate, timeLimitDays, isWorkingDays: true }).stage;
        return dueDate === workingDays[timeLimitDays - 1];
      }),
    );
  });

  const appealed = { appealSentDate: '2027-01-11' };
  const noticed = { ...appealed, formalNoticeSentDate: '2027-02-12' };

  test.each([
    [{}, '2027-01-13', 'appeal_due'],
    [{}, '2027-01-14', 'appeal_overdue'],
    [appealed, '2027-02-10', 'awaiting_decision'],
    [appealed, '2027-02-11', 'formal_notice_available'],
    [noticed, '2027-02-27', 'awaiting_notice_reply'],
    [noticed, '2027-02-28', 'deemed_accepted'],
    [{ ...noticed, outcome: 'rejected' }, '2027-02-28', 'rejected'],
    [{ ...noticed, kind: 'non_payment' }, '2027-02-28', 'appeal_sent'],
  ])('%j on %s is at stage %s', (overrides, today, expected) => {
    expect(createTrackedRefusal(overrides, today).stage.code).toBe(expected);
  });
});

test('trackRefusals puts the nearest running time limit first', () => {
  const refusals = [
    createRefusal({ id: 'closed', outcome: 'accepted' }),
    createRefusal({ id: 'later', timeLimitDays: 15 }),
    createRefusal({ id: 'sooner' }),
  ];
  const ids = trackRefusals(refusals, ruleSet, FRIDAY).map(({ refusal }) => refusal.id);
  expect(ids).toEqual(['sooner', 'later', 'closed']);
});

test.each([
  [{ decisionDate: '2027-03-02' }, { decisionDate: 'future' }],
  [{ appealSentDate: '2027-01-07' }, { appealSentDate: 'before_decision' }],
  [{ formalNoticeSentDate: '2027-02-20' }, { formalNoticeSentDate: 'appeal_missing' }],
  [
    { appealSentDate: FRIDAY, formalNoticeSentDate: '2027-02-06' },
    { formalNoticeSentDate: 'notice_too_early' },
  ],
  [{ appealSentDate: FRIDAY, formalNoticeSentDate: '2027-02-07' }, {}],
])('findRefusalDateErrors(%j) returns %j', (overrides, expected) => {
  expect(findRefusalDateErrors(createRefusal(overrides), ruleSet.internalAppeal, '2027-03-01')).toEqual(
    expected,
  );
});

describe('getRefusalAlert', () => {
  function listAlertDates(tracked) {
    const { lastDate, leadDays } = getRefusalAlert(tracked);
    return leadDays.map((dayCount) => addPlainDays(lastDate, -dayCount));
  }

  test('the last alert of a running time limit fires on dueDate', () => {
    expect(listAlertDates(createTrackedRefusal({})).at(-1)).toBe('2027-01-13');
  });

  test('an unknown time limit first fires on the local day after createdAt', () => {
    expect(listAlertDates(createTrackedRefusal({ timeLimitDays: null }))[0]).toBe('2027-01-10');
  });

  test.each(['2027-01-20', '2027-02-11'])(
    'on %s, the formal notice alert starts after responseDays',
    (today) => {
      expect(listAlertDates(createTrackedRefusal({ appealSentDate: '2027-01-11' }, today))[0]).toBe(
        '2027-02-11',
      );
    },
  );

  test('a refusal with an outcome has no alert', () => {
    expect(getRefusalAlert(createTrackedRefusal({ outcome: 'accepted' }))).toBeNull();
  });
});

test.each([
  ['2027-01-27', true],
  ['2027-01-28', false],
])('on %s, a case overdue since 13 January has isOpen %s', (today, expected) => {
  expect(createTrackedRefusal({}, today).isOpen).toBe(expected);
});
