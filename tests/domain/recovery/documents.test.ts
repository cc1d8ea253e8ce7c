import { renderLetterHtml } from '@/domain/recovery/documents/letterHtml';
import { createRecordDocument } from '@/domain/recovery/documents/recordHtml';

import cases from '../../fixtures/eligibilityCases.json';
import { createYears } from '../../fixtures/paths';
import { createStudentRecord } from '../../fixtures/recovery';
import { createSubject } from '../../support/factories';

const MARKUP = `<img src=x> & "$&" {{date}} $t(common:loading)`;
const ESCAPED_MARKUP = '&lt;img src=x&gt; &amp; &quot;$&amp;&quot; {{date}} $t(common:loading)';

function renderRecord(record, options = {}) {
  return createRecordDocument(record, {
    language: 'fr',
    date: '2027-01-10',
    name: '',
    studentNumber: '',
    ...options,
  }).html;
}

test('the name, student number, programme and subject name print as typed', () => {
  const years = createYears([38], { programme: MARKUP });
  const subjects = [createSubject({ yearId: years[0].id, name: MARKUP })];
  const html = renderRecord(createStudentRecord(years, { subjects }), {
    name: MARKUP,
    studentNumber: MARKUP,
  });
  expect(html).not.toContain('<img');
  // The programme appears in the verdict, the path and the heading of its subjects.
  expect(html.split(ESCAPED_MARKUP)).toHaveLength(7);
});

test('a letter prints as typed', () => {
  expect(renderLetterHtml('Lettre', MARKUP)).toContain(ESCAPED_MARKUP);
});

test.each([
  [true, 'À présenter'],
  [false, 'Non renseigné'],
])('with hasExamsRemaining %s, a subject without a result reads "%s"', (hasExamsRemaining, expected) => {
  const years = createYears([{ creditsEarned: 20, hasExamsRemaining }]);
  const subjects = [createSubject({ yearId: years[0].id })];
  expect(renderRecord(createStudentRecord(years, { subjects }))).toContain(expected);
});

test('two cycles in the latest year print one verdict each', () => {
  const master = createYears([20], { programme: 'Criminologie', cycle: 'master', programmeCredits: 120 });
  const html = renderRecord(createStudentRecord([...createYears([60, 60, 40, 5, 5]), ...master]));
  expect(html).toMatch(/status not_eligible.*<dd>Droit.*status eligible.*<dd>Criminologie/s);
});

test('a year without a row is listed between its neighbours', () => {
  const html = renderRecord(createStudentRecord(createYears([60, null, 30])));
  expect(html).toMatch(/2024-2025.*2025-2026.*Aucune inscription déclarée.*2026-2027/s);
});

test.each(['fr', 'en'])(
  'no eligibility case leaves a message key or an unlisted source in the %s record',
  (language) => {
    for (const { input } of cases) {
      const html = renderRecord(
        createStudentRecord(input.years, { currentDate: input.currentDate, profile: input.profile }),
        { language },
      );
      const text = html.replace(/<style>.*<\/style>|<[^>]+>|https:\S+/gs, ' ');
      expect(text).not.toMatch(/\[0\]|undefined|null|NaN|\{\{|\b[a-z]+[._][a-z]+\b/);
    }
  },
);
