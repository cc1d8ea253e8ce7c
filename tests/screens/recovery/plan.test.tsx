import { screen, within } from '@testing-library/react-native';

import { createAtRiskYears } from '../../fixtures/paths';
import { renderApp, waitForSync } from '../../support/renderApp';

async function answerQuestion(app, question, answer) {
  await app.user.press(within(screen.getByLabelText(question)).getByRole('radio', { name: answer }));
}

test('an answer survives a restart and explains an exclusion', async () => {
  const app = await renderApp({ path: 'plan/aid-questions' });
  await answerQuestion(app, 'Where do you live?', 'Brussels');

  await app.restart({ path: 'plan/aid/family_allowance_wallonia' });

  expect(screen.getByText('Probably not for you')).toBeOnTheScreen();
  expect(screen.getByText('You live in Brussels')).toBeOnTheScreen();
  expect(screen.getByText(/Secondary source.*10 January 2027/)).toBeOnTheScreen();
});

test('answering "I don’t know" restores the excluded entries', async () => {
  const app = await renderApp({ path: 'plan/aid-questions' });
  await answerQuestion(app, 'Where do you live?', 'Abroad');
  expect(screen.getByText('See 13 possible kinds of aid')).toBeOnTheScreen();
  await answerQuestion(app, 'Where do you live?', 'I don’t know');
  expect(screen.getByText('See 16 possible kinds of aid')).toBeOnTheScreen();
});

test('an answer causes no request', async () => {
  const app = await renderApp({ path: 'plan/aid-questions' });
  await waitForSync();
  const requestCount = app.server.requestLog.length;

  await answerQuestion(app, 'Are you short of money to live on?', 'Yes');
  await waitForSync();

  expect(app.server.requestLog).toHaveLength(requestCount);
});

test('the dérogation shows who decides, its article, and that it is not a right', async () => {
  await renderApp({ records: { year: createAtRiskYears() }, path: 'plan/options/derogation' });
  expect(screen.getByText(/a favour, not a right/)).toBeOnTheScreen();
  expect(screen.getByText('The institution that you apply to')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /art\. 96, § 1er, 3°/ })).toBeOnTheScreen();
});

test('a ticked document stays ticked in another exemption', async () => {
  const name = 'Your transcripts, year by year';
  const app = await renderApp({ path: 'plan/options/derogation' });
  await app.user.press(screen.getByRole('checkbox', { name }));
  await app.restart({ path: 'plan/options/status_challenge' });
  expect(screen.getByRole('checkbox', { name })).toBeChecked();
});

test('the crisis line dials its number', async () => {
  const app = await renderApp({ path: 'plan/contacts' });
  await app.user.press(screen.getByRole('button', { name: 'Call 0800 32 123' }));
  expect(app.services.openedUrls).toEqual(['tel:080032123']);
});

test('an exemption past its deadline offers no letter', async () => {
  await renderApp({
    now: new Date('2027-02-16T10:00').getTime(),
    path: 'plan/options/second_term_reduction',
  });
  expect(screen.queryByRole('button', { name: 'Write the letter' })).toBeNull();
});

test('the challenge of a refusal leads to its countdown', async () => {
  const app = await renderApp({ path: 'plan/options/status_challenge' });
  await app.user.press(screen.getByRole('button', { name: 'Track my time limit' }));
  expect(screen.getByLabelText('Date of the decision')).toBeOnTheScreen();
});
