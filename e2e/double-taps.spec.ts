import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

import { expect, openApp, openEmptyApp, pressControl, test } from './support/test';

/** Taps one point twice, and lets the app render the result of the first tap in between. */
async function doubleTap(page: Page, control: Locator) {
  // With the clock paused, the taps are a double tap however slow the machine is.
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a double tap on Close leaves one screen', async ({ page }) => {
  await openApp(page, '/more?data=sample');
  await pressControl(page, /^Subjects/);
  await pressControl(page, /^Biology/);

  await doubleTap(page, getButton(page, 'Close'));

  await expect(page).toHaveURL('/subjects');
});

test('a double tap on Save does not switch to the tab beneath it', async ({ page }) => {
  await openApp(page, '/exams/chemistry-final/edit?data=sample');

  await doubleTap(page, getButton(page, 'Save exam'));

  await expect(page.getByRole('tab', { name: 'Focus' })).toHaveAttribute('aria-selected', 'true');
});

test('both taps count on a stepper', async ({ page }) => {
  await openEmptyApp(page, '/timer-settings');

  await doubleTap(page, getButton(page, 'Increase Focus'));

  await expect(page.getByText('27 min')).toBeVisible();
});
