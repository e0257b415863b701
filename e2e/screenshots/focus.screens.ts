import { captureScreen, captureScreenEnd } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';
import { holdStepper, startFirstSession } from '@/e2e/support/timer';

test('a session with sample data', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await startFirstSession(page);
  await page.clock.fastForward('08:36');
  await captureScreen(page, 'focus-running');

  await pressControl(page, 'Pause');
  await captureScreen(page, 'focus-paused');

  await pressControl(page, /^Subject:/);
  await captureScreen(page, 'focus-subject-picker');
  await pressControl(page, 'Close');

  await pressControl(page, 'Skip');
  await captureScreen(page, 'focus-skipped');

  await page.clock.fastForward('00:10');
  await captureScreenEnd(page, 'focus-end');
});

test('a first session', async ({ page }) => {
  await openEmptyApp(page);
  await captureScreen(page, 'focus-empty');

  await pressControl(page, 'Start');
  await captureScreen(page, 'focus-permission');

  await pressControl(page, 'Not now');
  await captureScreen(page, 'focus-notifications-off');

  await page.clock.fastForward('25:00');
  await page.getByText('Achievement earned').waitFor();
  await captureScreen(page, 'focus-complete');
});

test('settings, then the longest session', async ({ page }) => {
  await openEmptyApp(page, '/timer-settings');
  await captureScreen(page, 'timer-settings');

  await captureScreenEnd(page, 'timer-settings-end');

  await pressControl(page, '90 / 20', 'radio');
  await holdStepper(page, 'Increase Focus', '120 min');
  await pressControl(page, 'Back');
  await captureScreen(page, 'focus-longest');
});
