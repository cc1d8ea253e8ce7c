import { screen } from '@testing-library/react-native';

import { createAcademicYear } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';

const year = createAcademicYear();

function renderCourses() {
  return renderApp({ path: 'courses', records: { year: [year] } });
}

async function addSubject({ user }, name) {
  await user.press(await screen.findByRole('button', { name: 'Add a subject' }));
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

test('check 12: a subject added offline is on the server after a reconnection', async () => {
  const app = await renderCourses();
  await app.setOnline(false);
  await addSubject(app, 'Droit des biens');
  expect(screen.getAllByText('Droit des biens')[0]).toBeOnTheScreen();
  expect(await app.listServerRecords('subject')).toEqual([]);

  await app.setOnline(true);
  expect(await app.listServerRecords('subject')).toMatchObject([
    { name: 'Droit des biens', yearId: year.id },
  ]);
});

test('a subject added offline reaches the server after the app was killed', async () => {
  const app = await renderCourses();
  await app.setOnline(false);
  await addSubject(app, 'Droit des biens');
  await app.restart();
  await app.setOnline(true);
  expect(await app.listServerRecords('subject')).toMatchObject([{ name: 'Droit des biens' }]);
});

test('a failed storage write is shown, and the form can be saved again', async () => {
  const app = await renderCourses();
  const multiSet = jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
  await addSubject(app, 'Droit des biens');
  expect(screen.getByText(/Saving failed/)).toBeOnTheScreen();

  multiSet.mockRestore();
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await app.listServerRecords('subject')).toMatchObject([{ name: 'Droit des biens' }]);
});
