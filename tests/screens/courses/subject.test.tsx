import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { applyDeductions } from '@/domain/planning/deductions';

import { createAcademicYear, createSubject, createTodo } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const getRadio = (name) => screen.getByRole('radio', { name });

async function openSubject({ yearFields, subjectFields, todoFields } = {}) {
  const year = createAcademicYear(yearFields);
  const subject = createSubject({ yearId: year.id, credits: 8, examDate: '2027-01-08', ...subjectFields });
  const todo = todoFields ? [createTodo({ subjectId: subject.id, ...todoFields })] : [];
  const app = await renderApp({
    records: { year: [year], subject: [subject], todo },
    path: `subjects/${subject.id}`,
  });
  await screen.findByText('To do');
  return { ...app, year, subject };
}

async function listServerYears(app) {
  return applyDeductions(await app.listServerRecords('year'), await app.listServerRecords('subject'));
}

describe('result', () => {
  test('passing moves the verdict at once and leaves the year unchanged', async () => {
    const app = await openSubject();

    await app.user.press(getRadio('Passed'));

    expect(await screen.findByText('Eligible')).toBeOnTheScreen();
    expect(await app.listServerRecords('year')).toEqual([app.year]);
  });

  test.each([
    ['No, they are already counted', 56],
    ['Yes, add them', 60],
  ])('when the stored figure may include the subject, "%s" gives %d earned', async (answer, total) => {
    const app = await openSubject({ yearFields: { creditsEarned: 56 } });

    await app.user.press(getRadio('Passed'));
    await app.user.press(await screen.findByRole('button', { name: answer }));

    expect(await screen.findByText(`${total} credits earned this year`)).toBeOnTheScreen();
  });

  test('asks whether the credits are new when the course list is partial', async () => {
    const app = await openSubject({ yearFields: { creditsEarned: 20 } });

    await app.user.press(getRadio('Passed'));
    await app.user.press(await screen.findByRole('button', { name: 'No, they are already counted' }));

    expect(await screen.findByText('20 credits earned this year')).toBeOnTheScreen();
  });

  test('passing a subject that was already taken out of the stored figure asks nothing', async () => {
    const deduction = { credits: 8, curriculumBlock: 'block_1' };
    const app = await openSubject({ yearFields: { creditsEarned: 20 }, subjectFields: { deduction } });

    await app.user.press(getRadio('Passed'));

    expect(await screen.findByText('20 credits earned this year')).toBeOnTheScreen();
  });

  test('passing a subject that has moved back to a year that excludes it asks nothing', async () => {
    const id = randomUUID();
    const app = await openSubject({
      yearFields: { creditsEarned: 20, excludedSubjectIds: [id] },
      subjectFields: { id },
    });

    await app.user.press(getRadio('Passed'));

    expect(await screen.findByText('28 credits earned this year')).toBeOnTheScreen();
  });

  test('failing asks for the resit and stores its date', async () => {
    const app = await openSubject();

    await app.user.press(getRadio('Failed'));
    await app.user.type(screen.getByLabelText('Date of the resit'), '20 août');
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('subject')).toMatchObject([
      { status: 'failed', hasResit: true, examDate: '2027-08-20' },
    ]);
  });

  test('a final failure keeps the exam date', async () => {
    const app = await openSubject();

    await app.user.press(getRadio('Failed'));
    await app.user.press(getRadio(/No, it is final/));
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('subject')).toMatchObject([
      { status: 'failed', hasResit: false, examDate: '2027-01-08' },
    ]);
  });
});

describe('to-dos', () => {
  test('adds one with normalised text and ticks it', async () => {
    const app = await openSubject();

    await app.user.type(screen.getByLabelText('New to-do'), '  Relire  Gaius ', { submitEditing: true });
    await app.user.press(await screen.findByRole('checkbox', { name: 'Relire Gaius' }));

    expect(await app.listServerRecords('todo')).toMatchObject([{ text: 'Relire Gaius', done: true }]);
    expect(screen.getByLabelText('New to-do')).toHaveDisplayValue('');
  });

  test('refuses 201 characters and keeps them in the field', async () => {
    const app = await openSubject();

    await app.user.paste(screen.getByLabelText('New to-do'), 'a'.repeat(201));

    expect(screen.getByText('201 characters: a to-do has at most 200.')).toBeOnTheScreen();
    expect(getButton('Add the to-do')).toBeDisabled();
  });

  test('undo restores one whose deletion has already reached the server', async () => {
    const app = await openSubject({ todoFields: { text: 'Fiches' } });
    await app.user.press(getButton('Delete: Fiches'));
    expect(await app.listServerRecords('todo')).toEqual([]);

    await app.user.press(getButton('Undo'));

    expect(await app.listServerRecords('todo')).toMatchObject([{ text: 'Fiches' }]);
  });
});

describe('deletion', () => {
  test('undo restores the subject with its to-dos', async () => {
    const app = await openSubject({ todoFields: { text: 'Fiches' } });
    await app.user.press(getButton('Delete this subject'));
    expect(await app.listServerRecords('subject')).toEqual([]);

    await app.user.press(getButton('Undo'));

    expect(await app.listServerRecords('subject')).toEqual([app.subject]);
    expect(await app.listServerRecords('todo')).toHaveLength(1);
  });

  test.each([
    ['Delete it and keep its credits', 20],
    ['Delete it and remove its credits', 12],
  ])('"%s" leaves %d credits in the year', async (answer, creditsEarned) => {
    const app = await openSubject({ yearFields: { creditsEarned: 12 }, subjectFields: { status: 'passed' } });

    await app.user.press(getButton('Delete this subject'));
    await app.user.press(getButton(answer));

    expect(await app.listServerRecords('year')).toMatchObject([{ creditsEarned }]);
  });

  test('undo keeps the new credits of a subject that was passed since the deletion', async () => {
    const year = createAcademicYear({ creditsEarned: 12 });
    const deletedSubject = createSubject({ yearId: year.id, credits: 8, status: 'passed' });
    const passedSubject = createSubject({ yearId: year.id, name: 'Chimie', credits: 5 });
    const app = await renderApp({
      records: { year: [year], subject: [deletedSubject, passedSubject] },
      path: `subjects/${deletedSubject.id}`,
    });
    await app.user.press(await screen.findByRole('button', { name: 'Delete this subject' }));
    await app.user.press(getButton('Delete it and keep its credits'));
    await app.user.press(screen.getByRole('tab', { name: 'Courses' }));
    await app.user.press((await screen.findAllByText('Chimie')).at(-1));
    await app.user.press(await screen.findByRole('radio', { name: 'Passed' }));
    await app.user.press(await screen.findByRole('button', { name: 'Yes, add them' }));
    await screen.findByText('25 credits earned this year');

    await app.user.press(getButton('Undo'));

    expect(await app.listServerRecords('subject')).toHaveLength(2);
    expect(screen.getByText('25 credits earned this year')).toBeOnTheScreen();
  });

  describe.each([
    ['Delete it and keep its credits', 20],
    ['Delete it and remove its credits', 12],
  ])('"%s" on an itemised subject', (answer, creditsEarned) => {
    async function deleteItemisedSubject() {
      const app = await openSubject({
        yearFields: { creditsEarned: 20 },
        subjectFields: { status: 'passed', deduction: { credits: 8, curriculumBlock: 'block_1' } },
      });
      await app.user.press(getButton('Delete this subject'));
      await app.user.press(getButton(answer));
      return app;
    }

    test(`leaves ${creditsEarned} credits in the year`, async () => {
      expect(await listServerYears(await deleteItemisedSubject())).toMatchObject([{ creditsEarned }]);
    });

    test('is undone without a second deduction', async () => {
      const app = await deleteItemisedSubject();
      await app.user.press(getButton('Undo'));
      expect(await listServerYears(app)).toMatchObject([{ creditsEarned: 12 }]);
    });
  });
});

describe('editor', () => {
  const openEditor = (yearFields) =>
    renderApp({ records: { year: [createAcademicYear(yearFields)] }, path: 'subject-editor' });

  test('saves every field', async () => {
    const app = await openEditor();

    await app.user.type(screen.getByLabelText('Name'), ' Chimie ');
    await app.user.press(getButton('Increase: Credits'));
    await app.user.type(screen.getByLabelText('Exam date'), '9.6.27');
    await app.user.press(getRadio('Green'));
    await app.user.type(screen.getByLabelText('Hours already studied'), '12h30');
    await app.user.press(getButton('Save'));

    expect(await app.listServerRecords('subject')).toMatchObject([
      {
        name: 'Chimie',
        credits: 6,
        examDate: '2027-06-09',
        colorIndex: 6,
        priorStudyHours: 12.5,
        curriculumBlock: 'block_1',
      },
    ]);
  });

  test('names each invalid field and saves nothing', async () => {
    const app = await openEditor();

    await app.user.type(screen.getByLabelText('Credits'), '0');
    await app.user.type(screen.getByLabelText('Exam date'), '31/02/2027');
    await app.user.type(screen.getByLabelText('Hours already studied'), 'beaucoup');
    await app.user.press(getButton('Save'));

    expect(await screen.findByText('Give this subject a name.')).toBeOnTheScreen();
    expect(screen.getAllByRole('alert')).toHaveLength(4);
    expect(await app.listServerRecords('subject')).toEqual([]);
  });

  test('takes a new passed subject out of the stored figures', async () => {
    const app = await openEditor({ creditsEarned: 20 });

    await app.user.type(screen.getByLabelText('Name'), 'Chimie');
    await app.user.press(getRadio('Passed'));
    await app.user.press(getButton('Save'));

    expect(await listServerYears(app)).toMatchObject([{ creditsEarned: 15 }]);
  });

  test('asks before discarding a changed colour', async () => {
    const app = await openSubject();
    await app.user.press(getButton('Edit the subject'));

    await app.user.press(getRadio('Green'));
    await app.user.press(getButton('Close'));

    expect(await screen.findByText(/^Discard your changes/)).toBeOnTheScreen();
  });
});
