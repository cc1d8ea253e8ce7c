import { reportResult } from '../../benchmarks/measure';
import { createSampleHistory } from '../../dev/sampleHistory';
import { expect, test } from '../e2e/support/fixtures';
import { createAtRiskYears } from '../fixtures/paths';
import {
  createLetter,
  createProfile,
  createSubject,
  createTodo,
  DEFAULT_NOW,
  toTypedEntities,
} from '../support/factories';

const SETTLE_MS = 600;
const REPEAT_COUNT = 5;
const FRAME_BUDGET_MS = 16;

function createRecords({ subjectCount, sessionCount }) {
  const years = createAtRiskYears();
  const subjects = Array.from({ length: subjectCount }, (_, index) =>
    createSubject({ yearId: years[1].id, name: `Course ${index + 1}`, credits: 1, examDate: '2027-06-10' }),
  );
  return toTypedEntities({
    profile: [createProfile()],
    year: years,
    subject: subjects,
    todo: subjects.map(({ id }) => createTodo({ subjectId: id })),
    session: createSampleHistory({ now: DEFAULT_NOW, subjects, sessionCount, dayCount: 700 }),
  });
}

/**
 * Resolves to the CPU time of the longest main-thread task that follows `interact`: JavaScript, or the
 * browser's layout and paint. CPU time, unlike elapsed time, excludes the wait for a busy processor.
 */
async function measureLongestTaskMs(page, interact) {
  const browser = page.context().browser();
  await page.waitForTimeout(SETTLE_MS);
  await browser.startTracing(page, { categories: ['disabled-by-default-devtools.timeline'] });
  await interact();
  await page.waitForTimeout(SETTLE_MS);
  const { traceEvents } = JSON.parse(await browser.stopTracing());
  const mainThreadIds = traceEvents
    .filter(({ args }) => args?.name === 'CrRendererMain')
    .map(({ tid }) => tid);
  const tasks = traceEvents.filter(({ name, tid }) => name === 'RunTask' && mainThreadIds.includes(tid));
  return Math.max(...tasks.map(({ tdur = 0 }) => tdur)) / 1000;
}

async function measureTapMs(page, control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return measureLongestTaskMs(page, () => page.mouse.click(x + width / 2, y + height / 2));
}

function reportLongestTask(name, durationMs) {
  reportResult(`${name} (longest task)`, durationMs, 'ms', FRAME_BUDGET_MS);
}

async function reportMedian(name, measureMs) {
  const durations = [];
  for (let index = 0; index < REPEAT_COUNT; index++) durations.push(await measureMs(index));
  reportLongestTask(name, durations.sort((first, second) => first - second)[Math.floor(REPEAT_COUNT / 2)]);
}

async function reportKeystroke(page, name) {
  const input = page.getByRole('textbox').first();
  await input.click();
  await reportMedian(name, () => measureLongestTaskMs(page, () => page.keyboard.press('a')));
  await expect(input).toHaveValue(new RegExp(`a{${REPEAT_COUNT}}`));
}

for (const size of [
  { subjectCount: 8, sessionCount: 300 },
  { subjectCount: 25, sessionCount: 3000 },
]) {
  test(`${size.subjectCount} subjects, ${size.sessionCount} sessions`, async ({ page, openApp, t }) => {
    await openApp({ records: createRecords(size) });
    const findControl = (role, name) => page.getByRole(role, { name }).first();
    const findTab = (name) => findControl('tab', t(`tabs.${name}`));

    async function reportFirstTap(name, control) {
      reportLongestTask(name, await measureTapMs(page, control));
    }
    function reportRepeatedTap(name, ...controls) {
      return reportMedian(name, (index) => measureTapMs(page, controls[index % controls.length]));
    }

    for (const name of ['Courses', 'Study', 'Library', 'Statistics'])
      await reportFirstTap(`First opening of ${name}`, findTab(name));
    await reportRepeatedTap(
      'Statistics: change the period',
      findControl('tab', 'Month'),
      findControl('tab', 'Week'),
    );
    await reportRepeatedTap('Switch tab', findTab('Study'), findTab('Home'));
    await reportRepeatedTap(
      'Study: change the cycle count',
      findControl('button', /^Increase/),
      findControl('button', /^Decrease/),
    );

    await findTab('Courses').click();
    await reportFirstTap(
      'First opening of a subject',
      page.getByRole('button', { name: /^Course 1\b/ }).last(),
    );
    await reportRepeatedTap('Subject: tick a to-do', page.getByRole('checkbox').first());
    await findControl('button', t('actions.back')).click();

    await findTab('Home').click();
    await reportFirstTap('First opening of What-if', findControl('button', /^What if/i));
    await reportRepeatedTap('What-if: change a grade', findControl('button', /^Increase/));
    await expect(page.getByRole('textbox').first()).not.toHaveValue('');
  });
}

test('year editor', async ({ page, openApp }) => {
  await openApp({ records: createRecords({ subjectCount: 8, sessionCount: 300 }), path: '/path/year' });
  await reportKeystroke(page, 'Year editor: keystroke');
});

for (const characterCount of [2000, 19_000]) {
  test(`letter of ${characterCount} characters`, async ({ page, openApp }) => {
    const letter = createLetter({ body: ''.padEnd(characterCount, 'Je sollicite une dérogation. ') });
    await openApp({
      records: [...createRecords({ subjectCount: 8, sessionCount: 300 }), { type: 'letter', entity: letter }],
      path: `/plan/letters/${letter.id}/text`,
    });
    await reportKeystroke(page, 'Letter editor: keystroke');
  });
}
