import { BACKUP_FIXTURE_PATH, chooseRestoreFile } from '@/e2e/support/backup';
import { captureScreen } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

test('export with sample data', async ({ page }) => {
  await openApp(page, '/export?data=sample');
  await captureScreen(page, 'backup-export');

  // The database worker gets no further request, which holds the export at its start.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await pressControl(page, 'Export everything');
  await captureScreen(page, 'backup-export-progress');
});

test('export with no data', async ({ page }) => {
  await openEmptyApp(page, '/export');
  await captureScreen(page, 'backup-export-empty');
});

test('restore', async ({ page }) => {
  await openApp(page, '/restore?data=sample');
  await captureScreen(page, 'backup-restore');

  const buffer = Buffer.from('PK\x03\x04');
  await chooseRestoreFile(page, { name: 'export.zip', mimeType: 'application/zip', buffer });
  await captureScreen(page, 'backup-restore-damaged');

  await chooseRestoreFile(page, BACKUP_FIXTURE_PATH);
  await captureScreen(page, 'backup-restore-preview');

  await pressControl(page, 'Restore this export');
  await captureScreen(page, 'backup-restore-confirmation');
});

test('delete all data', async ({ page }) => {
  await openApp(page, '/delete-data?data=sample&premium=1');
  await page.getByRole('group', { name: '4 subjects' }).waitFor();
  await captureScreen(page, 'backup-delete');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'backup-delete-confirmed');
});
