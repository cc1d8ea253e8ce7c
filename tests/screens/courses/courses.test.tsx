import { fireEvent, screen } from '@testing-library/react-native';

import { createAtRiskRecords } from '../../fixtures/courses';
import { createAtRiskYears } from '../../fixtures/paths';
import {
  createAcademicYear,
  createProfile,
  createStudySession,
  createSubject,
  createTodo,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

/** One subject that needs 25 hours a week. */
function createRecords(weeklyTargetHours = 30) {
  const year = createAcademicYear();
  const subject = createSubject({ yearId: year.id, examDate: '2027-02-14' });
  return { year: [year], subject: [subject], profile: [createProfile({ weeklyTargetHours })] };
}

describe('Courses', () => {
  test('asks for the current year when the path has none', async () => {
    await renderApp({ path: 'courses' });

    expect(getButton('Add this year')).toBeOnTheScreen();
  });

  test.each([
    [20, 'Overloaded week'],
    [21, 'Your week'],
  ])('with 25 hours needed and a target of %d shows "%s"', async (targetHours, title) => {
    await renderApp({ records: createRecords(targetHours), path: 'courses' });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('subtracts logged sessions and counts only open to-dos', async () => {
    const records = createRecords();
    const subjectId = records.subject[0].id;
    const session = [1, 2, 3, 4, 5].map(() => createStudySession({ subjectId, focusedMin: 120 }));
    const todo = [createTodo({ subjectId }), createTodo({ subjectId, done: true })];
    await renderApp({ records: { ...records, session, todo }, path: 'courses' });

    expect(await screen.findByText('5 credits · 125 h · 23 h/week · 1 to-do')).toBeOnTheScreen();
  });

  test('a priority row gives its reason and opens Session setup with its subject', async () => {
    const app = await renderApp({ records: createAtRiskRecords(), path: 'courses' });

    await app.user.press(
      await screen.findByRole('button', { name: 'Study Économie politique. Essential · exam in 17 days' }),
    );

    expect(await screen.findByRole('radio', { name: 'Économie politique' })).toBeChecked();
  });

  test('warns when the stored figure must include listed subjects', async () => {
    const records = createRecords();
    records.year[0].creditsEarned = 56;
    await renderApp({ records, path: 'courses' });

    expect(await screen.findByText(/already shows 56 credits earned/)).toBeOnTheScreen();
  });

  test('warns when block 1 subjects exceed what is left of block 1', async () => {
    const records = createAtRiskRecords();
    records.subject[3].curriculumBlock = 'block_1';
    await renderApp({ records, path: 'courses' });

    expect(await screen.findByText(/27 credits in block 1, but you had 22 left/)).toBeOnTheScreen();
  });
});

describe('Weekly target', () => {
  test('saves a preset', async () => {
    const app = await renderApp({ records: createRecords(), path: 'weekly-target' });

    await app.user.press(await screen.findByRole('radio', { name: /Exam season/ }));
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('profile')).toMatchObject([{ weeklyTargetHours: 50 }]);
  });

  test.each(['0', '81', '12,5'])('refuses %s hours', async (text) => {
    const app = await renderApp({ records: createRecords(), path: 'weekly-target' });
    const field = await screen.findByLabelText('Hours a week');

    await app.user.clear(field);
    await app.user.type(field, text);

    expect(screen.getByText('Enter a whole number from 1 to 80.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Pasted list', () => {
  async function pasteList(years, text) {
    const app = await renderApp({ records: { year: years }, path: 'course-import' });
    await app.user.paste(screen.getByLabelText('Your subjects, one a line'), text);
    return app;
  }

  test('names the unread line and adds the others, each in its own colour', async () => {
    const app = await pasteList(
      [createAcademicYear()],
      'Droit romain – 8 ECTS\nStage\nÉconomie;6;27/01/2027',
    );
    expect(screen.getByText('Line 2: Stage')).toBeOnTheScreen();

    await app.user.press(getButton('Add 2 subjects'));

    expect(await app.listServerRecords('subject')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          name: 'Droit romain',
          credits: 8,
          curriculumBlock: 'block_1',
          colorIndex: 0,
        }),
        expect.objectContaining({ name: 'Économie', examDate: '2027-01-27', colorIndex: 1 }),
      ]),
    );
  });

  test('puts only the marked subjects in block 1 when they cannot all belong to it', async () => {
    const app = await pasteList(createAtRiskYears(), 'Droit romain;20\nDroit des biens;5');

    await fireEvent(screen.getByLabelText('Droit romain'), 'valueChange', true);
    await app.user.press(getButton('Add 2 subjects'));

    const subjects = await app.listServerRecords('subject');
    expect(Object.fromEntries(subjects.map(({ name, curriculumBlock }) => [name, curriculumBlock]))).toEqual({
      'Droit romain': 'block_1',
      'Droit des biens': 'after_block_1',
    });
  });

  test('keeps the text when storage fails', async () => {
    const app = await pasteList([createAcademicYear()], 'Droit romain;8');
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await app.user.press(getButton('Add 1 subject'));

    expect(await screen.findByText(/free space/i)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Droit romain;8')).toBeOnTheScreen();
  });
});

test.each([
  [0, 1],
  [10, 0],
])(
  'an overload with %d prior study hours shows %d hint to enter them',
  async (priorStudyHours, hintCount) => {
    const records = createRecords(10);
    records.subject[0].priorStudyHours = priorStudyHours;

    await renderApp({ records, path: 'courses' });

    expect(screen.queryAllByText(/enter the hours that you have already studied/)).toHaveLength(hintCount);
  },
);
