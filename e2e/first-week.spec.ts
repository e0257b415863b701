import type { Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chooseRestoreFile, downloadFile } from './support/backup';
import { pickImportFile } from './support/pick-import-file';
import { test as baseTest, expect, openApp, pressControl } from './support/test';
import { startFirstSession } from './support/timer';

const LETTER_BODY = 'One week down. Keep climbing.';

let dataDirectory: string;

// Every test launches the same browser profile, so it starts with the previous test's data.
const test = baseTest.extend({
  context: async ({ playwright, launchOptions }, runTest) => {
    const profileDirectory = path.join(dataDirectory, 'profile');
    const context = await playwright.chromium.launchPersistentContext(
      profileDirectory,
      launchOptions,
    );
    await runTest(context);
    await context.close();
  },
});

test.describe.configure({ mode: 'serial' });

test.beforeAll(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'switchback-first-week-'));
});

test.afterAll(() => rm(dataDirectory, { recursive: true }));

function getBackupPath() {
  return path.join(dataDirectory, 'backup.zip');
}

/** `localTime` is a winter time such as `2027-01-11T09:00`. */
async function launchAppAt(page: Page, localTime: string, tabName?: string) {
  await page.clock.setSystemTime(new Date(`${localTime}:00+01:00`));
  await openApp(page);
  if (tabName) await pressControl(page, tabName, 'tab');
}

async function completeWorkPhase(page: Page) {
  await page.clock.fastForward('25:00');
  await expect(page.getByLabel('1 session today')).toBeVisible();
}

async function gradeCard(page: Page, gradeName: string) {
  await pressControl(page, 'Show answer');
  await pressControl(page, gradeName);
}

async function saveDeck(page: Page, name: string) {
  await pressControl(page, 'New deck');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await pressControl(page, 'Save deck');
  await pressControl(page, 'Back');
}

test('Monday: onboarding selects the first subject', async ({ page }) => {
  await launchAppAt(page, '2027-01-11T09:00');
  await pressControl(page, 'Continue');
  await page.getByLabel('Name', { exact: true }).fill('Spanish');

  await pressControl(page, 'Start studying');

  await expect(page.getByRole('button', { name: 'Subject: Spanish' })).toBeVisible();
});

test('Monday: an imported file becomes a deck of due cards', async ({ page }) => {
  await launchAppAt(page, '2027-01-11T09:10', 'Cards');
  await pressControl(page, 'Import cards');
  await pickImportFile(page, 'Nouns.csv', 'el sol,the sun\nla luna,the moon');

  await pressControl(page, 'Import 2 cards');
  await page.getByRole('button', { name: 'Review now' }).waitFor();

  await launchAppAt(page, '2027-01-11T09:15', 'Cards');
  await expect(page.getByRole('button', { name: /^Nouns, 2 due/ })).toBeVisible();
});

test('Monday: the first session earns a badge', async ({ page }) => {
  await launchAppAt(page, '2027-01-11T10:00');
  await startFirstSession(page);

  await completeWorkPhase(page);

  await openApp(page, '/achievements');
  await expect(page.getByLabel(/^First session\. Earned on 11 January 2027/i)).toBeVisible();
});

test('Monday: grading every card ends the review', async ({ page }) => {
  await launchAppAt(page, '2027-01-11T11:00', 'Cards');
  await pressControl(page, /^Nouns/);
  await pressControl(page, 'Review 2 due');

  await gradeCard(page, 'Good, 1 day');
  await gradeCard(page, 'Easy, 3 days');

  await expect(page.getByText('All caught up')).toBeVisible();
});

test('Tuesday: only the card graded Good is due again', async ({ page }) => {
  await launchAppAt(page, '2027-01-12T12:00', 'Cards');
  await pressControl(page, /^Nouns/);

  await pressControl(page, 'Review 1 due');
  await gradeCard(page, 'Good, 3 days');

  await expect(page.getByText('All caught up')).toBeVisible();
});

test('Tuesday: a session that ends while the app is closed extends the streak', async ({
  page,
}) => {
  await launchAppAt(page, '2027-01-12T13:00');
  await pressControl(page, 'Skip');
  await pressControl(page, 'Start');

  await launchAppAt(page, '2027-01-12T15:00');

  await expect(page.getByLabel('2 day streak')).toBeVisible();
});

test('Tuesday: a new exam starts the climb', async ({ page }) => {
  await launchAppAt(page, '2027-01-12T16:00', 'Goals');
  await pressControl(page, 'New exam');
  await page.getByLabel('Name', { exact: true }).fill('Spanish oral');
  await pressControl(page, 'Choose a date');
  await pressControl(page, 'Friday 22 January 2027', 'radio');

  await pressControl(page, 'Save exam');

  await expect(page.getByRole('img', { name: /^The climber is 0%/ })).toBeVisible();
});

test('Wednesday: a third day of study makes a streak of 3', async ({ page }) => {
  await launchAppAt(page, '2027-01-13T09:00');
  await pressControl(page, 'Skip');
  await pressControl(page, 'Start');

  await completeWorkPhase(page);

  await expect(page.getByLabel('3 day streak')).toBeVisible();
});

test('Wednesday: a letter is sealed until Sunday', async ({ page }) => {
  await launchAppAt(page, '2027-01-13T20:00', 'More');
  await pressControl(page, /^Diary/);
  await pressControl(page, 'Write a letter');
  await page.getByLabel('Title', { exact: true }).fill('For Sunday');
  await page.getByLabel('Letter', { exact: true }).fill(LETTER_BODY);
  await pressControl(page, 'Choose a date');
  await pressControl(page, 'Sunday 17 January 2027', 'radio');

  await pressControl(page, 'Seal letter');
  await pressControl(page, 'Seal it');

  await expect(page.getByText('Sealed until 17 January 2027')).toBeVisible();
});

test('Thursday: a fourth deck opens the Paywall', async ({ page }) => {
  await launchAppAt(page, '2027-01-14T09:00', 'Cards');
  await saveDeck(page, 'Verbs');
  await saveDeck(page, 'Idioms');

  await pressControl(page, 'New deck');

  await expect(page).toHaveURL('/paywall?reason=decks');
});

test('Thursday: a purchase allows the fourth deck', async ({ page }) => {
  await launchAppAt(page, '2027-01-14T09:30', 'Cards');
  await pressControl(page, 'New deck');
  await pressControl(page, /^Monthly/, 'radio');

  await pressControl(page, 'Buy for $2.99 a month');
  await saveDeck(page, 'Numbers');

  await expect(page.getByRole('button', { name: /^Numbers/ })).toBeVisible();
});

test('Friday: Month stats hold every session', async ({ page }) => {
  await launchAppAt(page, '2027-01-15T09:00', 'Stats');

  await pressControl(page, 'Month', 'radio');

  await expect(page.getByLabel('January 2027: 1h 15m')).toBeVisible();
});

test('Sunday: the climber is halfway', async ({ page }) => {
  await launchAppAt(page, '2027-01-17T09:00', 'Goals');

  await pressControl(page, /^Spanish oral/);

  await expect(page.getByRole('img', { name: /^The climber is 50%/ })).toBeVisible();
});

test('Sunday: the letter opens', async ({ page }) => {
  await launchAppAt(page, '2027-01-17T10:00', 'More');
  await pressControl(page, /^Diary/);
  await pressControl(page, /^Open, A letter has arrived/);

  await pressControl(page, 'Break the seal');

  await expect(page.getByText(LETTER_BODY)).toBeVisible();
});

test.describe('after the monthly plan has lapsed', () => {
  test('the fourth deck stays and a fifth opens the Paywall', async ({ page }) => {
    await launchAppAt(page, '2027-02-14T09:00', 'Cards');
    await expect(page.getByText(/^Go Premium/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Numbers/ })).toBeVisible();

    await pressControl(page, 'New deck');

    await expect(page).toHaveURL('/paywall?reason=decks');
  });

  test('the export is still free', async ({ page }) => {
    await launchAppAt(page, '2027-02-14T10:00', 'More');
    await pressControl(page, /^Export data/);

    const download = await downloadFile(page, 'Export everything');

    await download.saveAs(getBackupPath());
    expect(download.suggestedFilename()).toMatch(/2027-02-14\.zip$/);
  });

  test('Delete all data returns to onboarding', async ({ page }) => {
    await launchAppAt(page, '2027-02-14T11:00', 'More');
    await pressControl(page, 'Delete all data');
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');

    await pressControl(page, 'Delete everything');

    await expect(page).toHaveURL('/onboarding');
  });

  test('a restore brings the week back', async ({ page }) => {
    await launchAppAt(page, '2027-02-14T12:00');
    await pressControl(page, 'Restore from export');
    await chooseRestoreFile(page, getBackupPath());

    await pressControl(page, 'Restore this export');

    await expect(page.getByRole('heading', { name: 'Focus' })).toBeVisible();
    for (const [url, expectedName] of Object.entries({
      '/subjects': 'Spanish, 3 sessions, 1h 15m',
      '/cards': /^Numbers/,
      '/goals': /^Spanish oral/,
      '/diary': /For Sunday/,
    })) {
      await openApp(page, url);
      await expect(page.getByRole('button', { name: expectedName })).toBeVisible();
    }
  });
});
