import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('onboarding', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'onboarding-welcome');

  await pressControl(page, 'Continue');
  await captureScreen(page, 'onboarding-subject');
});

test('not found', async ({ page }) => {
  await openEmptyApp(page, '/no/such/page');
  await captureScreen(page, 'launch-not-found');
});

test.describe('database failure', () => {
  test.use({ expectedConsoleErrors: /./ });

  test('database locked by another tab', async ({ page, context }) => {
    await openApp(await context.newPage());
    await openApp(page);
    await captureScreen(page, 'launch-database-failure');
  });
});
