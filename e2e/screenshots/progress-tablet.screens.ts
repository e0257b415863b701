import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';
import { tapClock } from '@/e2e/support/wallpapers';

const TABLET_VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 768, height: 1024 },
];

// With Reduce Motion the climber is at its final position in every capture.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('stats, achievements and the share card on a tablet', async ({ page }) => {
  await openApp(page, '/stats?data=sample&premium=1');
  await page.getByText('Best hours').waitFor();
  await captureScreen(page, 'stats-premium-week', TABLET_VIEWPORTS);

  await pressControl(page, 'Achievements');
  await captureScreen(page, 'achievements-grid', TABLET_VIEWPORTS);

  await pressControl(page, 'Back');
  await pressControl(page, 'Share card');
  await captureScreen(page, 'share-card', TABLET_VIEWPORTS);
});

test('goals and the diary on a tablet', async ({ page }) => {
  await openApp(page, '/goals?data=sample');
  await page.getByText('Chemistry final').waitFor();
  await captureScreen(page, 'goals-list', TABLET_VIEWPORTS);

  await pressControl(page, /^Chemistry final/);
  await captureScreen(page, 'goals-detail', TABLET_VIEWPORTS);

  await pressControl(page, 'Back');
  await pressControl(page, /^Diary/);
  await captureScreen(page, 'diary-list', TABLET_VIEWPORTS);
});

test('clock options on a tablet', async ({ page }) => {
  await openEmptyApp(page, '/clock');
  await tapClock(page);
  await captureScreen(page, 'clock-options', TABLET_VIEWPORTS);
});
