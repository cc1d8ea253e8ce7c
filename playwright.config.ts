import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { AppOptions } from './tests/e2e/support/fixtures';

process.env.TZ = 'Europe/Brussels';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig<AppOptions>({
  globalSetup: './tests/e2e/support/servePreview.ts',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Brussels',
    launchOptions: {
      executablePath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { language: 'en' } },
    { name: 'rendering', testDir: 'tests/rendering', use: { language: 'en' } },
    { name: 'dark-fr', testDir: 'tests/screenshots', use: { language: 'fr', deviceScaleFactor: 2 } },
    {
      name: 'light-en',
      testDir: 'tests/screenshots',
      use: { language: 'en', themeName: 'light', deviceScaleFactor: 2 },
    },
    {
      name: 'small-large-text',
      testDir: 'tests/screenshots',
      use: {
        language: 'fr',
        hasLargeText: true,
        viewport: { width: 320, height: 568 },
        deviceScaleFactor: 2,
      },
    },
  ],
});
