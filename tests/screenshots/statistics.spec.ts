import { createSampleHistory } from '../../dev/sampleHistory';
import {
  createAcademicYear,
  createEarnedUnlocks,
  createProfile,
  createSubject,
  DEFAULT_NOW,
  toTypedEntities,
} from '../support/factories';
import { expect, test } from './fixtures';

const SUBJECT_NAMES = [
  'Droit romain',
  'Économie politique',
  'Droit constitutionnel',
  'Sources, principes et méthodes du droit européen et international',
  'Philosophie',
  'Néerlandais',
  'Histoire des institutions',
];

function createRecords(subjectCount, history) {
  const year = createAcademicYear();
  const subjects = SUBJECT_NAMES.slice(0, subjectCount).map((name, colorIndex) =>
    createSubject({ yearId: year.id, name, colorIndex }),
  );
  const session = createSampleHistory({ now: DEFAULT_NOW, subjects, ...history });
  return toTypedEntities({
    unlock: createEarnedUnlocks(session),
    profile: [createProfile({ weeklyTargetHours: 20 })],
    year: [year],
    subject: subjects,
    session,
  });
}

test('empty statistics and library', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/statistics' });
  await expect(page.getByText(t('statistics:empty.title'))).toBeVisible();
  await capture('statistics-empty');
  await page.getByRole('tab', { name: t('tabs.Library') }).click();
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();
  await capture('library-empty');
});

test('a first week', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/statistics', records: createRecords(3, { sessionCount: 14, dayCount: 6 }) });
  await expect(page.getByText(t('statistics:split.title'))).toBeVisible();
  await capture('statistics-week');
  await page.getByRole('button', { name: / 7 jan/i }).click();
  await capture('statistics-week-detail');

  await page.getByRole('tab', { name: t('tabs.Library') }).click();
  await capture('library-sessions');
  await page.getByRole('tab', { name: t('library:tabs.styles') }).click();
  await capture('library-styles');
  await page.getByRole('button', { name: t('library:styles.cup.cat') }).click();
  await capture('library-style-preview');
});

test('a long history', async ({ page, openApp, capture, t }) => {
  const pressTab = (key) => page.getByRole('tab', { name: t(key), exact: true }).click();
  const pressPrevious = (kind) =>
    page.getByRole('button', { name: t(`statistics:previous.${kind}`) }).click();
  await openApp({
    path: '/statistics',
    now: new Date('2027-01-12T10:00+01:00'),
    records: createRecords(7, { sessionCount: 450, dayCount: 330 }),
  });
  await expect(page.getByText(t('statistics:empty.current.week'))).toBeVisible();
  await capture('statistics-week-empty');
  await pressTab('statistics:periods.month');
  await pressPrevious('month');
  await capture('statistics-month');
  await pressTab('statistics:periods.year');
  await pressPrevious('year');
  await capture('statistics-year');
  await page
    .getByRole('button', { name: /^(mars|march) 2026/i })
    .last()
    .click();
  await page.getByRole('button', { name: /^10.*–11/ }).click();
  await capture('statistics-year-detail');
  await pressTab('tabs.Library');
  await capture('library-long');
});

test('an unlock reached across two devices', async ({ page, openApp, capture, t }) => {
  const records = createRecords(3, { sessionCount: 5, dayCount: 6 }).filter(({ type }) => type !== 'unlock');
  await openApp({ path: '/library', records });
  await expect(page.getByText(t('sessions:summary.unlockTitle'))).toBeVisible();
  await capture('library-unlock');
});

test('session detail', async ({ page, openApp, capture, t }) => {
  const records = createRecords(1, { sessionCount: 1, dayCount: 1 });
  const session = Object.assign(records.at(-1).entity, { theme: 'cube', styleCode: 'galaxy' });
  session.tasks = ['Relire le chapitre 4', 'Refaire l’examen de janvier 2025 sans regarder le corrigé'].map(
    (text, index) => ({ id: crypto.randomUUID(), text, done: index === 0, todoId: null }),
  );
  await openApp({ path: `/library/sessions/${session.id}`, records });
  await expect(page.getByText('Relire le chapitre 4')).toBeVisible();
  await capture('library-detail');
  await page.getByRole('button', { name: t('library:detail.replay') }).click();
  await capture('library-detail-replay');
});

test('missing session', async ({ page, openApp, capture, t }) => {
  await openApp({ path: '/library/sessions/unknown' });
  await expect(page.getByText(t('library:detail.missing'))).toBeVisible();
  await capture('library-detail-missing');
});
