import { screen } from '@testing-library/react-native';

import { createAcademicYear, createSubject } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('a hidden tab follows a change of the records without being opened', async () => {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, name: 'Roman law' });
  const app = await renderApp({ records: { year: [year], subject: [subject] }, path: 'courses' });
  await app.user.press(screen.getByRole('tab', { name: 'Library' }));

  await app.receiveRecords({ subject: [{ ...subject, name: 'Civil law' }] });

  expect(screen.queryByText('Civil law')).toBeNull();
  expect(screen.getAllByText('Civil law', { includeHiddenElements: true })).not.toHaveLength(0);
});
