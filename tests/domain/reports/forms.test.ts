import { findScreenshotProblem, reportFormSchema } from '@/domain/reports/forms';

import openApi from '../../../server/openapi.json';

const { maxLength } = openApi.components.schemas.ReportSubmission.properties.text;
const parseText = (text) => reportFormSchema.safeParse({ kind: 'error', text });

test('reportFormSchema trims the text and removes what the server refuses', () => {
  expect(parseText('  Ligne 1\u0000\r\nLigne 2 🎓\ud800 \n').data.text).toBe('Ligne 1\nLigne 2 🎓');
});

test.each([
  [' \n\u200B', 'empty'],
  ['a'.repeat(maxLength), undefined],
  ['a'.repeat(maxLength + 1), 'tooLong'],
])("reportFormSchema applies the server's length bounds (case %#)", (text, expectedProblem) => {
  expect(parseText(text).error?.issues[0].message).toBe(expectedProblem);
});

test.each([
  ['image/png', 5 * 1024 * 1024, null],
  ['image/jpeg', 1, null],
  ['image/png', 5 * 1024 * 1024 + 1, 'tooLarge'],
  ['image/gif', 1, 'unsupportedType'],
])('findScreenshotProblem for %s of %d bytes is %s', (mimeType, byteCount, expectedProblem) => {
  expect(findScreenshotProblem({ mimeType, byteCount })).toBe(expectedProblem);
});
