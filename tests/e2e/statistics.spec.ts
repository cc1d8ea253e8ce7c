import { createStudySession, toTypedEntities } from '../support/factories';
import { expect, test } from './support/fixtures';

const createSession = (start, fields) =>
  createStudySession({ startedAt: Date.parse(start), utcOffsetMin: 60, ...fields });

test('a session pulled from the server is split at local midnight', async ({ page, openApp }) => {
  const session = createSession('2027-01-05T23:40+01:00', { focusedMin: 50 });
  await openApp({ path: '/statistics', records: toTypedEntities({ session: [session] }) });
  await expect(page.getByRole('button', { name: /^Tuesday 5 January: 20\smin$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Wednesday 6 January: 30\smin$/ })).toBeVisible();
});

test('replaying a cube draws frames between its resting states', async ({ page, openApp }) => {
  const session = createSession('2027-01-05T10:00+01:00', { theme: 'cube', styleCode: 'classic' });
  await openApp({
    path: `/library/sessions/${session.id}`,
    records: toTypedEntities({ session: [session] }),
  });
  await page.getByRole('button', { name: 'Replay the animation' }).click();

  // A resting cube is one block, whose body is one stroked path; a turning layer adds a second.
  const bodies = page.locator('svg[width="220"] path[stroke][d$="Z"]');
  await expect.poll(() => bodies.count(), { intervals: [50] }).toBe(2);
  await expect(page.getByRole('button', { name: 'Replay the animation' })).toBeVisible({ timeout: 30_000 });
  await expect(bodies).toHaveCount(1);
});
