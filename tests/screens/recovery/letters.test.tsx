import { fireEvent, screen } from '@testing-library/react-native';

import { createAtRiskYears } from '../../fixtures/paths';
import { LETTER_FIELDS } from '../../fixtures/recovery';
import { createLetter } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { advanceTime, renderApp } from '../../support/renderApp';

const EDITED_BODY = 'Mon propre texte.';

async function renderEditedLetter() {
  const letter = createLetter({ fields: LETTER_FIELDS, body: EDITED_BODY, isEdited: true });
  return renderApp({
    records: { year: createAtRiskYears(), letter: [letter] },
    path: `plan/letters/${letter.id}`,
  });
}

async function changeSenderName(app) {
  await pressButton(app, 'My answers');
  await fireEvent.changeText(screen.getByLabelText('First and last name'), 'Noé Lambert');
  await pressButton(app, 'See my letter');
}

test('opening the form stores no letter', async () => {
  const app = await renderApp({ path: 'plan/letter-form/derogation' });
  await pressButton(app, 'Continue');
  expect(await app.listServerRecords('letter')).toEqual([]);
});

test('a draft typed offline survives a restart', async () => {
  const app = await renderApp({ path: 'plan/letter-form/derogation' });
  await app.setOnline(false);
  await app.user.type(screen.getByLabelText('First and last name'), 'Inès');

  await app.restart({ path: 'plan/letters' });
  await app.user.press(screen.getByText('10 Jan 2027'));

  expect(screen.getAllByText('Inès')).toHaveLength(2);
});

test('changed answers leave an edited text alone when the student keeps it', async () => {
  const app = await renderEditedLetter();
  await changeSenderName(app);
  await pressButton(app, 'Keep my text');
  expect(await app.listServerRecords('letter')).toMatchObject([
    { body: EDITED_BODY, isEdited: true, fields: { senderName: 'Noé Lambert' } },
  ]);
});

test('changed answers replace an edited text once the student confirms', async () => {
  const app = await renderEditedLetter();
  await changeSenderName(app);
  await pressButton(app, 'Rewrite the letter');
  expect(await app.listServerRecords('letter')).toMatchObject([
    { body: expect.stringMatching(/^Noé Lambert\n/), isEdited: false },
  ]);
});

test('Rewrite asks before it replaces an edited text', async () => {
  const app = await renderEditedLetter();
  await pressButton(app, 'Rewrite');
  await pressButton(app, 'Keep my text');
  expect(screen.getByText(EDITED_BODY)).toBeOnTheScreen();
});

test('copy, share and export use the text as edited', async () => {
  const app = await renderEditedLetter();
  await pressButton(app, 'Edit the text');
  await fireEvent.changeText(screen.getByLabelText('Text of the letter'), 'Texte\u0000 final');
  await pressButton(app, 'Done');
  for (const name of ['Copy', 'Share', 'Export as PDF']) await pressButton(app, name);

  expect(app.services.documents).toMatchObject({
    clipboardText: 'Texte final',
    sharedTexts: [{ fileName: 'Demande de dérogation.txt', text: 'Texte final' }],
    sharedPdfs: [{ html: expect.stringContaining('>Texte final<') }],
  });
});

test('after a failed save, the text stays and closing asks first', async () => {
  const app = await renderEditedLetter();
  await pressButton(app, 'Edit the text');
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('storage is full'));
  await fireEvent.changeText(screen.getByLabelText('Text of the letter'), 'Texte final');
  await advanceTime();
  await pressButton(app, 'Done');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Texte final', { includeHiddenElements: true })).toBeTruthy();
});

test('a failed export is reported', async () => {
  const app = await renderEditedLetter();
  jest.spyOn(app.services.documents, 'sharePdf').mockRejectedValue(new Error('print failed'));
  await pressButton(app, 'Export as PDF');
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the letter from the server', async () => {
  const app = await renderEditedLetter();
  await pressButton(app, 'Delete the letter');
  await pressButton(app, 'Delete');
  expect(await app.listServerRecords('letter')).toEqual([]);
});

test('an exemption reopens the draft that was started from it', async () => {
  const app = await renderApp({ path: 'plan/options/derogation' });
  await pressButton(app, 'Write the letter');
  await fireEvent.changeText(screen.getByLabelText('First and last name'), 'Inès');
  await pressButton(app, 'Close');
  await pressButton(app, 'Continue my letter');
  expect(screen.getAllByText('Inès')).toHaveLength(2);
});

test('a premature formal notice is flagged beside its export button', async () => {
  const fields = { appealSentDate: '2027-01-05', letterDate: '2027-01-10' };
  const letter = createLetter({ kind: 'formal_notice', fields });
  await renderApp({ records: { letter: [letter] }, path: `plan/letters/${letter.id}` });
  expect(screen.getByText(/Too early/)).toBeOnTheScreen();
});

test('the open editor shows an edit from another device instead of overwriting it', async () => {
  const letter = createLetter({ body: EDITED_BODY, isEdited: true });
  const app = await renderApp({ records: { letter: [letter] }, path: `plan/letters/${letter.id}/text` });
  await advanceTime(1000);
  await app.receiveRecords({ letter: [{ ...letter, body: 'Texte de la tablette.' }] });
  expect(await screen.findByDisplayValue('Texte de la tablette.')).toBeOnTheScreen();
});
