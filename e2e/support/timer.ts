import type { Page } from '@playwright/test';

import { pressControl } from './test';

export async function startFirstSession(page: Page) {
  await pressControl(page, 'Start');
  await pressControl(page, 'Turn on notifications');
}
