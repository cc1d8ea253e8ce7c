import { AxeBuilder } from '@axe-core/playwright';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import { expect, test as e2eTest } from '../e2e/support/fixtures';

export { expect };

const MAX_FULL_HEIGHT = 3000;

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules concern a browser's keyboard focus, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = e2eTest.extend({
  /** Saves the screen, and its whole length too if it scrolls. Fails the test on an accessibility violation. */
  async capture({ page, viewport }, provide, testInfo) {
    await provide(async (name) => {
      const basePath = `screenshots/${testInfo.project.name}/${name}`;
      await page.waitForTimeout(2 * MOTION_DURATION_MS);
      await page.screenshot({ path: `${basePath}.png` });

      const hiddenHeight = await page.evaluate(measureHiddenHeight);
      if (hiddenHeight > 16) {
        await page.setViewportSize({
          ...viewport,
          height: Math.min(MAX_FULL_HEIGHT, viewport.height + hiddenHeight),
        });
        await page.waitForTimeout(MOTION_DURATION_MS);
        await page.screenshot({ path: `${basePath}.full.png` });
        await page.setViewportSize(viewport);
      }
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
