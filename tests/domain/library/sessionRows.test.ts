import { listSessionRows } from '@/domain/library/sessionRows';

import { createStudySession } from '../../support/factories';

const createSessions = (...starts) =>
  starts.map((id) => createStudySession({ id, startedAt: Date.parse(id) }));

test('rows are grouped by this week, last week and month, newest first', () => {
  const sessions = createSessions(
    '2026-12-28T00:30',
    '2026-11-30T12:00',
    '2027-01-04T00:30',
    '2026-12-27T23:30',
  );
  expect(listSessionRows(sessions, '2027-01-10', 3).map(({ key, group }) => [key, group])).toEqual([
    ['2027-01-04T00:30', { kind: 'thisWeek', firstDate: '2027-01-04' }],
    ['2026-12-28T00:30', { kind: 'lastWeek', firstDate: '2026-12-28' }],
    ['2026-12-27T23:30', { kind: 'month', firstDate: '2026-12-01' }],
    ['2026-11-30T12:00', { kind: 'month', firstDate: '2026-11-01' }],
  ]);
});

test('a group wraps at columnCount and has one heading', () => {
  const sessions = createSessions('2027-01-05T10:00', '2027-01-06T10:00', '2027-01-07T10:00');
  const rows = listSessionRows(sessions, '2027-01-10', 2);
  expect(rows.map((row) => [row.sessions.length, row.group?.kind])).toEqual([
    [2, 'thisWeek'],
    [1, undefined],
  ]);
});

test('abandoned sessions are left out', () => {
  expect(listSessionRows([createStudySession({ status: 'abandoned' })], '2027-01-10', 3)).toEqual([]);
});
