import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('decks, a deck and search', async ({ page }) => {
  await openApp(page, '/cards?data=sample');
  await captureScreen(page, 'cards-tab');

  await pressControl(page, /^Mechanisms/);
  await captureScreen(page, 'cards-deck');

  await pressControl(page, 'Deck options');
  await captureScreen(page, 'cards-deck-options');

  await pressControl(page, 'Delete deck');
  await captureScreen(page, 'cards-deck-deletion');

  await pressControl(page, 'Cancel');
  await pressControl(page, 'Search this deck');
  await page.getByRole('searchbox').fill('protein');
  await captureScreen(page, 'cards-search-empty');

  await pressControl(page, 'Search all decks');
  await captureScreen(page, 'cards-search');

  await page.getByRole('button', { name: /^What does the ribosome/ }).click();
  await captureScreen(page, 'cards-form-edit');

  await pressControl(page, /^Move to deck/);
  await captureScreen(page, 'cards-deck-picker');
});

test('a review from first card to summary', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await pressControl(page, 'Start');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Cards', 'tab');
  await pressControl(page, /^Mechanisms/);
  await pressControl(page, /^Review \d+ due/);
  await captureScreen(page, 'review-question');

  await pressControl(page, 'Show answer');
  await captureScreen(page, 'review-answer');

  await pressControl(page, /^Again/);
  for (let remainingCount = 11; remainingCount > 0; remainingCount -= 1) {
    await pressControl(page, 'Show answer');
    await pressControl(page, /^Good/);
  }
  await captureScreen(page, 'review-summary');

  await pressControl(page, 'Done');
  await captureScreen(page, 'cards-deck-caught-up');
});

test('no decks, then the longest text', async ({ page }) => {
  await openEmptyApp(page, '/cards');
  await captureScreen(page, 'cards-empty');

  await pressControl(page, 'New deck');
  await page.getByLabel('Name', { exact: true }).fill('線形代数と微分方程式'.repeat(8));
  await captureScreen(page, 'cards-deck-form');

  await pressControl(page, 'Save deck');
  await captureScreen(page, 'cards-deck-empty');

  await pressControl(page, 'Add card');
  const front = 'ما هي عاصمة المغرب؟ '.repeat(50);
  await page.getByLabel('Front', { exact: true }).fill(front);
  await page.getByRole('textbox', { name: 'Back' }).fill('Rabat is its capital. '.repeat(45));
  await pressControl(page, 'Save and add another');
  await page.clock.fastForward(5000);
  await captureScreen(page, 'cards-form-new');

  await page.getByLabel('Front', { exact: true }).fill(front);
  await pressControl(page, 'Save');
  await captureScreen(page, 'cards-form-duplicate');

  await pressControl(page, 'Close');
  await captureScreen(page, 'cards-form-discard');

  await pressControl(page, 'Discard');
  await pressControl(page, 'Review 1 due');
  await pressControl(page, 'Show answer');
  await captureScreen(page, 'review-longest');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await captureScreen(page, 'cards-tab-longest');
});

test('search and review with no cards', async ({ page }) => {
  await openEmptyApp(page, '/search');
  await captureScreen(page, 'cards-search-no-cards');

  await openApp(page, '/review');
  await captureScreen(page, 'review-no-cards');
});
