import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

type Viewport = {
  width: number;
  height: number;
  insets?: Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;
};

// `insets` is the safe area of the iPhone of each size.
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20 } };
export const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
export const DESIGN_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const LANDSCAPE_PHONE = {
  width: 844,
  height: 390,
  insets: { left: 47, right: 47, bottom: 21 },
};

// `DESIGN_PHONE` is last, so that a test continues at its initial size.
const PORTRAIT_VIEWPORTS = [SMALL_PHONE, LARGE_PHONE, DESIGN_PHONE];
const POLL_INTERVAL_MS = 200;
const MAX_ATTEMPT_COUNT = 12;
const MAX_SCROLL_DISTANCE = 3000;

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

async function applyViewport(page: Page, { width, height, insets = {} }: Viewport) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function saveScreenshots(page: Page, name: string, { width, height }: Viewport) {
  const outputDirectory = `screenshots/${width}x${height}`;
  await mkdir(outputDirectory, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const screenshot = await takeStableScreenshot(page);
    await writeFile(`${outputDirectory}/${name}-${colorScheme}.png`, screenshot);
  }
}

/** Saves the current state in both themes at each size, as `screenshots/<width>x<height>/<name>-<theme>.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports: Viewport[] = PORTRAIT_VIEWPORTS,
) {
  for (const viewport of viewports) {
    await applyViewport(page, viewport);
    await saveScreenshots(page, name, viewport);
  }
}

/** Like `captureScreen`, with the page scrolled to its end at each size. */
export async function captureScreenEnd(page: Page, name: string) {
  for (const viewport of PORTRAIT_VIEWPORTS) {
    await applyViewport(page, viewport);
    // The scroll range is final only once the layout is stable.
    await takeStableScreenshot(page);
    await page.mouse.move(viewport.width / 2, viewport.height / 2);
    await page.mouse.wheel(0, MAX_SCROLL_DISTANCE);
    await saveScreenshots(page, name, viewport);
  }
}
