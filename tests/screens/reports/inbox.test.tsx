import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../support/renderApp';
import { createReportClient } from '../../support/reports';

const ANSWER = 'Fixed in version 2';

async function renderInbox({ reports = [{}], role = 'maintainer' } = {}) {
  let author;
  const app = await renderApp({
    role,
    path: 'inbox',
    async prepare({ server }) {
      author = createReportClient(server, server.signIn('author@example.org').token);
      for (const fields of reports) await author.submit(fields);
    },
  });
  await advanceTime(100);
  async function press(name, role = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime(100);
  }
  return { ...app, author, press };
}

async function answerReport(inbox) {
  await fireEvent.changeText(screen.getByLabelText('Your answer'), ANSWER);
  await inbox.press('Send the answer');
}

test('an answer reaches the author and moves the report to Answered', async () => {
  const inbox = await renderInbox();
  await inbox.press(/The total is wrong/);

  await answerReport(inbox);

  expect(await inbox.author.listOwn()).toMatchObject([{ status: 'answered', answer: ANSWER }]);
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await inbox.press('Answered', 'tab');
  expect(screen.getByText('The total is wrong')).toBeOnTheScreen();
});

test('closing an unanswered report asks first', async () => {
  const inbox = await renderInbox();
  await inbox.press(/The total is wrong/);

  await inbox.press('Close the report');
  expect(await inbox.author.listOwn()).toMatchObject([{ status: 'open' }]);
  await inbox.press('Close it');

  expect(await inbox.author.listOwn()).toMatchObject([{ status: 'closed' }]);
});

test('a failed answer keeps its text', async () => {
  const inbox = await renderInbox();
  await inbox.press(/The total is wrong/);
  inbox.server.setFault('serverError');

  await answerReport(inbox);

  expect(screen.getByText(/did not take this change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(ANSWER);
});

test("answering after the author's account is deleted says so", async () => {
  const inbox = await renderInbox();
  await inbox.press(/The total is wrong/);
  await act(() => inbox.author.deleteAccount());

  await answerReport(inbox);

  expect(screen.getByText(/deleted with its author’s account/)).toBeOnTheScreen();
});

test('a screenshot that failed to load can be fetched again', async () => {
  // Node has no FileReader.
  globalThis.FileReader = class {
    async readAsDataURL(blob) {
      this.result = `data:${blob.type},${await blob.text()}`;
      this.onload();
    }
  };
  const inbox = await renderInbox({ reports: [{ screenshot: new Blob(['png'], { type: 'image/png' }) }] });
  inbox.server.setFault('serverError');
  await inbox.press(/The total is wrong/);
  inbox.server.setFault(null);

  await inbox.press('Try again');

  expect(await screen.findByLabelText('Screenshot attached')).toHaveProp('source', {
    uri: 'data:image/png,png',
  });
});

test('the inbox opens offline after a restart, and says that it may be out of date', async () => {
  const inbox = await renderInbox();
  await advanceTime(2000);
  inbox.server.setFault('offline');

  await inbox.restart({ path: 'inbox' });
  await advanceTime(100);

  expect(screen.getByText('The total is wrong')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('a list that never loaded offers to try again', async () => {
  const inbox = await renderInbox();
  inbox.server.setFault('serverError');
  await inbox.press('Closed', 'tab');
  inbox.server.setFault(null);

  await inbox.press('Try again');

  expect(screen.getByText('No closed reports')).toBeOnTheScreen();
});

test('a student who opens the inbox sees no report', async () => {
  await renderInbox({ role: 'student' });

  expect(screen.getByText('For the team only')).toBeOnTheScreen();
  expect(screen.queryByText('The total is wrong')).toBeNull();
});
