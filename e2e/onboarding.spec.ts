import { expect, openApp, pressControl, test } from '@/e2e/support/test';

test('skipping the first subject opens Focus', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Continue');

  await pressControl(page, 'Skip for now');

  await expect(page.getByRole('button', { name: 'Subject: No subject' })).toBeVisible();
});
