import { pressLastButton } from '../e2e/support/actions';
import { createAtRiskRecords } from '../fixtures/courses';
import { createAtRiskYears } from '../fixtures/paths';
import {
  createProfile,
  createStudySession,
  createSubject,
  createTodo,
  toTypedEntities,
} from '../support/factories';
import { expect, test } from './fixtures';

test('courses, a subject and the weekly target', async ({ page, openApp, capture, t }) => {
  const { year, subject } = createAtRiskRecords();
  [150, 95, 40, 10].forEach((hours, index) => (subject[index].priorStudyHours = hours));
  const subjectId = subject[0].id;
  const todo = ['Relire le chapitre 4', 'Refaire l’examen de 2025', 'Fiches : les contrats'].map(
    (text, index) => createTodo({ subjectId, text, done: index === 0, createdAt: index + 1 }),
  );
  const session = [4, 5, 6, 7, 8].map((day) =>
    createStudySession({
      subjectId,
      focusedMin: 110,
      startedAt: Date.parse(`2027-01-0${day}T10:00:00+01:00`),
    }),
  );
  await openApp({
    records: toTypedEntities({ year, subject, todo, session, profile: [createProfile()] }),
    path: '/courses',
  });
  await expect(page.getByText(t('courses:week.overloaded'))).toBeVisible();
  await capture('courses-overloaded');

  await pressLastButton(page, t('courses:week.editTarget'));
  await capture('courses-target');
  await page.getByRole('textbox', { name: t('courses:target.label') }).fill('95');
  await capture('courses-target-invalid');
  await page.getByRole('textbox', { name: t('courses:target.label') }).fill('60');
  await pressLastButton(page, t('actions.save'));
  await expect(page.getByText(t('courses:week.title'))).toBeVisible();
  await capture('courses-on-target');

  await pressLastButton(page, /^Droit romain/);
  await capture('courses-subject');
  await page.getByRole('radio', { name: t('courses:status.failed') }).click();
  await capture('courses-resit');
  await pressLastButton(page, t('actions.save'));
  await page.getByRole('radio', { name: t('courses:status.passed') }).click();
  await pressLastButton(page, t('courses:todos.delete', { text: todo[1].text }));
  await capture('courses-subject-passed');
  await pressLastButton(page, t('courses:subject.edit'));
  await capture('courses-editor');
  await pressLastButton(page, t('actions.close'));
  await pressLastButton(page, t('courses:subject.delete'));
  await capture('courses-delete-passed');
});

test('every state of a subject in the list', async ({ page, openApp, capture, t }) => {
  const year = createAtRiskYears();
  const subject = [
    {
      name: 'Introduction historique et comparée aux institutions politiques de la Belgique',
      examDate: '2027-01-10',
    },
    { name: 'Sociologie', examDate: '2027-01-06' },
    { name: 'Néerlandais' },
    { name: 'Logique', status: 'failed', examDate: '2027-08-20' },
    { name: 'Philosophie', status: 'passed' },
    { name: 'Anglais', status: 'validated', curriculumBlock: 'after_block_1' },
    { name: 'Comptabilité', status: 'failed', hasResit: false, curriculumBlock: 'after_block_1' },
  ].map((fields, colorIndex) => createSubject({ yearId: year[1].id, colorIndex, ...fields }));
  await openApp({ records: toTypedEntities({ year, subject }), path: '/courses' });
  await expect(page.getByText(t('courses:excess.title')).last()).toBeVisible();
  await capture('courses-states');
  await pressLastButton(page, /^Introduction/);
  await capture('courses-subject-long');
});

test('the empty list, a new subject and a pasted list', async ({ page, openApp, capture, t }) => {
  await openApp({ records: toTypedEntities({ year: createAtRiskYears() }), path: '/courses' });
  await expect(page.getByText(t('courses:empty.title'))).toBeVisible();
  await capture('courses-empty');
  await pressLastButton(page, t('courses:add'));
  await pressLastButton(page, t('actions.save'));
  await capture('courses-editor-invalid');
  await pressLastButton(page, t('dateField.openCalendar', { label: t('courses:editor.examDate') }));
  await capture('courses-editor-calendar');
  await pressLastButton(page, t('actions.close'));
  await pressLastButton(page, t('actions.close'));
  await pressLastButton(page, t('courses:paste'));
  await capture('courses-import-empty');
  const listField = page.getByLabel(t('courses:import.label'));
  await listField.fill(
    'Droit romain – 8 ECTS – 22/01/2027\nÉconomie politique;6\nAnalyse 2\nStage – 45 ECTS',
  );
  await capture('courses-import');
  await listField.fill(
    'Droit romain\t8\nÉconomie politique\t6\nDroit constitutionnel\t8\nDroit des biens\t5',
  );
  await page.getByRole('switch', { name: 'Droit romain' }).click();
  await capture('courses-import-block');
});

test('without a current year', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/courses' });
  await expect(page.getByText(t('courses:noYear.message'))).toBeVisible();
  await capture('courses-no-year');
});

test('a new academic year', async ({ page, openApp, capture, t }) => {
  await openApp({
    records: toTypedEntities(createAtRiskRecords()),
    now: Date.parse('2027-09-20T10:00:00+02:00'),
  });
  await page.getByText(t('courses:rollover.enterResults')).scrollIntoViewIfNeeded();
  await capture('courses-rollover-card');
  await pressLastButton(page, t('courses:rollover.enterResults'));
  await page.getByRole('switch', { name: 'Droit romain' }).click();
  await page.getByRole('switch', { name: 'Droit constitutionnel' }).click();
  await capture('courses-rollover');
});
