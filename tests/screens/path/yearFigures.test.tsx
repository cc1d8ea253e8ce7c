import { screen } from '@testing-library/react-native';

import { addDeduction } from '@/domain/planning/deductions';

import { createAcademicYear, createSubject } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const year = createAcademicYear({ creditsEarned: 30 });
const subject = addDeduction(createSubject({ yearId: year.id, credits: 5, status: 'passed' }), year);

function openEditor() {
  return renderApp({ records: { year: [year], subject: [subject] }, path: `path/year?yearId=${year.id}` });
}

async function saveField(app, label, text) {
  const input = await screen.findByLabelText(label);
  await app.user.clear(input);
  await app.user.paste(input, text);
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
}

test('the editor counts an itemised subject once', async () => {
  await openEditor();
  expect(await screen.findByLabelText('Credits earned')).toHaveDisplayValue('30');
});

test('a changed total gets a new figuresId', async () => {
  const app = await openEditor();
  await saveField(app, 'Credits earned', '40');
  expect(await app.listServerRecords('year')).toMatchObject([
    { creditsEarned: 35, figuresId: expect.any(String), excludedSubjectIds: [subject.id] },
  ]);
});

test('an edit of another field keeps figuresId', async () => {
  const app = await openEditor();
  await saveField(app, 'Credits enrolled', '55');
  expect(await app.listServerRecords('year')).toMatchObject([
    { creditsEnrolled: 55, creditsEarned: 25, figuresId: null, excludedSubjectIds: [subject.id] },
  ]);
});
