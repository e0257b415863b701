import type { Page } from '@playwright/test';

type Viewport = { width: number; height: number };

const DESIGN_VIEWPORT = { width: 390, height: 844 };
const PORTRAIT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  DESIGN_VIEWPORT,
];
const SETTLE_DURATION_MS = 350;

/** Saves the current state in both themes at each size, as `screenshots/<width>x<height>/<name>-<theme>.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports: Viewport[] = PORTRAIT_VIEWPORTS,
) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}x${viewport.height}/${name}-${colorScheme}.png`,
      });
    }
  }
}
