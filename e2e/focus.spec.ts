import { expect, openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';
import { holdStepper, startFirstSession } from '@/e2e/support/timer';

test('a newcomer’s one-minute session is still saved after a restart', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Dark', 'radio');
  await pressControl(page, 'Continue');
  await page.getByLabel('Name', { exact: true }).fill('Chemistry');
  await pressControl(page, 'Start studying');
  await pressControl(page, 'Timer settings');
  await holdStepper(page, 'Decrease Focus', '1 min');
  await pressControl(page, 'Back');
  await startFirstSession(page);

  await page.clock.fastForward('01:00');
  await expect(page.getByText('Session complete')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('1 session today')).toBeVisible();
  await openApp(page, '/subjects');
  await expect(page.getByRole('button', { name: 'Chemistry, 1 session, 1m' })).toBeVisible();
});

test('a running timer survives a restart', async ({ page }) => {
  await openEmptyApp(page);
  await startFirstSession(page);
  await page.clock.fastForward('15:00');

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^09:\d\d$/);
});

test('120:00 fits inside the ring on the narrowest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() => localStorage.setItem('switchback.timer', '{"workMin":120}'));
  await openEmptyApp(page);

  const digits = page.getByRole('timer');
  await expect(digits).toHaveText('120:00');
  const widthRatio = await digits.evaluate(
    (element) => element.scrollWidth / (element.parentElement?.clientWidth ?? 0),
  );
  expect(widthRatio).toBeLessThan(0.78);
});
