import { expect, test } from '../e2e/support/fixtures';
import { createRecords, LARGE_SIZE, USUAL_SIZE } from './records';
import { reportRepeatedTraces, reportTraces, traceTap } from './trace';

for (const size of [USUAL_SIZE, LARGE_SIZE]) {
  test(`${size.subjectCount} subjects, ${size.sessionCount} sessions`, async ({ page, openApp, t }) => {
    test.slow();
    await openApp({ records: createRecords(size), hasFakeTimers: false });
    const findControl = (role, name) => page.getByRole(role, { name }).first();
    const findButton = (name) => findControl('button', name);
    const findTab = (name) => findControl('tab', t(`tabs.${name}`));
    const goBack = () => findButton(t('actions.back')).click();

    async function reportFirstOpening(name, control) {
      reportTraces(`First opening of ${name}`, [await traceTap(page, control)]);
    }
    function reportRepeatedTap(name, ...controls) {
      return reportRepeatedTraces(name, (index) => traceTap(page, controls[index % controls.length]));
    }

    // Every tab stays mounted from here on, as in real use.
    for (const name of ['Courses', 'Study', 'Library', 'Statistics'])
      await reportFirstOpening(name, findTab(name));
    await reportRepeatedTap(
      'Statistics: change the period',
      findControl('tab', 'Month'),
      findControl('tab', 'Week'),
    );
    await reportRepeatedTap('Switch tab', findTab('Study'), findTab('Home'));
    await reportRepeatedTap(
      'Study: change the cycle count',
      findButton(/^Increase/),
      findButton(/^Decrease/),
    );

    await findTab('Courses').click();
    await reportFirstOpening('a subject', page.getByRole('button', { name: /^Course 1\b/ }).last());
    await reportRepeatedTap('Subject: tick a to-do', page.getByRole('checkbox').first());
    await findControl('radio', t('courses:status.passed')).click();
    await reportRepeatedTap(
      'Subject: save a result',
      findControl('radio', t('courses:status.validated')),
      findControl('radio', t('courses:status.passed')),
    );
    await goBack();

    await findTab('Home').click();
    for (const name of ['verdict:home.why', 'verdict:home.recovery', 'verdict:home.settings', 'path:title']) {
      await reportFirstOpening(t(name), findButton(t(name)));
      await goBack();
    }
    await reportFirstOpening('What-if', findButton(/^What if/i));
    await reportRepeatedTap('What-if: change a grade', findButton(/^Increase/));
    await expect(page.getByRole('textbox').first()).not.toHaveValue('');
    await reportFirstOpening('the scenarios', findButton(t('whatIf:scenarios.open')));
    await goBack();
    await reportFirstOpening('the minimum to pass', findButton(t('whatIf:minimum.open')));
  });
}
