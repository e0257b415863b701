import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('subjects with sample data', async ({ page }) => {
  await openApp(page, '/subjects?data=sample');
  await captureScreen(page, 'subjects-list');

  await pressControl(page, /^Biology/);
  await page.getByLabel('Name', { exact: true }).fill('Calculus');
  await captureScreen(page, 'subjects-form-duplicate');

  await pressControl(page, 'Delete subject');
  await captureScreen(page, 'subjects-archive-offer');
});

test('no subjects, then the longest name', async ({ page }) => {
  await openEmptyApp(page, '/subjects');
  await captureScreen(page, 'subjects-empty');

  await pressControl(page, 'New subject');
  await page.getByLabel('Name', { exact: true }).fill('線形代数と微分方程式'.repeat(4));
  await pressControl(page, 'Save subject');
  await captureScreen(page, 'subjects-longest-name');
});
