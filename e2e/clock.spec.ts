import { expect, openApp, openEmptyApp, pressControl, test } from './support/test';
import { pickWallpaper, tapClock } from './support/wallpapers';

test('a wallpaper is still selected after a reload', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await tapClock(page);
  await pickWallpaper(page, 'assets/images/icon.png');
  await expect(page.getByRole('radio', { name: 'Wallpaper 1' })).toBeChecked();

  await openApp(page, '/clock');
  await tapClock(page);

  await expect(page.getByRole('radio', { name: 'Wallpaper 1' })).toBeChecked();
});

test('a file that is not a photo is refused', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await tapClock(page);

  await pickWallpaper(page, 'assets/sounds/chime.wav');

  await expect(page.getByText('Couldn’t open that photo. Try another one.')).toBeVisible();
});

test('the last option and the exit are reachable on a small phone in landscape', async ({
  page,
}) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openEmptyApp(page, '/clock');
  await tapClock(page);

  await pressControl(page, 'Dim the clock', 'switch');
  await pressControl(page, 'Close clock');

  await expect(page.getByRole('heading', { name: 'Focus' })).toBeVisible();
});

test('dragging the options down closes them', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await tapClock(page);

  await page.getByRole('heading', { name: 'Theme' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 15 });
  await page.mouse.up();

  await expect(page.getByRole('radiogroup', { name: 'Theme' })).toBeHidden();
});

test('the options close when they are dragged completely out of view', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await pressControl(page, 'Clock options');

  await page.getByRole('heading', { name: 'Theme' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 1200, { steps: 15 });
  await page.mouse.up();

  await expect(page.getByRole('radiogroup', { name: 'Theme' })).toBeHidden();
});
