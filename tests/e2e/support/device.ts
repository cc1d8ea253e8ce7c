import { writeLocalAccount } from '@/services/auth/localAccount';
import { writePreferences } from '@/services/device/preferences';
import { TEXT_STYLES } from '@/theme/tokens';

import { createMemoryStorage, createStorageTokenStore } from '../../../dev/fakes/memoryStorage';

const DEFAULT_NOW = '2027-01-10T10:00:00+01:00';
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const CLASSIC_INSETS = { top: 20, bottom: 0 };

/** Browsers ignore the system text size, so this applies each text style's largest scale. */
const LARGE_TEXT_CSS = Object.entries(TEXT_STYLES)
  .map(
    ([name, { fontSize, lineHeight, maxScale }]) =>
      `.text-${name}:not([data-testid=tab-label]) { font-size: ${fontSize * maxScale}px !important; line-height: ${lineHeight * maxScale}px !important }`,
  )
  .join('\n');

async function createStoredEntries({ account, language, themeName }) {
  const values = new Map();
  const storage = createMemoryStorage(values);
  await writePreferences(storage, { language, theme: themeName });
  if (account) {
    await writeLocalAccount(storage, { user: account.user });
    await createStorageTokenStore(storage).write(account.token);
  }
  return [...values];
}

/** Shifts `Date.now` alone. Playwright's clock also replaces timers and `performance.now` with slower ones. */
function shiftDate(page, now) {
  return page.addInitScript(
    (offsetMs) => {
      const getRealTime = Date.now;
      Date.now = () => getRealTime() + offsetMs;
    },
    Date.parse(now) - Date.now(),
  );
}

/** Makes `page` a phone of `account` (signed out if absent), and opens `path` on it. */
export async function launchApp(
  page,
  {
    stack,
    account,
    path = '/',
    now = DEFAULT_NOW,
    language = 'en',
    themeName = 'dark',
    hasLargeText = false,
    hasFakeTimers = true,
  },
) {
  const session = await page.context().newCDPSession(page);
  const insets = page.viewportSize().height > 700 ? NOTCHED_INSETS : CLASSIC_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // A preview served by Metro would otherwise reload when a file changes during the test.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await (hasFakeTimers ? page.clock.install({ time: new Date(now) }) : shiftDate(page, now));
  await page.addInitScript(
    ({ apiUrl, entries, fontScale, css }) => {
      window.jalonApiUrl = apiUrl;
      window.jalonFontScale = fontScale;
      // A reload keeps what the app has stored.
      if (localStorage.length === 0) entries.forEach(([key, value]) => localStorage.setItem(key, value));
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    },
    {
      apiUrl: stack.apiUrl,
      entries: await createStoredEntries({ account, language, themeName }),
      fontScale: hasLargeText ? 2 : 1,
      css: hasLargeText ? LARGE_TEXT_CSS : '',
    },
  );
  await page.goto(`${process.env.PREVIEW_URL}${path}`);
}
