import { test as baseTest, expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

export { expect };

/** A Sunday morning in the configured time zone. The clock runs on from it. */
export const START_TIME = new Date('2027-01-10T09:41:00+01:00');

/** Every test starts at `START_TIME`, and fails on a console problem or a request that leaves the app. */
export const test = baseTest.extend<{ expectedConsoleErrors: RegExp | null }>({
  expectedConsoleErrors: [null, { option: true }],
  page: async ({ page, baseURL, expectedConsoleErrors }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      // A development build also prints react-native-web's deprecation warnings about libraries.
      const isProblem =
        message.type() === 'error' || (message.type() === 'warning' && !process.env.PREVIEW_URL);
      if (isProblem && !expectedConsoleErrors?.test(message.text())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL ?? ''))
        problems.push(`Request: ${url}`);
    });
    await page.clock.install({ time: START_TIME });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

type Role = Parameters<Page['getByRole']>[0];

/** Presses a control, then waits long enough that the next press is not a double tap. */
export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

/** Opens `url` and waits for the first screen. */
export async function openApp(page: Page, url = '/') {
  await page.goto(url);
  await page.getByRole('button').first().waitFor({ timeout: 90_000 });
}

/** Opens `url` in an app that has finished onboarding and has no data. */
export async function openEmptyApp(page: Page, url = '/') {
  await page.goto('/favicon.ico');
  await page.evaluate(() => localStorage.setItem('switchback.app', '{"onboarded":true}'));
  await openApp(page, url);
}
