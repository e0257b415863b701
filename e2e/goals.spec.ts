import type { Page } from '@playwright/test';

import { expect, openApp, pressControl, test } from '@/e2e/support/test';

// The sample's Chemistry final is 62% of the way, which is this point of the 390-wide artwork.
const EXPECTED_CLIMBER_X = 250;

async function getClimberX(page: Page) {
  const box = await page.getByTestId('climber').last().boundingBox();
  return box && Math.round((box.x + box.width / 2) / 10) * 10;
}

test('the climber walks up the trail to its position', async ({ page }) => {
  await openApp(page, '/goals?data=sample');
  await page.getByRole('button', { name: /^Chemistry final/ }).click();
  await page.getByRole('img', { name: /^The climber/ }).waitFor();

  expect(await getClimberX(page)).not.toBe(EXPECTED_CLIMBER_X);
  await expect.poll(() => getClimberX(page)).toBe(EXPECTED_CLIMBER_X);
});

test('with Reduce Motion the climber starts at its position', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await openApp(page, '/exams/chemistry-final?data=sample');
  await page.getByRole('img', { name: /^The climber/ }).waitFor();

  expect(await getClimberX(page)).toBe(EXPECTED_CLIMBER_X);
});

test('every mountain has its own gradient id', async ({ page }) => {
  await openApp(page, '/goals?data=sample');
  const gradients = page.locator('linearGradient');
  await expect(gradients).toHaveCount(3);

  const ids = await gradients.evaluateAll((elements) => elements.map(({ id }) => id));

  expect(new Set(ids).size).toBe(3);
});

test('an exam opens Focus with its subject', async ({ page }) => {
  await openApp(page, '/goals?data=sample');
  await pressControl(page, /^Biology paper 2/);

  await pressControl(page, 'Focus on Biology');

  await expect(page.getByRole('tab', { name: 'Focus' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: /Subject.*Biology/ })).toBeVisible();
});

test('a card missed in Exam review comes up before the exam', async ({ page }) => {
  await openApp(page, '/exams/chemistry-final?data=sample');
  await pressControl(page, 'Exam review, 2 cards aren’t due before the exam');

  await pressControl(page, 'Show answer');
  await pressControl(page, /^Missed/);
  await pressControl(page, 'Close');

  await expect(page.getByText('1 card isn’t due before the exam')).toBeVisible();
});
