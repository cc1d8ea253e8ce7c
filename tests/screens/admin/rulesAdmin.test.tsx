import { act, screen } from '@testing-library/react-native';

import { CHANGE_NOTE, editBlockOneMilestone, findBlockOneMilestone } from '../../fixtures/rules';
import { fillFields } from '../../support/formActions';
import { advanceTime, renderApp } from '../../support/renderApp';

function renderAdmin(options) {
  return renderApp({ role: 'maintainer', path: 'rules', ...options });
}

async function pressButtons(app, ...names) {
  for (const name of names) {
    await app.user.press((await screen.findAllByRole('button', { name }))[0]);
    await advanceTime();
  }
}

async function renderEditedDraft() {
  const app = await renderAdmin();
  await pressButtons(app, /^Milestones/, /60 block 1 credits/);
  await fillFields({ 'Credits required': '45' });
  await pressButtons(app, 'Save to the draft', 'Back');
  return app;
}

async function fillChangeNote(app) {
  await pressButtons(app, 'Review and publish', /^Publish version/);
  await fillFields({ 'What changes, in French': CHANGE_NOTE.fr, 'What changes, in English': CHANGE_NOTE.en });
}

test('a student who follows the link stays on Home', async () => {
  await renderAdmin({ role: 'student' });
  expect(screen.getByText('Your eligibility')).toBeOnTheScreen();
  expect(screen.queryByText('Rules admin')).toBeNull();
});

test('a draft survives a restart, and is not sent', async () => {
  const app = await renderEditedDraft();
  await app.restart({ path: 'rules/review' });

  expect(await screen.findByLabelText('Before: 60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now: 45')).toBeOnTheScreen();
  expect(app.server.state.ruleSet.version).toBe(1);
});

test('an invalid value is named beside its field and not saved', async () => {
  const app = await renderAdmin();
  await pressButtons(app, /^Milestones/, /60 block 1 credits/);
  await fillFields({ 'Credits required': '450' });
  await pressButtons(app, 'Save to the draft');

  expect(screen.getByText('Enter a number from 0 to 300.')).toBeOnTheScreen();
  await app.restart({ path: 'rules/review' });
  expect(await screen.findByText('Nothing to publish')).toBeOnTheScreen();
});

test('a storage error keeps the form and its values', async () => {
  const app = await renderAdmin();
  await pressButtons(app, /^Milestones/, /60 block 1 credits/);
  await fillFields({ 'Credits required': '45' });
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));
  await pressButtons(app, 'Save to the draft');

  expect(screen.getByText(/^Saving failed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Credits required')).toHaveDisplayValue('45');
});

test('a new aid entry is published with its condition and source', async () => {
  const app = await renderAdmin();
  await pressButtons(app, /^Aid entries/, 'Add an aid entry');
  await fillFields({
    Code: 'Aide vélo',
    'Title, in French': 'Prime vélo',
    'Title, in English': 'Bicycle grant',
    'Description, in French': 'Une prime.',
    'Description, in English': 'A grant.',
  });
  await app.user.press(screen.getByRole('radio', { name: 'Living' }));
  await pressButtons(app, 'Add a condition', 'Add a fact');
  await app.user.press(screen.getByRole('radio', { name: /You live in Brussels/ }));
  await pressButtons(app, 'Cite a source');
  await fillFields({ Search: 'DECREE OF 31 may' });
  await app.user.press(screen.getByRole('radio', { name: /Decree of 31 May/ }));
  await pressButtons(app, 'Save to the draft', 'Back');
  await fillChangeNote(app);
  await pressButtons(app, 'Publish now');

  expect(app.server.state.ruleSet.aidEntries.at(-1)).toEqual({
    code: 'aide_velo',
    category: 'living',
    title: { fr: 'Prime vélo', en: 'Bicycle grant' },
    description: { fr: 'Une prime.', en: 'A grant.' },
    deadline: null,
    warning: null,
    conditions: [{ anyOf: ['lives_in_brussels'] }],
    articleRef: null,
    sourceIds: ['amending_decree_2024'],
  });
});

test('publishing activates the version and ends the draft', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  await pressButtons(app, 'Publish now');

  expect(app.server.state.ruleSet).toMatchObject({ version: 2, changeNote: CHANGE_NOTE });
  expect(await screen.findByText('v2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review and publish' })).toBeNull();
});

describe('while a publication is in flight', () => {
  const RESPONSE_DELAY_MS = 8000;

  async function startPublication() {
    const app = await renderEditedDraft();
    await fillChangeNote(app);
    app.server.delayMs = RESPONSE_DELAY_MS;
    await pressButtons(app, 'Publish now');
    app.server.delayMs = 0;
    return app;
  }

  async function editMilestoneAgain(app) {
    await pressButtons(app, 'Close', 'Back', /^Milestones/, /45 block 1 credits/);
    await fillFields({ 'Credits required': '50' });
  }

  async function finishPublication(app) {
    expect(app.server.state.ruleSet.version).toBe(1);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(app.server.state.ruleSet.version).toBe(2);
  }

  test('a saved edit stays in the draft', async () => {
    const app = await startPublication();
    await editMilestoneAgain(app);
    await pressButtons(app, 'Save to the draft');
    await finishPublication(app);
    await app.restart({ path: 'rules/review' });

    expect(await screen.findByLabelText('Before: 45')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now: 50')).toBeOnTheScreen();
  });

  test('an open form stays open and can be saved', async () => {
    const app = await startPublication();
    await editMilestoneAgain(app);
    await finishPublication(app);
    expect(screen.queryByText(/^Discard/)).toBeNull();
    await pressButtons(app, 'Save to the draft');
    await app.restart({ path: 'rules/review' });

    expect(await screen.findByLabelText('Now: 50')).toBeOnTheScreen();
  });

  test.each([
    ['an edited note is kept', 'A later change', 'A later change'],
    ['an unchanged note is cleared', CHANGE_NOTE.en, ''],
  ])('%s', async (_, typedText, expectedText) => {
    const app = await startPublication();
    await fillFields({ 'What changes, in English': typedText });
    await finishPublication(app);
    await pressButtons(app, /^Milestones/, /45 block 1 credits/);
    await fillFields({ 'Credits required': '50' });
    await pressButtons(app, 'Save to the draft', 'Back', 'Review and publish', 'Publish version 3');

    expect(screen.getByLabelText('What changes, in English')).toHaveDisplayValue(expectedText);
  });
});

test('publishing requires the note in both languages', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  await fillFields({ 'What changes, in English': ' ' });
  await pressButtons(app, 'Publish now');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(app.server.state.ruleSet.version).toBe(1);
});

test('a failed publication keeps the draft and its note across a restart', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  app.server.setFault('serverError', 'POST /rulesets');
  await pressButtons(app, 'Publish now');
  expect(screen.getByText(/Your draft is kept/)).toBeOnTheScreen();

  await app.restart({ path: 'rules/review' });
  await pressButtons(app, 'Publish version 2');
  expect(screen.getByLabelText('What changes, in English')).toHaveDisplayValue(CHANGE_NOTE.en);
});

test('a publication whose response is lost leaves nothing to publish twice', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  app.server.setFault('lostResponse', 'POST /rulesets');
  await pressButtons(app, 'Publish now');
  expect(await screen.findByText('The draft is the same as version 2.')).toBeOnTheScreen();
});

test('a draft that was published with a lost response does not return after a later version', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  app.server.setFault('lostResponse', 'POST /rulesets');
  await pressButtons(app, 'Publish now');
  await screen.findByText('The draft is the same as version 2.');
  await act(async () =>
    app.server.publishRuleSet({ milestones: editBlockOneMilestone({ minCumulativeCredits: 60 }) }),
  );
  expect(await screen.findByText('The draft is the same as version 3.')).toBeOnTheScreen();
});

test('signing out warns that the draft would be lost', async () => {
  const app = await renderEditedDraft();
  await app.restart({ path: 'settings' });
  await pressButtons(app, 'Sign out');
  expect(await screen.findByText('1 change has not been sent')).toBeOnTheScreen();
});

test('after a 409 the draft is rebased and reviewed again', async () => {
  const app = await renderEditedDraft();
  await fillChangeNote(app);
  const { state } = app.server;
  state.ruleSet = { ...state.ruleSet, version: 2, milestones: editBlockOneMilestone({ afterEnrolments: 3 }) };
  await pressButtons(app, 'Publish now');

  expect(await screen.findByText('Version 2 was published meanwhile')).toBeOnTheScreen();
  await pressButtons(app, 'Publish version 3', 'Publish now');
  expect(findBlockOneMilestone(state.ruleSet)).toMatchObject({
    afterEnrolments: 3,
    minCumulativeCredits: 45,
  });
});

test('reverting a difference can be undone', async () => {
  const app = await renderEditedDraft();
  await pressButtons(app, 'Review and publish', /^Revert to the published version/);
  expect(screen.getByText('Nothing to publish')).toBeOnTheScreen();
  await pressButtons(app, 'Undo');
  expect(await screen.findByLabelText('Now: 45')).toBeOnTheScreen();
});

test('an earlier version starts a draft against the active one', async () => {
  const app = await renderAdmin();
  await act(async () =>
    app.server.publishRuleSet({ milestones: editBlockOneMilestone({ minCumulativeCredits: 45 }) }),
  );
  await pressButtons(app, /^Version history/, 'Start from version 1', 'Review and publish');

  expect(await screen.findByLabelText('Before: 45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now: 60')).toBeOnTheScreen();
});

test('an error of the server is shown beside its field until that field changes', async () => {
  const app = await renderAdmin({
    path: 'rules/entry/aidEntries?entryKey=student_job&errorPath=sourceIds.0&errorCode=unknown_source',
  });
  expect(await screen.findByText('This source no longer exists. Choose another.')).toBeOnTheScreen();
  await pressButtons(app, 'Cite a source');
  await app.user.press(screen.getByRole('radio', { name: /Decree of 31 May/ }));
  expect(screen.queryByText(/no longer exists/)).toBeNull();
});

test('an error within a list is shown beside its item', async () => {
  const app = await renderAdmin({ path: 'rules/entry/exemptions?entryKey=derogation' });
  await pressButtons(app, 'Add a condition', 'Save to the draft');
  expect(screen.getByText('Make a choice.')).toBeOnTheScreen();
});
