import { fireEvent, screen } from '@testing-library/react-native';

import { createAtRiskRecords } from '../../fixtures/courses';
import { createYears } from '../../fixtures/paths';
import { renderApp } from '../../support/renderApp';

const SEPTEMBER = '2027-09-20T10:00:00+02:00';
const getButton = (name) => screen.getByRole('button', { name });

async function openRollover() {
  const app = await renderApp({ records: createAtRiskRecords(), now: SEPTEMBER });
  await app.user.press(getButton('Enter my results'));
  await fireEvent(screen.getByLabelText('Droit romain'), 'valueChange', true);
  await fireEvent(screen.getByLabelText('Droit constitutionnel'), 'valueChange', true);
  return app;
}

test('Home asks nothing during the academic year', async () => {
  await renderApp({ records: createAtRiskRecords() });

  expect(screen.queryByText('New academic year')).not.toBeOnTheScreen();
});

test('closes last year, adds the new one and carries the unpassed subjects over', async () => {
  const app = await openRollover();
  await app.user.paste(screen.getByLabelText('Other subjects'), '10');
  expect(screen.getByText('26 of 44 credits earned')).toBeOnTheScreen();

  await app.user.press(getButton('Save'));

  const years = await app.listServerRecords('year');
  const findYear = (label) => years.find((year) => year.label === label);
  const carriedSubjects = (await app.listServerRecords('subject')).filter(
    ({ yearId }) => yearId === findYear('2027-2028').id,
  );
  expect(findYear('2026-2027')).toMatchObject({ creditsEarned: 10, hasExamsRemaining: false });
  expect(findYear('2027-2028')).toMatchObject({
    programme: 'Droit',
    creditsEnrolled: 60,
    hasExamsRemaining: true,
  });
  expect(carriedSubjects.map(({ name, status, examDate }) => [name, status, examDate]).sort()).toEqual([
    ['Droit des biens', 'planned', null],
    ['Économie politique', 'planned', null],
  ]);
  expect(screen.queryByText('New academic year')).not.toBeOnTheScreen();
});

test.each([
  [true, 30],
  [false, 38],
])(
  'with a final total of 30 already entered and the overlap switch %s, a passed subject gives %d',
  async (isIncluded, total) => {
    const records = createAtRiskRecords();
    Object.assign(records.year[1], {
      creditsEarned: 30,
      blockOneCreditsEarned: 14,
      hasExamsRemaining: false,
    });
    await renderApp({ records, now: SEPTEMBER, path: 'new-year' });

    await fireEvent(screen.getByLabelText('Droit romain'), 'valueChange', true);
    await fireEvent(screen.getByLabelText('Already counted in my year'), 'valueChange', isIncluded);

    expect(screen.getByText(`${total} of 44 credits earned`)).toBeOnTheScreen();
  },
);

test('carries nothing over when the switch is off', async () => {
  const app = await openRollover();

  await fireEvent(screen.getByLabelText('Carry over 2 unpassed subjects'), 'valueChange', false);
  await app.user.press(getButton('Save'));

  expect(await app.listServerRecords('subject')).toHaveLength(4);
});

test('saves the results and opens the year editor for another programme', async () => {
  const app = await openRollover();

  await app.user.press(screen.getByRole('radio', { name: 'I am starting another programme' }));
  await app.user.press(getButton('Continue'));

  expect(await screen.findByLabelText('Credits enrolled')).toBeOnTheScreen();
  expect((await app.listServerRecords('year')).map(({ hasExamsRemaining }) => hasExamsRemaining)).toEqual([
    false,
    false,
  ]);
});

test('stays dismissed for a student who is not studying this year', async () => {
  const app = await renderApp({ records: { year: createYears([38]) }, now: SEPTEMBER });

  await app.user.press(getButton('I am not studying this year'));
  await app.restart();

  expect(screen.queryByText('New academic year')).not.toBeOnTheScreen();
});
