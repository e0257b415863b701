import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

const LONGEST_TITLE = '線形代数と微分方程式'.repeat(8);

test('a delivered letter, from the list to the page', async ({ page }) => {
  await openApp(page, '/diary?data=sample');
  await page.getByText('A letter has arrived').waitFor();
  await captureScreen(page, 'diary-list');

  await pressControl(page, /^Open, A letter has arrived/);
  await captureScreen(page, 'diary-delivered');

  await pressControl(page, 'Break the seal');
  await page.getByText('Since you wrote this').waitFor();
  await captureScreen(page, 'diary-letter');
});

test('no letters, and the letter form', async ({ page }) => {
  await openEmptyApp(page, '/diary');
  await captureScreen(page, 'diary-empty');

  await pressControl(page, 'Write a letter');
  await captureScreen(page, 'diary-form-empty');

  await page.getByLabel('Title', { exact: true }).fill(LONGEST_TITLE);
  await pressControl(page, 'Seal letter');
  await captureScreen(page, 'diary-form-errors');
});

test('a letter with the longest title, from sealing to opening', async ({ page }) => {
  await openEmptyApp(page, '/diary/new');
  await page.getByLabel('Title', { exact: true }).fill(LONGEST_TITLE);
  await page.getByLabel('Letter', { exact: true }).fill('ابدأ بخطوة صغيرة. '.repeat(40));
  await pressControl(page, 'In a month', 'radio');
  await pressControl(page, 'Seal letter');
  await captureScreen(page, 'diary-form-confirmation');

  await pressControl(page, 'Seal it');
  await page.waitForTimeout(2000);
  await captureScreen(page, 'diary-sealed');

  await page.clock.setSystemTime(new Date('2027-02-10T09:00:00+01:00'));
  await openApp(page, page.url());
  await pressControl(page, 'Break the seal');
  await page.getByText('Since you wrote this').waitFor();
  await captureScreen(page, 'diary-letter-longest-title');
});

test('a draft with exam shortcuts', async ({ page }) => {
  await openApp(page, '/diary?data=sample');
  await pressControl(page, 'New letter');
  await page.getByLabel('Title', { exact: true }).fill('Read this before the final');
  await page
    .getByLabel('Letter', { exact: true })
    .fill('Dear future me,\n\nBreathe. You know this.');
  await pressControl(page, 'Chemistry final', 'radio');
  await captureScreen(page, 'diary-form');

  await pressControl(page, 'Close');
  await captureScreen(page, 'diary-list-draft');
});

test('the daily reminder', async ({ page }) => {
  await openEmptyApp(page, '/reminder');
  await captureScreen(page, 'reminder-off');

  await pressControl(page, 'Remind me to study', 'switch');
  await pressControl(page, 'Not now');
  await captureScreen(page, 'reminder-not-allowed');

  await pressControl(page, 'Turn on');
  await captureScreen(page, 'reminder-on');
});

test('a sealed letter and its deletion', async ({ page }) => {
  await openApp(page, '/diary/graduation?data=sample');
  await pressControl(page, 'Turn on');
  await captureScreen(page, 'diary-sealed-link');

  await pressControl(page, 'Delete letter');
  await captureScreen(page, 'diary-delete');
});
