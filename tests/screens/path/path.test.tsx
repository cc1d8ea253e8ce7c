import { screen } from '@testing-library/react-native';

import { createYears } from '../../fixtures/paths';
import { createAcademicYear, createProfile, createSubject } from '../../support/factories';
import { fillFields, pressButton, setSwitch } from '../../support/formActions';
import { renderApp } from '../../support/renderApp';

const chooseOption = (app, name) => app.user.press(screen.getByRole('radio', { name }));

describe('the year editor', () => {
  test('says what to enter before the first results of the year', async () => {
    await renderApp({ path: 'path/year?startYear=2026' });

    expect(screen.getByText(/No results yet\? Enter 0\./)).toBeOnTheScreen();
  });

  test('continues into the next year with the programme filled in', async () => {
    const app = await renderApp({ path: 'path/year?startYear=2025' });
    await fillFields({ Programme: 'Droit', 'Credits earned': '38' });
    await pressButton(app, 'Continue with 2026-2027');
    await fillFields({ 'Credits earned': '0' });
    await pressButton(app, 'Save');

    expect(screen.getByText('At risk')).toBeOnTheScreen();
    expect(await app.listServerRecords('year')).toMatchObject([
      { label: '2025-2026', programme: 'Droit', hasExamsRemaining: false },
      { label: '2026-2027', programme: 'Droit', hasExamsRemaining: true },
    ]);
  });

  test('refuses a year that the path already has', async () => {
    const app = await renderApp({ records: { year: createYears([10]) }, path: 'path/year?startYear=2026' });
    await fillFields({ 'Credits earned': '20' });
    await pressButton(app, 'Save');

    expect(screen.getByText(/already in your path/)).toBeOnTheScreen();
    expect(await app.listServerRecords('year')).toHaveLength(1);
  });

  test('warns that another name is a change of programme', async () => {
    await renderApp({ records: { year: createYears([10, null]) }, path: 'path/year' });
    await fillFields({ Programme: 'Droit BAC2' });

    expect(screen.getByText(/treats it as a change of programme/)).toBeOnTheScreen();
  });

  test('stores a master with its bridging programme', async () => {
    const app = await renderApp({ path: 'path/year' });
    await chooseOption(app, 'Master’s');
    await setSwitch('Does your master’s include a bridging programme?', true);
    await fillFields({
      Programme: 'Criminologie',
      'Size of the bridging programme, in credits': '45',
      'Credits earned': '35',
      'Of which bridging credits': '30',
    });
    await pressButton(app, 'Save');

    expect(await app.listServerRecords('year')).toMatchObject([
      { cycle: 'master', programmeCredits: 120, bridgingCreditsRequired: 45, bridgingCreditsEarned: 30 },
    ]);
  });

  test('keeps the form when the device cannot store the year', async () => {
    const app = await renderApp({ path: 'path/year' });
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
    await fillFields({ Programme: 'Droit', 'Credits earned': '20' });
    await pressButton(app, 'Save');

    expect(screen.getByText(/Saving failed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Programme')).toHaveDisplayValue('Droit');
  });

  test('asks before discarding an edited form', async () => {
    const app = await renderApp({ path: 'path/year' });
    await chooseOption(app, 'Arts school');
    await pressButton(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes a year and its subjects after naming them', async () => {
    const year = createAcademicYear();
    const app = await renderApp({
      records: { year: [year], subject: [createSubject({ yearId: year.id })] },
      path: `path/year?yearId=${year.id}`,
    });
    await pressButton(app, 'Delete this year');
    expect(screen.getByText(/Its subject and to-dos will be deleted/)).toBeOnTheScreen();
    await pressButton(app, 'Delete');

    expect(await app.listServerRecords('year')).toEqual([]);
    expect(await app.listServerRecords('subject')).toEqual([]);
  });
});

test('keeping one of two duplicate years moves the subjects of the other', async () => {
  const [keptYear, discardedYear] = [createAcademicYear({ creditsEarned: 12 }), createAcademicYear()];
  const app = await renderApp({
    records: { year: [keptYear, discardedYear], subject: [createSubject({ yearId: discardedYear.id })] },
  });

  await pressButton(app, 'Choose the year to keep');
  await chooseOption(app, /12 of 60 credits/);
  await pressButton(app, 'Keep this version');

  expect(await app.listServerRecords('year')).toMatchObject([{ id: keptYear.id }]);
  expect(await app.listServerRecords('subject')).toMatchObject([{ yearId: keptYear.id }]);
});

describe('the eligibility questions', () => {
  test('can be skipped, and are not asked again', async () => {
    const app = await renderApp({ records: { year: createYears([30]) }, path: 'path' });
    await pressButton(app, 'See my verdict');
    await pressButton(app, 'Skip');

    expect(screen.getByText('Eligible')).toBeOnTheScreen();
    expect(screen.queryByText('Two questions')).toBeNull();
  });

  test('need the programme of a failed entrance exam, which then decides the verdict', async () => {
    const app = await renderApp({
      records: { year: createYears([30]), profile: [createProfile()] },
      path: 'path/questions',
    });
    await chooseOption(app, '2 or more');
    await pressButton(app, 'Save');
    expect(screen.getByText('Enter the name of your programme.')).toBeOnTheScreen();

    await pressButton(app, 'Droit');
    await pressButton(app, 'Save');
    expect(screen.getByText('Not eligible')).toBeOnTheScreen();
  });
});
