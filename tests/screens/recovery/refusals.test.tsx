import { fireEvent, screen } from '@testing-library/react-native';

import { toPlainDate } from '@/domain/calendar/plainDate';

import { createYears } from '../../fixtures/paths';
import { createLetter, createRefusal } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { advanceTime, renderApp } from '../../support/renderApp';

const DAY_MS = 86_400_000;

function listReminderDates({ services }) {
  return [...services.notifier.scheduled.values()]
    .filter(({ id }) => id.startsWith('refusal:'))
    .map(({ fireAt }) => toPlainDate(fireAt));
}

function renderRefusal(fields) {
  const refusal = createRefusal(fields);
  return renderApp({
    records: { refusal: [refusal] },
    path: `plan/refusals/${refusal.id}`,
    prepare: ({ services }) => services.notifier.requestPermission(),
  });
}

test('a new refusal shows its remedy and countdown, and schedules reminders', async () => {
  const app = await renderApp({ path: 'plan/refusal-form' });
  await app.user.press(screen.getByText('Enrolment, dérogation or reorientation refused'));
  await fireEvent.changeText(screen.getByLabelText('Date of the decision'), '8/1');
  await fireEvent.changeText(screen.getByLabelText('Stated time limit, in days'), '5');
  await pressButton(app, 'Save');
  await advanceTime();

  expect(screen.getByText('Internal appeal')).toBeOnTheScreen();
  expect(screen.getByText('Act by Wednesday 13 January')).toBeOnTheScreen();
  expect(listReminderDates(app)).toEqual(['2027-01-11', '2027-01-12', '2027-01-13']);
});

test('an open refusal is the next step of an eligible student', async () => {
  await renderApp({ records: { year: createYears([60]), refusal: [createRefusal()] }, path: 'plan' });
  expect(screen.getByText('Internal appeal · 13 days left')).toBeOnTheScreen();
});

test('the appeal letter opens with the date of the refusal', async () => {
  const app = await renderRefusal();
  await pressButton(app, 'Write my appeal');
  await pressButton(app, 'Continue');
  expect(screen.getByLabelText('Date of the refusal')).toHaveDisplayValue('8 January 2027');
});

test('recording the appeal replaces its reminders with that of the formal notice', async () => {
  const app = await renderRefusal();
  await pressButton(app, 'I have sent my appeal');
  await pressButton(app, 'Save');
  await advanceTime();

  expect(screen.getByText('Answer expected by Tuesday 9 February')).toBeOnTheScreen();
  expect(listReminderDates(app)).toEqual(['2027-02-10', '2027-02-13']);
});

test('16 days after the formal notice, the appeal is deemed accepted', async () => {
  const app = await renderRefusal({ decisionDate: '2026-12-01', appealSentDate: '2026-12-04' });
  await pressButton(app, 'I have sent the formal notice');
  await pressButton(app, 'Save');

  await app.restart({ downtimeMs: 16 * DAY_MS, path: 'plan' });

  expect(screen.getByText('Silence counts as consent')).toBeOnTheScreen();
});

test('a premature formal notice is refused with its cause', async () => {
  const app = await renderRefusal({ appealSentDate: '2027-01-09' });
  await pressButton(app, 'Edit');
  await fireEvent.changeText(screen.getByLabelText('Formal notice sent on'), '10/01/2027');
  await pressButton(app, 'Save');

  expect(screen.getByText(/only 30 days after the appeal/)).toBeOnTheScreen();
  expect(await app.listServerRecords('refusal')).toMatchObject([{ formalNoticeSentDate: null }]);
});

test('deleting a refusal cancels its reminders', async () => {
  const app = await renderRefusal();
  expect(listReminderDates(app)).not.toEqual([]);
  await pressButton(app, 'Delete this case');
  await pressButton(app, 'Delete');
  await advanceTime();
  expect(listReminderDates(app)).toEqual([]);
});

test.each([
  ['2027-09-20', 'Ask for a dérogation'],
  ['2027-10-01', 'Answer expected by Friday 15 October'],
])('on %s, while an appeal is pending, the next step is "%s"', async (date, expected) => {
  await renderApp({
    records: {
      year: createYears([10, 10, 10]),
      refusal: [createRefusal({ decisionDate: '2027-09-12', appealSentDate: '2027-09-15' })],
    },
    now: new Date(`${date}T10:00`).getTime(),
    path: 'plan',
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the plan opens the form of a first refusal directly', async () => {
  const app = await renderApp({ path: 'plan' });
  await app.user.press(screen.getByText('I have been refused'));
  expect(screen.getByLabelText('Date of the decision')).toBeOnTheScreen();
});

test('recording the appeal asks for its date only', async () => {
  const app = await renderRefusal();
  await pressButton(app, 'I have sent my appeal');
  expect(screen.queryByLabelText('Formal notice sent on')).toBeNull();
});

test('the tracker opens an appeal that was drafted before the refusal was entered', async () => {
  const refusal = createRefusal();
  const fields = { decisionDate: refusal.decisionDate };
  const letter = createLetter({ kind: 'internal_appeal', fields, body: 'Mon recours.' });
  const app = await renderApp({
    records: { refusal: [refusal], letter: [letter] },
    path: `plan/refusals/${refusal.id}`,
  });
  await pressButton(app, 'Write my appeal');
  expect(screen.getByText('Mon recours.')).toBeOnTheScreen();
});
