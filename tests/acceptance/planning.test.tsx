import { screen } from '@testing-library/react-native';

import { createAtRiskRecords } from '../fixtures/courses';
import { createAcademicYear, createSubject } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('check 6: 5 credits with an exam in 5 weeks show 125 hours and 25 a week', async () => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, credits: 5, examDate: '2027-02-14' });
  const app = await renderApp({ records: { year: [year], subject: [subject] } });

  await app.user.press(screen.getByRole('tab', { name: 'Courses' }));

  expect(await screen.findByText('5 credits · 125 h · 25 h/week')).toBeOnTheScreen();
});

test('check 10: grades of 12 in all remaining subjects turn At risk into Eligible', async () => {
  const app = await renderApp({ records: createAtRiskRecords(), path: 'what-if' });
  expect(screen.getByText('At risk')).toBeOnTheScreen();

  for (const field of screen.getAllByLabelText(/^Grade: /)) await app.user.type(field, '12');

  expect(screen.getByLabelText('Today: At risk. With these grades: Eligible.')).toBeOnTheScreen();
  expect(screen.getByText('+22 block 1 credits compared with today')).toBeOnTheScreen();
});

test('check 12: a subject added offline in the editor reaches the server on reconnection', async () => {
  const app = await renderApp({ records: { year: [createAcademicYear()] }, path: 'courses' });
  await app.setOnline(false);

  await app.user.press(screen.getByRole('button', { name: 'Add a subject' }));
  await app.user.type(screen.getByLabelText('Name'), 'Droit romain');
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('5 credits · 125 h')).toBeOnTheScreen();
  expect(await app.listServerRecords('subject')).toEqual([]);
  await app.setOnline(true);

  expect(await app.listServerRecords('subject')).toMatchObject([{ name: 'Droit romain', credits: 5 }]);
});
