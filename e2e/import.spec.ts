import { readFile } from 'node:fs/promises';

import { pickImportFile } from '@/e2e/support/pick-import-file';
import { expect, openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('a new user pastes cards and reviews the first', async ({ page }) => {
  await openEmptyApp(page, '/cards');
  await pressControl(page, 'Import cards');

  await page.getByLabel('Or paste text').fill('el sol\tthe sun\nla luna\tthe moon');
  await pressControl(page, 'Preview cards');
  await pressControl(page, 'Import 2 cards');
  await pressControl(page, 'Review now');
  await pressControl(page, 'Show answer');

  await expect(page.getByText('the sun', { exact: true })).toBeVisible();
});

test('an exported deck has nothing new for that deck', async ({ page }) => {
  await openApp(page, '/decks/mechanisms?data=sample');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Deck options');
  await pressControl(page, /^Export/);
  const bytes = await readFile(await (await download).path());

  await openApp(page, '/import?deckId=mechanisms');
  await pickImportFile(page, 'Mechanisms.txt', bytes);

  await expect(page.getByText('No cards to add')).toBeVisible();
  await expect(page.getByText('Already in the deck').first()).toBeVisible();
});

test('cancelling a large import leaves no deck', async ({ page }) => {
  await openEmptyApp(page, '/import');
  const rows = Array.from({ length: 100_000 }, (_, index) => `term ${index},meaning`);
  await pickImportFile(page, 'Dictionary.csv', rows.join('\n'));

  await page.getByRole('button', { name: 'Import 100,000 cards' }).click();
  await pressControl(page, 'Cancel');
  await expect(page.getByText('Import cancelled. Nothing was added.')).toBeVisible();

  await openApp(page, '/cards');
  await expect(page.getByText(/^No decks yet/)).toBeVisible();
});
