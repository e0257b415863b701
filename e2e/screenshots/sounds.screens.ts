import { captureScreen } from '@/e2e/support/capture-screen';
import { openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('sounds for a free user', async ({ page }) => {
  await openEmptyApp(page, '/sounds');
  await pressControl(page, 'Nature', 'switch');
  await captureScreen(page, 'sounds-free');
});

test('sounds with Premium', async ({ page }) => {
  await openEmptyApp(page, '/sounds?premium=1');
  await pressControl(page, 'Rain café', 'switch');
  await captureScreen(page, 'sounds-premium');

  await pressControl(page, 'Back');
  await captureScreen(page, 'sounds-on-focus');
});
