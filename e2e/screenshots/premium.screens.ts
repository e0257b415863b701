import { captureScreen, captureScreenEnd } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

const BUY_YEARLY = 'Buy for $19.99 a year';

test('Paywall: offer, nothing to restore and success', async ({ page }) => {
  await openEmptyApp(page, '/paywall?reason=decks');
  await captureScreen(page, 'paywall-offer');
  await captureScreenEnd(page, 'paywall-offer-end');

  await pressControl(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');

  await pressControl(page, BUY_YEARLY);
  await captureScreen(page, 'paywall-success');
});

for (const mode of ['offline', 'unavailable']) {
  test(`Paywall: store ${mode}`, async ({ page }) => {
    await openEmptyApp(page, `/paywall?store=${mode}`);
    await captureScreen(page, `paywall-${mode}`);
  });
}

for (const mode of ['refuse', 'cancel']) {
  test(`Paywall: store in ${mode} mode`, async ({ page }) => {
    await openEmptyApp(page, `/paywall?reason=sounds&store=${mode}`);
    await pressControl(page, BUY_YEARLY);
    await captureScreen(page, `paywall-${mode}`);
  });
}

test('Paywall: slow store', async ({ page }) => {
  await openEmptyApp(page, '/paywall?reason=stats&store=slow');
  await captureScreen(page, 'paywall-loading');

  await page.clock.fastForward(20_000);
  await pressControl(page, BUY_YEARLY);
  await captureScreen(page, 'paywall-buying');
});

test('Paywall: a purchase that times out', async ({ page }) => {
  await openEmptyApp(page, '/paywall?store=slow');
  await page.clock.fastForward(20_000);
  await pressControl(page, BUY_YEARLY);
  await page.clock.fastForward(30_000);
  await page.getByText(/^The store took too long/).waitFor();
  await captureScreen(page, 'paywall-timeout');
});

test('Paywall: already Premium', async ({ page }) => {
  await openEmptyApp(page, '/paywall?premium=1');
  await captureScreen(page, 'paywall-already-premium');

  await captureScreenEnd(page, 'paywall-end');
});

test('the end of More with Premium', async ({ page }) => {
  await openApp(page, '/more?data=sample&premium=1');
  await captureScreen(page, 'more-premium');

  await captureScreenEnd(page, 'more-end');
});

test('More, support and privacy', async ({ page }) => {
  await openApp(page, '/more?data=sample');
  await captureScreen(page, 'more');

  await pressControl(page, 'Contact support');
  await captureScreen(page, 'more-support');

  await pressControl(page, 'Close');
  await pressControl(page, 'Privacy');
  await captureScreen(page, 'more-privacy');
});
