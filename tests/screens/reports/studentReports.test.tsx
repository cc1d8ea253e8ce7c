import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, STUDENT_EMAIL } from '../../support/renderApp';
import { createReportClient } from '../../support/reports';

const TEXT = 'My 2025-2026 year is counted twice';
const PNG_IMAGE = new Blob(['png'], { type: 'image/png' });

const listServerReports = ({ server }) =>
  createReportClient(server, server.signIn(STUDENT_EMAIL).token).listOwn();
const renderForm = () => renderApp({ path: 'reports/new?origin=Explanation' });
const typeMessage = (text = TEXT) => fireEvent.changeText(screen.getByLabelText('Your message'), text);

async function pressButton(app, name) {
  await app.user.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function sendReport(app) {
  await typeMessage();
  await pressButton(app, 'Send');
}

async function pickImage(app, image = PNG_IMAGE) {
  app.services.attachments.nextImage = image;
  await pressButton(app, 'Choose an image');
}

test('a question reaches the server with its screen and rule version', async () => {
  const app = await renderForm();
  await app.user.press(screen.getByRole('radio', { name: 'A question' }));

  await sendReport(app);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(await listServerReports(app)).toMatchObject([
    { kind: 'question', text: TEXT, screen: 'Explanation', ruleSetVersion: 1, hasScreenshot: false },
  ]);
});

test('an empty message is refused at the field', async () => {
  const app = await renderForm();

  await pressButton(app, 'Send');

  expect(screen.getByText('Write a few words before sending.')).toBeOnTheScreen();
  expect(await listServerReports(app)).toEqual([]);
});

test('a message over the limit is kept whole, with its length named', async () => {
  const app = await renderForm();
  await typeMessage('a'.repeat(4100));

  await pressButton(app, 'Send');

  expect(screen.getByText(/has 4100 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('a'.repeat(4100));
});

test('a storage failure keeps the form and its text', async () => {
  const app = await renderForm();
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await sendReport(app);

  expect(screen.getByText(/Saving failed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(TEXT);
});

test('a report queued offline is sent with its screenshot after a restart', async () => {
  const app = await renderForm();
  await app.setOnline(false);
  await pickImage(app);
  await sendReport(app);
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  await app.restart();
  expect(await listServerReports(app)).toEqual([]);

  await app.setOnline(true);

  expect(await listServerReports(app)).toMatchObject([{ text: TEXT, hasScreenshot: true }]);
  expect(app.services.attachments.files.size).toBe(0);
});

test('a retry after a lost response creates no duplicate', async () => {
  const app = await renderForm();
  app.server.setFault('lostResponse', 'POST /reports');
  await sendReport(app);
  app.server.setFault(null);

  await advanceTime(10_000);

  expect(app.server.requestLog.filter((line) => line === 'POST /reports')).toHaveLength(2);
  expect(await listServerReports(app)).toHaveLength(1);
  expect(screen.getAllByText(TEXT)).toHaveLength(1);
});

test('a report whose screenshot file has disappeared is sent as text', async () => {
  const app = await renderForm();
  await pickImage(app);
  app.services.attachments.files.clear();

  await sendReport(app);

  expect(await listServerReports(app)).toMatchObject([{ text: TEXT, hasScreenshot: false }]);
});

test('a refused report stays visible and can go again without its screenshot', async () => {
  const app = await renderForm();
  app.server.setFault('forbidden', 'POST /reports');
  await pickImage(app);
  await sendReport(app);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  app.server.setFault(null);

  await pressButton(app, 'Send without the screenshot');

  expect(await listServerReports(app)).toMatchObject([{ text: TEXT, hasScreenshot: false }]);
});

test('a waiting report that is deleted is never sent', async () => {
  const app = await renderForm();
  await app.setOnline(false);
  await sendReport(app);

  await pressButton(app, 'Delete this message');
  await pressButton(app, 'Delete');
  await app.setOnline(true);

  expect(await listServerReports(app)).toEqual([]);
});

test('an unsupported image is refused at the field and its copy is deleted', async () => {
  const app = await renderForm();

  await pickImage(app, new Blob(['gif'], { type: 'image/gif' }));

  expect(screen.getByText(/neither a PNG nor a JPEG/)).toBeOnTheScreen();
  expect(app.services.attachments.files.size).toBe(0);
});

test('discarding the form deletes its screenshot', async () => {
  const app = await renderForm();
  await pickImage(app);

  await pressButton(app, 'Close');
  await pressButton(app, 'Discard');

  expect(app.services.attachments.files.size).toBe(0);
});

test('Home announces an answer until it has been read', async () => {
  const app = await renderApp();
  const { server } = app;
  const student = createReportClient(server, server.signIn(STUDENT_EMAIL).token);
  const maintainer = createReportClient(server, server.signIn('team@example.org', 'maintainer').token);
  await act(async () => maintainer.answer(await student.submit(), 'Fixed in version 2'));
  await advanceTime(100);

  await pressButton(app, /The team has replied/);
  expect(screen.getByText('Fixed in version 2')).toBeOnTheScreen();
  await app.restart();

  expect(screen.queryByText('The team has replied')).toBeNull();
});
