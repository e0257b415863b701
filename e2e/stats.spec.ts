import { readFileSync } from 'node:fs';

import { expect, openApp, pressControl, test } from '@/e2e/support/test';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('deleting a session in History lowers the total on Stats', async ({ page }) => {
  await openApp(page, '/stats?data=sample');
  await pressControl(page, 'Day', 'radio');
  await expect(page.getByLabel('Today: 50m')).toBeVisible();

  await pressControl(page, 'History');
  await page
    .getByRole('button', { name: /, 25m$/ })
    .first()
    .click();
  await pressControl(page, 'Delete session');
  await pressControl(page, 'Back');

  await expect(page.getByLabel('Today: 25m')).toBeVisible();
});

test('History loads earlier days as it scrolls', async ({ page }) => {
  await openApp(page, '/history?data=sample');
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('November 2026').first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('the Share Card downloads as a 1080 × 1350 image', async ({ page }) => {
  await openApp(page, '/share?data=sample');
  await page.getByRole('radio', { name: 'Summit' }).waitFor();
  const download = page.waitForEvent('download');

  await pressControl(page, 'Share');

  const png = readFileSync(await (await download).path());
  expect([png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1350,
  ]);
});
