import { createRefusalSchema, toRefusalFormValues } from '@/domain/recovery/refusalForm';

import ruleSet from '../../../server/rulesets/2026-2027.json';
import { createRefusal } from '../../support/factories';

function parseForm(values) {
  return createRefusalSchema(ruleSet.internalAppeal, '2027-01-10').safeParse({
    ...toRefusalFormValues(createRefusal()),
    ...values,
  });
}

test.each([
  [' 15 ', 15],
  ['5 Jours', 5],
  ['', null],
])('timeLimitDays %j is %s', (timeLimitDays, expected) => {
  expect(parseForm({ timeLimitDays }).data.timeLimitDays).toBe(expected);
});

test.each([
  [{ timeLimitDays: '0' }, 'time_limit_invalid'],
  [{ timeLimitDays: '2,5' }, 'time_limit_invalid'],
  [{ timeLimitDays: 'cinq' }, 'time_limit_invalid'],
  [{ kind: null }, 'kind_required'],
  [{ decisionDate: null }, 'date_required'],
  [{ decisionDate: '31/02/2026' }, 'date_unreadable'],
  [{ decisionDate: '2027-01-11' }, 'future'],
  [{ appealSentDate: 'hier soir', formalNoticeSentDate: '2027-01-09' }, 'date_unreadable'],
])('%j is refused with %s', (values, expected) => {
  expect(parseForm(values).error.issues.map(({ message }) => message)).toEqual([expected]);
});
