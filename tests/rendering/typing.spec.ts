import { expect, test } from '../e2e/support/fixtures';
import { createLetter } from '../support/factories';
import { createRecords, USUAL_SIZE } from './records';
import { REPEAT_COUNT, reportRepeatedTraces, traceTasks } from './trace';

async function reportKeystroke(page, name) {
  const input = page.getByRole('textbox').first();
  await input.click();
  await reportRepeatedTraces(name, () => traceTasks(page, () => page.keyboard.press('a')));
  await expect(input).toHaveValue(new RegExp(`a{${REPEAT_COUNT}}`));
}

test('year editor', async ({ page, openApp }) => {
  await openApp({ records: createRecords(USUAL_SIZE), path: '/path/year', hasFakeTimers: false });
  await reportKeystroke(page, 'Year editor: keystroke');
});

for (const characterCount of [2000, 19_000]) {
  test(`letter of ${characterCount} characters`, async ({ page, openApp }) => {
    const letter = createLetter({ body: ''.padEnd(characterCount, 'Je sollicite une dérogation. ') });
    await openApp({
      records: [...createRecords(USUAL_SIZE), { type: 'letter', entity: letter }],
      path: `/plan/letters/${letter.id}/text`,
      hasFakeTimers: false,
    });
    await reportKeystroke(page, 'Letter editor: keystroke');
  });
}
