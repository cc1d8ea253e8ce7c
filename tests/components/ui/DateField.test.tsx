import { screen } from '@testing-library/react-native';

import { createAcademicYear } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

async function typeExamDate(text) {
  const app = await renderApp({ records: { year: [createAcademicYear()] }, path: 'subject-editor' });
  await app.user.type(screen.getByLabelText('Exam date'), text);
}

test('a typed date is spelt out once the field loses focus', async () => {
  await typeExamDate('22/1');
  expect(screen.getByLabelText('Exam date')).toHaveDisplayValue('22 January 2027');
});

test('text that is not a date stays in the field, with its error', async () => {
  await typeExamDate('31/02/2027');
  expect(screen.getByLabelText('Exam date')).toHaveDisplayValue('31/02/2027');
  expect(screen.getByRole('alert')).toHaveTextContent(/does not exist/);
});
