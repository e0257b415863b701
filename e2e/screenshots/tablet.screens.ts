import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, pressControl, test } from '@/e2e/support/test';

const TABLET_VIEWPORTS = [{ width: 820, height: 1180 }];

test('the study screens on a tablet', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await captureScreen(page, 'tablet-focus', TABLET_VIEWPORTS);

  await pressControl(page, 'Cards', 'tab');
  await captureScreen(page, 'tablet-cards', TABLET_VIEWPORTS);

  await pressControl(page, 'Review all');
  await pressControl(page, 'Show answer');
  await captureScreen(page, 'tablet-review', TABLET_VIEWPORTS);

  await pressControl(page, 'Close');
  await pressControl(page, 'More', 'tab');
  await captureScreen(page, 'tablet-more', TABLET_VIEWPORTS);

  await pressControl(page, /^Free plan/);
  await captureScreen(page, 'tablet-paywall', TABLET_VIEWPORTS);
});
