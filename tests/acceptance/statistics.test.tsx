import { screen } from '@testing-library/react-native';

import { createAcademicYear, createStudySession, createSubject } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('check 9: the Week tab matches three sessions on two subjects', async () => {
  const year = createAcademicYear();
  const law = createSubject({ yearId: year.id, name: 'Law' });
  const economics = createSubject({ yearId: year.id, name: 'Economics', colorIndex: 1 });
  const session = [
    { subjectId: law.id, startedAt: Date.parse('2027-01-04T09:40'), focusedMin: 50 },
    { subjectId: economics.id, startedAt: Date.parse('2027-01-04T14:00'), focusedMin: 40 },
    { subjectId: law.id, startedAt: Date.parse('2027-01-06T10:30'), focusedMin: 20, status: 'abandoned' },
  ].map(createStudySession);
  const { user } = await renderApp({ records: { year: [year], subject: [law, economics], session } });

  await user.press(screen.getByText('Stats', { includeHiddenElements: true }));

  expect(await screen.findByRole('tab', { name: 'Week' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Monday 4 January: 1 h 30' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wednesday 6 January: 20 min' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /January: 0 min$/ })).toHaveLength(5);
  expect(screen.getByText('Law').parent).toHaveTextContent('Law1 h 10 · 64%');
  expect(screen.getByText('Economics').parent).toHaveTextContent('Economics40 min · 36%');
  expect(screen.getByText('studied').parent).toHaveTextContent('1 h 50studied');
  expect(screen.getByText('completed').parent).toHaveTextContent('67%completed');
  expect(screen.getByRole('heading', { name: '10–11 h focus hour' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '10–11 h: 50 min' })).toBeOnTheScreen();
});
