import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails a test on a console error, an uncaught exception or a request that leaves loopback. */
export const test = baseTest.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
      await page.route(
        (url) => url.hostname !== '127.0.0.1',
        (route) => {
          problems.push(`Request outside loopback: ${route.request().url()}`);
          return route.abort();
        },
      );

      await runTest(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
