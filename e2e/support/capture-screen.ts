import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

type Viewport = { width: number; height: number; safeAreaInsets?: { top: number; bottom: number } };

// The insets are those of the iPhone of each size. The design size is last, so a test continues at it.
const PORTRAIT_VIEWPORTS = [
  { width: 320, height: 568, safeAreaInsets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, safeAreaInsets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } },
];
const POLL_INTERVAL_MS = 200;
const MAX_ATTEMPT_COUNT = 12;

/** Returns the first screenshot that equals the previous one, or the last of `MAX_ATTEMPT_COUNT`. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

/** Saves the current state in both themes at each size, as `screenshots/<width>x<height>/<name>-<theme>.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports: Viewport[] = PORTRAIT_VIEWPORTS,
) {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, safeAreaInsets = {} } of viewports) {
    const outputDirectory = `screenshots/${width}x${height}`;
    await mkdir(outputDirectory, { recursive: true });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const screenshot = await takeStableScreenshot(page);
      await writeFile(`${outputDirectory}/${name}-${colorScheme}.png`, screenshot);
    }
  }
}

/** Scrolls at the smallest size, whose end offset also reaches the end at the larger sizes. */
export async function scrollToEnd(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 3000);
}
