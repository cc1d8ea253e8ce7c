import { screen } from '@testing-library/react-native';

import { createYears } from '../../fixtures/paths';
import { createRefusal } from '../../support/factories';
import { pressButton } from '../../support/formActions';
import { renderApp } from '../../support/renderApp';

const DECISION_DATE = '2026-09-22';
const ACCEPTED_APPEAL = { appealSentDate: DECISION_DATE, outcome: 'accepted' };
const NOT_ELIGIBLE_YEARS = createYears([25, 15], { lastStartYear: 2025 });
const ELIGIBLE_YEARS = createYears([35], { lastStartYear: 2025 });
const ENROLMENT_QUESTION = 'Are you enrolled for 2026-2027?';

function renderStudent({ years = NOT_ELIGIBLE_YEARS, refusalFields, date = DECISION_DATE, path } = {}) {
  const refusal = refusalFields
    ? [createRefusal({ decisionDate: DECISION_DATE, timeLimitDays: 5, ...refusalFields })]
    : [];
  return renderApp({ records: { year: years, refusal }, now: `${date}T12:00:00+02:00`, path });
}

const listTexts = (pattern) => screen.getAllByText(pattern).map(({ children }) => children.join(''));

describe('Home', () => {
  test('shows the verdict before it asks about the enrolment', async () => {
    await renderStudent();

    expect(listTexts(/^Not eligible$|^Are you enrolled/)).toEqual(['Not eligible', ENROLMENT_QUESTION]);
  });

  test('leads an eligible student to the refusal form, with the decision selected', async () => {
    const app = await renderStudent({ years: ELIGIBLE_YEARS });

    await pressButton(app, 'My enrolment was refused');

    expect(screen.getByRole('radio', { name: /^Enrolment, dérogation/ })).toBeChecked();
  });

  test.each([
    [DECISION_DATE, {}, 'Act by Sunday 27 September'],
    ['2026-10-23', { appealSentDate: DECISION_DATE }, 'Send a formal notice'],
  ])(
    'on %s opens with the refusal, in place of the enrolment question',
    async (date, refusalFields, title) => {
      await renderStudent({ date, refusalFields });

      expect(screen.getAllByRole('heading')[1]).toHaveTextContent(title);
      expect(screen.queryByText(ENROLMENT_QUESTION)).not.toBeOnTheScreen();
    },
  );

  test('asks for the new year once the appeal is accepted', async () => {
    await renderStudent({ refusalFields: ACCEPTED_APPEAL });

    expect(screen.getByRole('button', { name: 'Add my new year' })).toBeOnTheScreen();
    expect(screen.queryByText('My enrolment was refused')).not.toBeOnTheScreen();
  });
});

describe('the next step after an accepted appeal', () => {
  test('is no request for a dérogation', async () => {
    await renderStudent({ refusalFields: ACCEPTED_APPEAL, date: '2026-11-08', path: 'plan' });

    expect(screen.getByText('Your appeal was accepted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See my case' })).toBeOnTheScreen();
    expect(screen.queryByText('Prepare my request')).not.toBeOnTheScreen();
  });

  test('follows the verdict again once the path holds that year', async () => {
    await renderStudent({
      years: createYears([10, 10, 5]),
      refusalFields: ACCEPTED_APPEAL,
      date: '2027-07-08',
      path: 'plan',
    });

    expect(screen.getByText('Prepare my request')).toBeOnTheScreen();
  });
});

describe('the path', () => {
  const WARNING = /only if your enrolment is accepted/;

  test.each(['path', 'path/year?startYear=2026'])('%s warns against adding a refused year', async (path) => {
    await renderStudent({ path });

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('has no such warning for a past year', async () => {
    await renderStudent({ path: 'path/year?startYear=2023' });

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});

test.each([
  ['eligible', ELIGIBLE_YEARS, 1],
  ['not eligible', NOT_ELIGIBLE_YEARS, 0],
])('the appeal form announces its own count only when it supports a student: %s', async (_, years, count) => {
  const app = await renderStudent({ years, path: 'plan/letter-form/internal_appeal' });

  await pressButton(app, 'Continue');

  expect(screen.queryAllByText(/the letter quotes that count/)).toHaveLength(count);
});
