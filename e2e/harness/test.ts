import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails when the app throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors.map((error) => error.stack || error.message)).toEqual([]);
  },
});
