import { screen } from '@testing-library/react-native';

import { createAtRiskRecords } from '../../fixtures/courses';
import { createTwoCycleYears, createYears } from '../../fixtures/paths';
import { createSimulation } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const getGradeField = (name = 'Droit romain') => screen.getByLabelText(`Grade: ${name}`);
const openWhatIf = (records = createAtRiskRecords()) => renderApp({ records, path: 'what-if' });

function createRecordsWithSimulation() {
  const records = createAtRiskRecords();
  const grades = { [records.subject[0].id]: 9.96 };
  return {
    ...records,
    simulation: [createSimulation({ yearId: records.year[1].id, name: 'Janvier', grades })],
  };
}

describe('grades', () => {
  test.each(['9,5', '9.5'])('%s in a required subject projects Not eligible', async (text) => {
    const app = await openWhatIf();

    await app.user.type(getGradeField(), text);

    expect(screen.getByLabelText('Today: At risk. With these grades: Not eligible.')).toBeOnTheScreen();
  });

  test('the prompt asks for the grade after resits', async () => {
    await openWhatIf();

    expect(screen.getByText('Enter your final grades, resits included.')).toBeOnTheScreen();
  });

  test('a narrowly missed block 1 names the jury’s exception', async () => {
    const app = await openWhatIf();

    await app.user.type(getGradeField('Économie politique'), '9');

    expect(screen.getByText('Your jury may make an exception')).toBeOnTheScreen();
  });

  test('a grade above 20 is named and cannot be saved', async () => {
    const app = await openWhatIf();

    await app.user.type(getGradeField(), '21');

    expect(screen.getByText('Enter a grade from 0 to 20, such as 9.5.')).toBeOnTheScreen();
    expect(getButton('Save the simulation')).toBeDisabled();
  });

  test.each([
    ['Increase', '10'],
    ['Decrease', '9'],
  ])('%s on an empty grade gives %s', async (action, expected) => {
    const app = await openWhatIf();

    await app.user.press(getButton(`${action}: Grade: Droit romain`));

    expect(getGradeField()).toHaveDisplayValue(expected);
  });

  test('a bachelor and a master in one year each have their row', async () => {
    const bachelorYears = createYears([60, 60, 30, 15, { creditsEnrolled: 15, hasExamsRemaining: true }]);
    const app = await openWhatIf({ year: [...bachelorYears, createTwoCycleYears().at(-1)] });

    await app.user.type(getGradeField('Other subjects · Master’s'), '12');
    expect(screen.getByLabelText('Today: At risk. With these grades: At risk.')).toBeOnTheScreen();
    await app.user.type(getGradeField('Other subjects · Bachelor’s'), '12');

    expect(screen.getByLabelText('Today: At risk. With these grades: Eligible.')).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    const app = await openWhatIf();
    await app.user.type(getGradeField(), '14');

    await app.restart({ path: 'what-if' });

    expect(getGradeField()).toHaveDisplayValue('14');
  });
});

describe('simulations', () => {
  test('saving one leaves the real path unchanged', async () => {
    const records = createAtRiskRecords();
    const app = await openWhatIf(records);
    await app.user.type(getGradeField(), '12,5');

    await app.user.press(getButton('Save the simulation'));
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('simulation')).toMatchObject([
      {
        name: 'Simulation of 10 January',
        grades: { [records.subject[0].id]: 12.5 },
        resultStatus: 'at_risk',
      },
    ]);
    expect(await app.listServerRecords('subject')).toEqual(expect.arrayContaining(records.subject));
    expect(await app.listServerRecords('year')).toEqual(expect.arrayContaining(records.year));
  });

  test('reopening one restores its exact grades', async () => {
    const app = await openWhatIf(createRecordsWithSimulation());

    await app.user.press(getButton(/^Janvier/));

    expect(getGradeField()).toHaveDisplayValue('9.96');
  });

  test.each([
    ['', 1],
    [' bis', 2],
  ])('saving a reopened one with the name suffix %j leaves %d', async (suffix, expectedCount) => {
    const app = await openWhatIf(createRecordsWithSimulation());
    await app.user.press(getButton(/^Janvier/));

    await app.user.press(getButton('Save the simulation'));
    await app.user.paste(screen.getByLabelText('Name of the simulation'), `Janvier${suffix}`);
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('simulation')).toHaveLength(expectedCount);
  });

  test('deletes one', async () => {
    const app = await openWhatIf(createRecordsWithSimulation());

    await app.user.press(getButton('Delete Janvier'));

    expect(await app.listServerRecords('simulation')).toEqual([]);
  });
});

describe('the minimum to pass', () => {
  test('can be simulated, and projects Eligible', async () => {
    const app = await openWhatIf();
    await app.user.press(getButton('Minimum to pass'));
    expect(screen.getByText('22 credits')).toBeOnTheScreen();

    await app.user.press(getButton('Simulate this minimum'));

    expect(screen.getByLabelText('Today: At risk. With these grades: Eligible.')).toBeOnTheScreen();
    expect(getGradeField('Droit des biens')).toHaveDisplayValue('9');
  });

  test('names the jury’s exception when the remaining exams open it', async () => {
    const records = createAtRiskRecords();
    Object.assign(records.subject[1], { status: 'failed', hasResit: false });
    const app = await openWhatIf(records);

    await app.user.press(getButton('Minimum to pass'));

    expect(screen.getByText(/your jury/)).toBeOnTheScreen();
  });

  test('says when no result is enough', async () => {
    const records = createAtRiskRecords();
    for (const subject of records.subject) Object.assign(subject, { status: 'failed', hasResit: false });
    const app = await openWhatIf(records);

    await app.user.press(getButton('Minimum to pass'));

    expect(screen.getByText(/^Even if you passed everything/)).toBeOnTheScreen();
  });
});

describe('scenarios', () => {
  test('an eligible lightened year says on what it rests', async () => {
    await renderApp({ records: createAtRiskRecords(), path: 'scenarios' });

    expect(screen.getByText('if granted')).toBeOnTheScreen();
    expect(screen.getByText('To confirm')).toBeOnTheScreen();
    expect(screen.getByText('credits by end of 2027-2028')).toBeOnTheScreen();
    expect(screen.getByText(/^Half an .*2026-2027/)).toBeOnTheScreen();
  });

  test('warns about family allowance under 27 credits', async () => {
    const app = await renderApp({ records: createAtRiskRecords(), path: 'scenarios' });
    const decreaseCredits = () => app.user.press(getButton('Decrease: Credits once lightened'));
    for (let credits = 33; credits > 27; credits--) await decreaseCredits();
    expect(screen.queryByText('Mind your family allowance')).not.toBeOnTheScreen();

    await decreaseCredits();

    expect(screen.getByText('Mind your family allowance')).toBeOnTheScreen();
  });

  test('offers no mid-year change after 15 February', async () => {
    await renderApp({ records: createAtRiskRecords(), path: 'scenarios', now: '2027-02-16T10:00:00+01:00' });

    expect(screen.getByText(/^The deadline has passed/)).toBeOnTheScreen();
    expect(screen.queryByText('This year')).not.toBeOnTheScreen();
  });
});
