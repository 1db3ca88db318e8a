import { test as baseTest, expect } from '@playwright/test';

const START_TIME = '2027-01-09T07:00:00Z';

/**
 * Fails on any page error or console error. The page's clock moves only when the test advances it,
 * so the speed of the machine cannot change a result.
 */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    await page.clock.install({ time: 0 });
    await page.clock.pauseAt(START_TIME);

    await runTest(page);

    expect(errors, 'page errors and console errors').toEqual([]);
  },
});
