import type { Page } from '@playwright/test';

import { captureScreen, captureScreenEnd } from '@/e2e/support/capture-screen';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

const TEMPLATE_NAMES = ['Summit', 'Paper', 'Bars'];

// With Reduce Motion a sheet is at its final position after each change of viewport.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Saves the image that each template exports, as `screenshots/exports/<name>-<template>.png`. */
async function exportTemplates(page: Page, name: string) {
  for (const templateName of TEMPLATE_NAMES) {
    await pressControl(page, templateName, 'radio');
    const download = page.waitForEvent('download');
    await pressControl(page, 'Share');
    await (await download).saveAs(`screenshots/exports/${name}-${templateName.toLowerCase()}.png`);
  }
}

test('Premium stats', async ({ page }) => {
  await openApp(page, '/stats?data=sample&premium=1');
  await page.getByText('Best hours').waitFor();
  await captureScreen(page, 'stats-premium-week');

  await pressControl(page, 'Day', 'radio');
  await pressControl(page, 'Previous day');
  await captureScreen(page, 'stats-premium-day');

  await pressControl(page, 'Month', 'radio');
  await pressControl(page, 'Previous month');
  await pressControl(page, /^Wed 30 December/, 'radio');
  await captureScreen(page, 'stats-premium-month');

  await captureScreenEnd(page, 'stats-premium-year');
});

test('free stats', async ({ page }) => {
  await openApp(page, '/stats?data=sample');
  await page.getByText('current streak').waitFor();
  await captureScreen(page, 'stats-free-week');

  await captureScreenEnd(page, 'stats-free-end');

  await pressControl(page, 'Month, Premium', 'radio');
  await captureScreen(page, 'stats-free-month');
});

test('no sessions', async ({ page }) => {
  await openEmptyApp(page, '/stats');
  await page.getByText('No sessions yet').waitFor();
  await captureScreen(page, 'stats-empty');

  await pressControl(page, 'History');
  await captureScreen(page, 'history-empty');

  await pressControl(page, 'Back');
  await pressControl(page, 'Share card');
  await exportTemplates(page, 'empty');
});

test('history', async ({ page }) => {
  await openApp(page, '/history?data=sample');
  await captureScreen(page, 'history-list');

  await page
    .getByRole('button', { name: /, 25m$/ })
    .first()
    .click();
  await captureScreen(page, 'history-session');

  await pressControl(page, 'Delete session');
  await captureScreen(page, 'history-deleted');
});

test('achievements', async ({ page }) => {
  await openApp(page, '/achievements?data=sample');
  await captureScreen(page, 'achievements-grid');

  await pressControl(page, /^30-day streak/);
  await captureScreen(page, 'achievements-detail');
});

test('no achievements', async ({ page }) => {
  await openEmptyApp(page, '/achievements');
  await captureScreen(page, 'achievements-none');
});

test('share card', async ({ page }) => {
  await openApp(page, '/share?data=sample&premium=1');
  await captureScreen(page, 'share-card');
  await exportTemplates(page, 'week');
});

test('the longest subject name', async ({ page }) => {
  await openApp(page, '/subjects/chemistry?data=sample&premium=1');
  await page.getByLabel('Name', { exact: true }).fill('線形代数と微分方程式'.repeat(4));
  await pressControl(page, 'Save subject');

  await openApp(page, '/stats');
  await pressControl(page, 'Month', 'radio');
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressControl(page, 'Previous month');
  await page.getByText('Archived').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-longest-name');

  await pressControl(page, 'Share card');
  await exportTemplates(page, 'longest-name');
});
