import type { Page } from '@playwright/test';

import { CLOCK_THEMES } from '@/constants/clock-themes';
import {
  captureScreen,
  DESIGN_PHONE,
  LANDSCAPE_PHONE,
  LARGE_PHONE,
  SMALL_PHONE,
} from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, START_TIME, test } from '@/e2e/support/test';
import { pickWallpaper, tapClock } from '@/e2e/support/wallpapers';
import { MINUTE_MS } from '@/lib/time/units';

const VIEWPORTS = [
  SMALL_PHONE,
  { width: 568, height: 320 },
  LANDSCAPE_PHONE,
  LARGE_PHONE,
  DESIGN_PHONE,
];

async function openClockWithTimer(page: Page) {
  await openApp(page, '/?data=sample&premium=1');
  await pressControl(page, 'Start');
  await pressControl(page, 'Turn on notifications');
  await pressControl(page, 'Flip clock');
  await page.getByRole('button', { name: 'Pause timer' }).waitFor();
}

test('every clock theme', async ({ page }) => {
  await openEmptyApp(page, '/clock?premium=1');
  for (const [themeId, { name }] of Object.entries(CLOCK_THEMES)) {
    await tapClock(page);
    await pressControl(page, name, 'radio');
    await tapClock(page);
    await captureScreen(page, `clock-theme-${themeId}`, [LANDSCAPE_PHONE, DESIGN_PHONE]);
  }
});

test('clock options, a wallpaper and dimming', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await tapClock(page);
  await captureScreen(page, 'clock-options', VIEWPORTS);

  await pickWallpaper(page, 'assets/images/icon.png');
  await pressControl(page, '24-hour time', 'switch');
  await pressControl(page, 'Paper', 'radio');
  await captureScreen(page, 'clock-wallpaper', VIEWPORTS);

  await pressControl(page, 'Dim the clock', 'switch');
  await tapClock(page);
  await captureScreen(page, 'clock-dimmed', [DESIGN_PHONE]);
});

test('the timer on the clock', async ({ page }) => {
  await openClockWithTimer(page);
  await captureScreen(page, 'clock-timer', VIEWPORTS);

  await page.clock.fastForward(25 * MINUTE_MS);
  await captureScreen(page, 'clock-phase-end', VIEWPORTS);
});

test('frames of a flip', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openEmptyApp(page, '/clock');
  await page.clock.pauseAt(START_TIME.getTime() + 19 * MINUTE_MS - 50);
  await page.clock.runFor(250);
  for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
    await page.clock.runFor(64);
    await page.screenshot({ path: `screenshots/844x390/clock-flip-${frameIndex}.png` });
  }
});
