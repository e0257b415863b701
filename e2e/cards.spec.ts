import type { Page } from '@playwright/test';

import { expect, openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

async function startReviewOfNewCard(page: Page, back: string) {
  await openEmptyApp(page, '/cards');
  await pressControl(page, 'New deck');
  await page.getByLabel('Name', { exact: true }).fill('Capitals');
  await pressControl(page, 'Save deck');
  await pressControl(page, 'Add card');
  await page.getByRole('textbox', { name: 'Front' }).fill('Morocco');
  await page.getByRole('textbox', { name: 'Back' }).fill(back);
  await pressControl(page, 'Save');
  await pressControl(page, 'Review 1 due');
}

test('a card written and reviewed keeps its schedule after a restart', async ({ page }) => {
  await startReviewOfNewCard(page, 'Rabat');
  await pressControl(page, 'Show answer');
  await pressControl(page, 'Easy, 3 days');

  await page.goto('/cards');

  await expect(page.getByText('No subject · next in 3 days')).toBeVisible();
});

test('a double click on "Show answer" gives no grade', async ({ page }) => {
  await startReviewOfNewCard(page, 'Rabat');

  await page
    .getByRole('button', { name: 'Show answer' })
    .dblclick({ position: { x: 20, y: 20 }, delay: 20 });

  await expect(page.getByRole('button', { name: 'Again, 10 min' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('the grades stay on screen below a long answer', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startReviewOfNewCard(page, 'Rabat is its capital. '.repeat(45));

  await pressControl(page, 'Show answer');

  await expect(page.getByRole('button', { name: 'Good, 1 day' })).toBeInViewport({ ratio: 1 });
});

test('saving a card without a back moves the focus to that field', async ({ page }) => {
  await openApp(page, '/cards?data=sample');
  await pressControl(page, /^Mechanisms/);
  await pressControl(page, 'Add card');
  await page.getByLabel('Front', { exact: true }).fill('Acid');

  await pressControl(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Back' })).toBeFocused();
});
