import { expect, openApp, openEmptyApp, pressControl, test } from './support/test';

test('breaking the seal shows the letter', async ({ page }) => {
  await openApp(page, '/diary?data=sample');
  await pressControl(page, /^Open, A letter has arrived/);

  await pressControl(page, 'Break the seal');

  await expect(page.getByText(/one switchback at a time/).last()).toBeVisible();
});

test('a typed draft survives a reload', async ({ page }) => {
  await openEmptyApp(page, '/diary/new');
  await page.getByLabel('Letter', { exact: true }).pressSequentially('Keep going.');

  await page.reload();

  await expect(page.getByLabel('Letter', { exact: true })).toHaveValue('Keep going.', {
    timeout: 30_000,
  });
});

test('a sealed letter arrives when its date comes', async ({ page }) => {
  await openApp(page, '/diary/exam-morning?data=sample');
  await expect(page.getByText('Sealed until 2 February 2027')).toBeVisible();

  await page.clock.fastForward(23 * 24 * 60 * 60 * 1000);

  await expect(page.getByRole('button', { name: 'Break the seal' })).toBeVisible();
});
