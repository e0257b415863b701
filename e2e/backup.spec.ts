import { readFile } from 'node:fs/promises';

import { BACKUP_FIXTURE_PATH, chooseRestoreFile, downloadFile } from './support/backup';
import { expect, openApp, openEmptyApp, pressControl, test } from './support/test';

test('an export brings everything back after Delete all data', async ({ page }) => {
  await openApp(page, '/delete-data?data=sample');
  const download = await downloadFile(page, /^Export a copy first/);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressControl(page, 'Delete everything');

  await pressControl(page, 'Restore from export');
  await chooseRestoreFile(page, await download.path());
  await pressControl(page, 'Restore this export');

  await expect(page.getByRole('heading', { name: 'Focus' })).toBeVisible();
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^Subjects/);
  await expect(page.getByRole('button', { name: /^Biology, \d+ sessions/ })).toBeVisible();
});

test('a restore from More lands on Focus and survives a relaunch', async ({ page }) => {
  await openEmptyApp(page, '/more');
  await pressControl(page, 'Restore from export');
  await chooseRestoreFile(page, BACKUP_FIXTURE_PATH);
  await pressControl(page, 'Restore this export');
  await pressControl(page, 'Replace');
  await expect(page.getByRole('heading', { name: 'Focus' })).toBeVisible();

  await openApp(page, '/subjects');

  await expect(page.getByText('Biology')).toBeVisible();
});

test('sessions download as a CSV file', async ({ page }) => {
  await openApp(page, '/export?data=sample');

  const download = await downloadFile(page, /^Sessions as CSV/);

  expect(download.suggestedFilename()).toBe('Switchback-sessions-2027-01-10.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^"Biology",2026-\d\d-\d\d,/m);
});
