import { expect, openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('a purchase from More is still there after a reload', async ({ page }) => {
  await openEmptyApp(page, '/more');
  await pressControl(page, /^Free plan/);
  await pressControl(page, 'Buy for $19.99 a year');
  await expect(page).toHaveURL('/more');

  await openApp(page, '/more?store=offline');

  await expect(page.getByText('Valid until 10 January 2028')).toBeVisible();
});

test('a double click on Buy closes only the Paywall', async ({ page }) => {
  await openEmptyApp(page, '/sounds');
  await pressControl(page, 'Lo-fi, Premium');

  await page.getByRole('button', { name: 'Buy for $19.99 a year' }).dblclick();

  await expect(page.getByRole('switch', { name: 'Lo-fi' })).toBeVisible();
});

test('Restore purchases can be pressed before any toast has shown', async ({ page }) => {
  await openEmptyApp(page, '/paywall');

  await pressControl(page, 'Restore purchases');

  await expect(page.getByText(/^Nothing to restore/)).toBeVisible();
});
