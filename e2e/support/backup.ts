import type { Page } from '@playwright/test';

import { pressControl } from './test';

export const BACKUP_FIXTURE_PATH = 'tests/fixtures/backup-v1.zip';

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

export async function chooseRestoreFile(page: Page, file: ChosenFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, /^Choose (another )?file$/);
  await (await fileChooser).setFiles(file);
}

export async function downloadFile(page: Page, controlName: string | RegExp) {
  const download = page.waitForEvent('download');
  await pressControl(page, controlName);
  return download;
}
