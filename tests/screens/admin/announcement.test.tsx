import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { createYears } from '../../fixtures/paths';
import { CHANGE_NOTE, editBlockOneMilestone } from '../../fixtures/rules';
import { createProfile, DEFAULT_NOW } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/renderApp';

const TITLE = 'Your verdict has changed';

/** Not eligible, with 50 of the 60 credits of block 1. */
function renderStudent({ verdict = [], ...options } = {}) {
  return renderApp({
    records: { profile: [createProfile()], year: createYears([20, 30]), verdict },
    ...options,
  });
}

async function publishThreshold(app, minCumulativeCredits, changeNote = CHANGE_NOTE) {
  await act(async () =>
    app.server.publishRuleSet({ milestones: editBlockOneMilestone({ minCumulativeCredits }), changeNote }),
  );
  await advanceTime();
}

function createStoredVerdict(fields) {
  return {
    id: randomUUID(),
    ruleSetVersion: 1,
    previousRuleSetVersion: null,
    status: 'at_risk',
    reason: 'exams_remaining',
    targetYear: '2027-2028',
    milestoneCode: null,
    creditsRequired: 60,
    articleRef: null,
    missing: 0,
    ...fields,
  };
}

test('a publication is announced on any screen, with before, after and its note', async () => {
  const app = await renderStudent({ path: 'settings' });
  await publishThreshold(app, 45);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Before: Not eligible, 50, block 1 credits, 60 required/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Now: Eligible, 50, block 1 credits, 45 required/)).toBeOnTheScreen();
  expect(screen.getByText(CHANGE_NOTE.en)).toBeOnTheScreen();
});

test('a publication is evaluated on the records that arrive with it, under a covering screen', async () => {
  const app = await renderApp({ records: { profile: [createProfile()] }, path: 'settings' });
  await app.setOnline(false);
  await app.receiveRecords({ year: createYears([20, 30]) });
  await publishThreshold(app, 45);

  await app.setOnline(true);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a dismissed announcement does not return after a restart', async () => {
  const app = await renderStudent();
  await publishThreshold(app, 45);
  await app.user.press(await screen.findByRole('button', { name: 'Got it' }));
  await app.restart();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('an announcement that was not dismissed returns after a restart', async () => {
  const app = await renderStudent();
  await publishThreshold(app, 45);
  await app.restart();
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('an open announcement is withdrawn when a later version reverts the change', async () => {
  const app = await renderStudent();
  await publishThreshold(app, 45);
  await screen.findByText(TITLE);
  await publishThreshold(app, 60);
  expect(screen.queryByLabelText(/^Now: Eligible/)).toBeNull();
});

test('an app that was offline announces the notes of every version that it skipped', async () => {
  const app = await renderStudent();
  await app.setOnline(false);
  await publishThreshold(app, 45);
  await publishThreshold(app, 45, { fr: 'Un lien corrigé.', en: 'A link corrected.' });
  await app.setOnline(true);

  expect(await screen.findByText(CHANGE_NOTE.en)).toBeOnTheScreen();
  expect(screen.getByText('A link corrected.')).toBeOnTheScreen();
  expect(screen.queryByText('First version.')).toBeNull();
});

test('other figures under the same status are announced as such', async () => {
  const app = await renderStudent();
  await publishThreshold(app, 55);
  expect(await screen.findByText('Your figures have changed')).toBeOnTheScreen();
});

test('a publication that leaves the verdict unchanged is not announced', async () => {
  const app = await renderStudent();
  await publishThreshold(app, 60);
  expect(await screen.findByText(/v2\.$/)).toBeOnTheScreen();
  expect(screen.queryByText('New rules')).toBeNull();
});

test('the first launch on a device announces no earlier publication', async () => {
  await renderStudent({
    prepare: (app) =>
      app.server.publishRuleSet({ milestones: editBlockOneMilestone({ minCumulativeCredits: 45 }) }),
  });
  expect(await screen.findByText(/v2\.$/)).toBeOnTheScreen();
  expect(screen.queryByText('New rules')).toBeNull();
});

test('the explanation lists stored verdicts newest first, and older ones on request', async () => {
  const verdict = [10, 40, 20, 30].map((credits) =>
    createStoredVerdict({ creditsCounted: credits, computedAt: DEFAULT_NOW + credits }),
  );
  const app = await renderStudent({ verdict, path: 'why' });
  const listFigures = () =>
    screen.getAllByText(/^\d+ credits · 60 required$/).map(({ props }) => parseInt(props.children));

  expect(listFigures()).toEqual([40, 30, 20]);
  await app.user.press(screen.getByRole('button', { name: 'Show older verdicts' }));
  expect(listFigures()).toEqual([40, 30, 20, 10]);
});
