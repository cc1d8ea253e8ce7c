import { screen } from '@testing-library/react-native';

import { createAtRiskYears, createTwoCycleYears, createYears } from '../../fixtures/paths';
import { createProfile } from '../../support/factories';
import { fillFields, pressButton } from '../../support/formActions';
import { renderApp } from '../../support/renderApp';

const renderPath = (year, options) =>
  renderApp({ records: { year, profile: [createProfile()] }, ...options });

describe('Home', () => {
  test('shows the milestone, the need, the disclaimer and the rule version', async () => {
    await renderPath(createAtRiskYears());

    expect(screen.getByText('Enrolment 2027-2028')).toBeOnTheScreen();
    expect(screen.getByText('2026-2027 milestone · 60 block 1 credits')).toBeOnTheScreen();
    expect(screen.getByText('You still need 22 block 1 credits by the end of 2026-2027.')).toBeOnTheScreen();
    expect(screen.getByText(/^Not official.*Rules\sv1/)).toBeOnTheScreen();
  });

  test('names a missing field and leads to it', async () => {
    const app = await renderPath(createYears([45, 25]));

    await pressButton(app, /Block 1 credits earned/);
    await fillFields({ 'Of which block 1 credits': '15' });
    await pressButton(app, 'Save');

    expect(screen.getByText('Eligible')).toBeOnTheScreen();
  });

  test('leads with the exception on a jury decision', async () => {
    await renderPath(createYears([20, 32]));

    expect(screen.getByText('Your jury may make an exception')).toBeOnTheScreen();
  });

  test('says that a path without the current year gives no verdict for next year', async () => {
    await renderPath(createYears([20, null, null]));

    expect(screen.getByText('Verdict for the current year, 2026-2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2026-2027' })).toBeOnTheScreen();
  });

  test('says that the final results of a past year are missing', async () => {
    await renderPath(createAtRiskYears(), { now: '2027-09-20T10:00:00+02:00' });

    expect(screen.getByText(/Your final 2026-2027 results are missing/)).toBeOnTheScreen();
  });

  test('shows what each of two cycles still needs', async () => {
    await renderPath(createTwoCycleYears());

    expect(screen.getByText(/you still need 15 credits by the end of 2027-2028/)).toBeOnTheScreen();
    expect(screen.getByText(/you still need 60 credits by the end of 2027-2028/)).toBeOnTheScreen();
  });

  test('says that an enrolment in a future year is assumed, not checked', async () => {
    await renderPath(createYears([0, { hasExamsRemaining: true }], { lastStartYear: 2027 }));

    expect(screen.getByText(/assumes that your 2027-2028 enrolment is accepted/)).toBeOnTheScreen();
  });

  test('dates the missing credits of an eligible student', async () => {
    await renderPath(createYears([60]));

    expect(screen.getByText(/those of the milestone at the end of 2029-2030/)).toBeOnTheScreen();
  });

  test('shows master and bridging progress apart', async () => {
    await renderPath(
      createYears([
        {
          creditsEarned: 35,
          bridgingCreditsEarned: 30,
          bridgingCreditsRequired: 45,
          cycle: 'master',
          programmeCredits: 120,
        },
      ]),
    );

    expect(screen.getByText('5 / 120')).toBeOnTheScreen();
    expect(screen.getByText('30 / 45')).toBeOnTheScreen();
  });
});

test('the explanation shows extra enrolments, coming milestones, notices and unread sources', async () => {
  await renderPath(createYears([10, { programme: 'Chimie', creditsEarned: 20 }]), { path: 'why' });

  expect(screen.getByText('1 extra enrolment: change of programme (2026-2027)')).toBeOnTheScreen();
  expect(screen.getByText('End of 2027-2028')).toBeOnTheScreen();
  expect(screen.getByText('Your extra enrolment decides the result')).toBeOnTheScreen();
  expect(screen.getAllByText('Text not read')).toHaveLength(3);
});

test('the explanation marks the milestones that an extra enrolment does not delay', async () => {
  await renderPath(createYears([10, 10, { programme: 'Chimie', creditsEarned: 50 }]), { path: 'why' });

  expect(screen.getByText('End of 2027-2028, fixed deadline')).toBeOnTheScreen();
  expect(screen.getByText('End of 2028-2029')).toBeOnTheScreen();
});
