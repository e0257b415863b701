import type { Page } from '@playwright/test';

import { pressControl } from './test';

/** Presses "Add wallpaper" and answers the file chooser with `file`. */
export async function pickWallpaper(page: Page, file: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add wallpaper');
  await (await fileChooser).setFiles(file);
}

/** Taps a corner of the clock, which the sheet covers in neither orientation. */
export async function tapClock(page: Page) {
  await page.getByRole('button', { name: 'Clock options' }).click({ position: { x: 8, y: 120 } });
}
