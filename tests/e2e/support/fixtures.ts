import { test as base, expect } from '@playwright/test';

import { i18n } from '@/i18n';

import { createAccount } from './accounts';
import { launchApp } from './device';
import { startServerStack } from './serverStack';

export { expect };

export interface AppOptions {
  language: 'fr' | 'en';
  themeName: 'dark' | 'light';
  hasLargeText: boolean;
  /** For a test that changes what all users share, or that kills the API. */
  hasOwnStack: boolean;
}

export const test = base.extend({
  language: ['en', { option: true }],
  themeName: ['dark', { option: true }],
  hasLargeText: [false, { option: true }],
  hasOwnStack: [false, { option: true }],

  getSharedStack: [
    async ({}, provide) => {
      let stack;
      await provide(async () => (stack ??= await startServerStack()));
      await stack?.stop();
    },
    { scope: 'worker' },
  ],

  async stack({ getSharedStack, hasOwnStack }, provide) {
    const stack = await (hasOwnStack ? startServerStack() : getSharedStack());
    await provide(stack);
    if (hasOwnStack) await stack.stop();
  },

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),

  async openApp({ page, stack, language, themeName, hasLargeText }, provide) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(async ({ records, role, isSignedIn = true, ...launchOptions } = {}) => {
      const account = isSignedIn ? await createAccount(stack, { records, role, language }) : undefined;
      await launchApp(page, { stack, account, language, themeName, hasLargeText, ...launchOptions });
      return account;
    });
    expect(pageErrors).toEqual([]);
  },
});
