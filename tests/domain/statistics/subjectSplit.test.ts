import { assignSubjectColors } from '@/domain/statistics/subjectSplit';

import { createSubject } from '../../support/factories';

const subject = createSubject({ colorIndex: 2 });
const createTotal = (subjectId) => ({ subjectId, subjectName: subjectId && 'Stored name', minuteCount: 10 });

test('an existing subject keeps its colour', () => {
  expect(assignSubjectColors([createTotal(subject.id)], [subject], 3)).toMatchObject([{ colorIndex: 2 }]);
});

test('deleted subjects keep their stored name and take the free colours', () => {
  const shares = assignSubjectColors(['a', null, subject.id, 'b', 'c'].map(createTotal), [subject], 3);
  expect(shares[0].subjectName).toBe('Stored name');
  expect(shares.map(({ colorIndex }) => colorIndex)).toEqual([1, null, 2, 0, null]);
});
