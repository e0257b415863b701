import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

import { pressControl } from './test';

/** Answers the import screen's file picker. */
export async function pickImportFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}
