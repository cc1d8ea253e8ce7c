import { listOwnReports } from '@/domain/reports/report';

const createSentReport = (id, createdAt, answeredAt = null) => ({ id, createdAt, answeredAt });
const listIds = (reports) => reports.map(({ id }) => id);

test('listOwnReports puts unsent reports first, newest first', () => {
  const reports = listOwnReports([{ id: 'older' }, { id: 'newer' }], [createSentReport('sent', 1)]);

  expect(listIds(reports)).toEqual(['newer', 'older', 'sent']);
});

test('listOwnReports puts a newly answered report above a more recent one', () => {
  const reports = listOwnReports([], [createSentReport('recent', 2), createSentReport('answered', 1, 3)]);

  expect(listIds(reports)).toEqual(['answered', 'recent']);
});

test('listOwnReports lists a report once when it is both queued and on the server', () => {
  const sentReport = createSentReport('same', 1);

  expect(listOwnReports([{ id: 'same' }], [sentReport])).toEqual([sentReport]);
});
