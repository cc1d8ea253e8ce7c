import { getMedian, reportResult } from '../../benchmarks/measure';

const SETTLE_MS = 600;
/** Without a delay, Chromium handles the press and the release in one task, which no finger can cause. */
const PRESS_DURATION_MS = 80;
const FRAME_BUDGET_MS = 16;
export const REPEAT_COUNT = 5;

/**
 * Resolves to the CPU time of each main-thread task that follows `interact`: JavaScript, or the browser's
 * layout and paint. CPU time, unlike elapsed time, excludes the wait for a busy processor.
 */
export async function traceTasks(page, interact) {
  const browser = page.context().browser();
  await page.waitForTimeout(SETTLE_MS);
  await browser.startTracing(page, { categories: ['disabled-by-default-devtools.timeline'] });
  await interact();
  await page.waitForTimeout(SETTLE_MS);
  const { traceEvents } = JSON.parse(await browser.stopTracing());
  const mainThreadIds = traceEvents
    .filter(({ args }) => args?.name === 'CrRendererMain')
    .map(({ tid }) => tid);
  return traceEvents
    .filter(({ name, tid }) => name === 'RunTask' && mainThreadIds.includes(tid))
    .map(({ tdur = 0 }) => tdur / 1000);
}

export async function traceTap(page, control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return traceTasks(page, () =>
    page.mouse.click(x + width / 2, y + height / 2, { delay: PRESS_DURATION_MS }),
  );
}

/** Prints the medians of the longest task and of the sum, which includes deferred renders and animations. */
export function reportTraces(name, traces) {
  const totalMs = getMedian(traces.map((durations) => durations.reduce((sum, duration) => sum + duration)));
  const longestMs = getMedian(traces.map((durations) => Math.max(...durations)));
  reportResult(`${name} (longest task, of ${totalMs.toFixed(0)} ms)`, longestMs, 'ms', FRAME_BUDGET_MS);
}

export async function reportRepeatedTraces(name, createTrace) {
  const traces = [];
  for (let index = 0; index < REPEAT_COUNT; index++) traces.push(await createTrace(index));
  reportTraces(name, traces);
}
