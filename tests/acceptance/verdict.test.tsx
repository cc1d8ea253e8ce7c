import { screen } from '@testing-library/react-native';

import { createYears } from '../fixtures/paths';
import { createProfile } from '../support/factories';
import { fillFields, pressButton, setSwitch } from '../support/formActions';
import { renderApp } from '../support/renderApp';

const DECREE_URL = 'https://www.ejustice.just.fgov.be/eli/decret/2014/04/11/2014029344/justel';

async function editYear(app, label) {
  await pressButton(app, /Your path/);
  await pressButton(app, new RegExp(label));
}

async function saveAndOpenHome(app) {
  await pressButton(app, 'Save');
  await pressButton(app, 'See my verdict');
}

test('check 1: a new account is Incomplete, with "Add your first year" and no sample data', async () => {
  const app = await renderApp();

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your first year' })).toBeOnTheScreen();
  for (const type of ['year', 'subject', 'session']) expect(await app.listServerRecords(type)).toEqual([]);
});

test('check 2: saving a year that meets the milestone gives Eligible, the credits, the article and its link', async () => {
  const app = await renderApp();
  const openUrl = jest.spyOn(app.services, 'openUrl');

  await pressButton(app, 'Add your first year');
  await fillFields({ Programme: 'Droit', 'Credits earned': '45' });
  await pressButton(app, 'Save');

  expect(screen.getByText('Eligible')).toBeOnTheScreen();
  expect(screen.getByLabelText('45 block 1 credits, against 1 required')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Plan' })).toBeNull();
  await app.user.press(screen.getByRole('link', { name: 'Art. 5, § 2, al. 1er, 1' }));
  expect(openUrl).toHaveBeenCalledWith(DECREE_URL);
});

test('check 3: credits below the milestone with no exams remaining give Not eligible and the Plan button', async () => {
  const year = createYears([{ creditsEarned: 45, hasExamsRemaining: true }]);
  const app = await renderApp({ records: { year, profile: [createProfile()] } });

  await editYear(app, '2026-2027');
  await fillFields({ 'Credits earned': '0' });
  await setSwitch('I still have exams to sit', false);
  await saveAndOpenHome(app);

  expect(screen.getByText('Not eligible')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan' })).toBeOnTheScreen();
});

test('check 4: a year flagged covid_neutral is not counted among the enrolments', async () => {
  const app = await renderApp({
    now: '2022-07-01T10:00:00+02:00',
    records: { year: createYears([20, 20], { lastStartYear: 2021 }), profile: [createProfile()] },
  });
  expect(screen.getByText('Not eligible')).toBeOnTheScreen();

  await editYear(app, '2020-2021');
  await pressButton(app, /Any special situation/);
  await setSwitch('Was this year neutralised (COVID)?', true);
  await saveAndOpenHome(app);
  await pressButton(app, 'Why?');

  expect(screen.getByText('Eligible')).toBeOnTheScreen();
  expect(screen.getByText('1 enrolment counts in this cycle.')).toBeOnTheScreen();
  expect(screen.getByText('Not counted: neutralised year (COVID)')).toBeOnTheScreen();
});

test('check 5: 70 credits earned against 60 enrolled shows an error and saves nothing', async () => {
  const app = await renderApp();

  await pressButton(app, 'Add your first year');
  await fillFields({ Programme: 'Droit', 'Credits enrolled': '60', 'Credits earned': '70' });
  await pressButton(app, 'Save');

  expect(screen.getByText('You cannot have earned more credits than you enrolled for.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credits earned')).toHaveDisplayValue('70');
  expect(await app.listServerRecords('year')).toEqual([]);
});
