import { reportResult } from '../../benchmarks/measure';
import { createSampleHistory } from '../../dev/sampleHistory';
import { expect, test } from '../e2e/support/fixtures';
import { createAtRiskYears } from '../fixtures/paths';
import { createProfile, createSubject, createTodo, DEFAULT_NOW, toTypedEntities } from '../support/factories';

const SETTLE_MS = 600;
const REPEAT_COUNT = 5;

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

/** Returns a function that taps a control and resolves to the milliseconds of JavaScript that follow. */
async function createTapTimer(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  async function readScriptMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'ScriptDuration').value;
  }
  return async (control) => {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    await page.waitForTimeout(SETTLE_MS);
    const scriptMsBefore = await readScriptMs();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(SETTLE_MS);
    return (await readScriptMs()) - scriptMsBefore;
  };
}

for (const size of [
  { subjectCount: 8, sessionCount: 300 },
  { subjectCount: 25, sessionCount: 3000 },
]) {
  test(`${size.subjectCount} subjects, ${size.sessionCount} sessions`, async ({ page, openApp, t }) => {
    await openApp({ records: createRecords(size) });
    const timeTap = await createTapTimer(page);
    const findControl = (role, name) => page.getByRole(role, { name }).first();
    const findTab = (name) => findControl('tab', t(`tabs.${name}`));

    async function reportFirstTap(name, control) {
      reportResult(name, await timeTap(control), 'ms');
    }
    async function reportRepeatedTap(name, ...controls) {
      const durations = [];
      for (let index = 0; index < REPEAT_COUNT; index++)
        durations.push(await timeTap(controls[index % controls.length]));
      reportResult(
        name,
        durations.sort((first, second) => first - second)[Math.floor(REPEAT_COUNT / 2)],
        'ms',
        16,
      );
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
