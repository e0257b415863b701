import { expectAccessible } from './support/expect-accessible';
import { pickImportFile } from './support/pick-import-file';
import { openApp, openEmptyApp, pressControl, test } from './support/test';
import { startFirstSession } from './support/timer';

const SAMPLE_DATA_PATHS = [
  '/',
  '/timer-settings',
  '/subjects',
  '/subjects/biology',
  '/cards',
  '/decks/mechanisms',
  '/decks/mechanisms/edit',
  '/more',
];
const EMPTY_APP_PATHS = ['/cards', '/import', '/paywall', '/privacy', '/no/such/page'];

for (const path of SAMPLE_DATA_PATHS) {
  test(`${path} with sample data is accessible`, async ({ page }) => {
    await openApp(page, `${path}?data=sample`);
    await page.waitForLoadState('networkidle');

    await expectAccessible(page);
  });
}

for (const path of EMPTY_APP_PATHS) {
  test(`${path} without data is accessible`, async ({ page }) => {
    await openEmptyApp(page, path);
    await page.waitForLoadState('networkidle');

    await expectAccessible(page);
  });
}

test('both onboarding steps are accessible', async ({ page }) => {
  await openApp(page);
  await expectAccessible(page);

  await pressControl(page, 'Continue');
  await expectAccessible(page);
});

test('a running timer is accessible', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await startFirstSession(page);

  await expectAccessible(page);
});

test('a sheet is accessible', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await pressControl(page, /^Subject:/);

  await expectAccessible(page);
});

test('a dialog is accessible', async ({ page }) => {
  await openApp(page, '/decks/mechanisms?data=sample');
  await pressControl(page, 'Deck options');
  await pressControl(page, 'Delete deck');

  await expectAccessible(page);
});

test('a card form with errors is accessible', async ({ page }) => {
  await openApp(page, '/card/new?deckId=mechanisms&data=sample');
  await pressControl(page, 'Save');

  await expectAccessible(page);
});

test('search results are accessible', async ({ page }) => {
  await openApp(page, '/search?data=sample');
  await page.getByRole('searchbox').fill('protein');
  await page.getByRole('button', { name: /^What does the ribosome/ }).waitFor();

  await expectAccessible(page);
});

test('both sides of a review card are accessible', async ({ page }) => {
  await openApp(page, '/review?data=sample');
  await page.getByRole('button', { name: 'Show answer' }).waitFor();
  await expectAccessible(page);

  await pressControl(page, 'Show answer');
  await expectAccessible(page);
});

test('the preview, format and result of an import are accessible', async ({ page }) => {
  await openEmptyApp(page, '/import');
  await pickImportFile(page, 'Latin.csv', 'aqua,water\nignis,fire\nterra,');
  await expectAccessible(page);

  await pressControl(page, /^Format/);
  await expectAccessible(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Import 2 cards');
  await expectAccessible(page);
});
