import type { Page } from '@playwright/test';

import { pressControl } from './test';

export async function startFirstSession(page: Page) {
  await pressControl(page, 'Start');
  await pressControl(page, 'Turn on notifications');
}

/** Holds a stepper's button until the stepper shows `expectedText`. */
export async function holdStepper(page: Page, name: string, expectedText: string) {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await page.getByText(expectedText, { exact: true }).waitFor();
  await page.mouse.up();
}
