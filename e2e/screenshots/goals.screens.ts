import type { Page } from '@playwright/test';

import { captureScreen, captureScreenEnd } from '@/e2e/support/capture-screen';
import { expect, openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';

// With Reduce Motion the climber is at its final position in every capture.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function reopenAppOn(page: Page, date: string) {
  await page.clock.setSystemTime(new Date(`${date}T09:41:00+01:00`));
  await openApp(page, page.url());
}

test('goals with sample data', async ({ page }) => {
  await openApp(page, '/goals?data=sample');
  await page.getByText('Chemistry final').waitFor();
  await captureScreen(page, 'goals-list');

  await captureScreenEnd(page, 'goals-list-end');

  await pressControl(page, /^Chemistry final/);
  await captureScreen(page, 'goals-detail');
  await captureScreenEnd(page, 'goals-detail-end');

  await pressControl(page, 'Edit exam');
  await captureScreen(page, 'goals-form-edit');

  await pressControl(page, 'Delete exam');
  await captureScreen(page, 'goals-delete');
});

test('the exam form', async ({ page }) => {
  await openEmptyApp(page, '/goals');
  await captureScreen(page, 'goals-empty');

  await pressControl(page, 'New exam');
  await pressControl(page, 'Save exam');
  await captureScreen(page, 'goals-form-errors');

  await pressControl(page, 'Choose a date');
  await pressControl(page, 'Wednesday 20 January 2027', 'radio');
  await pressControl(page, /^Wed 20 January 2027/);
  await captureScreen(page, 'goals-form-days');

  await pressControl(page, /choose month and year/);
  await captureScreen(page, 'goals-form-years');
});

test('the mountain from the first day until after the exam', async ({ page }) => {
  await openEmptyApp(page, '/exams/new');
  await page.getByLabel('Name', { exact: true }).fill('Driving theory');
  await pressControl(page, 'Choose a date');
  await pressControl(page, 'Wednesday 20 January 2027', 'radio');
  await pressControl(page, 'Save exam');
  await expect(page.getByText('days to go')).toBeVisible();
  await captureScreen(page, 'goals-mountain-1-start');

  await reopenAppOn(page, '2027-01-15');
  await captureScreen(page, 'goals-mountain-2-halfway');

  await reopenAppOn(page, '2027-01-20');
  await captureScreen(page, 'goals-mountain-3-exam-day');

  await reopenAppOn(page, '2027-01-21');
  await captureScreen(page, 'goals-mountain-4-completed');
});

test('the longest name', async ({ page }) => {
  await openApp(page, '/exams/chemistry-final/edit?data=sample');
  await page.getByLabel('Name', { exact: true }).fill('線形代数と微分方程式'.repeat(8));
  await pressControl(page, 'Save exam');
  await captureScreen(page, 'goals-longest-name-focus');

  await pressControl(page, 'Goals', 'tab');
  await captureScreen(page, 'goals-longest-name-list');

  await pressControl(page, /^線形代数.*February/);
  await captureScreen(page, 'goals-longest-name-detail');
});

test('exam review', async ({ page }) => {
  await openApp(page, '/exams/chemistry-final/review?data=sample');
  await pressControl(page, 'Show answer');
  await captureScreen(page, 'goals-review-answer');

  await pressControl(page, /^Missed/);
  await expect(page.getByText('1 left')).toBeVisible();
  await pressControl(page, 'Show answer');
  await pressControl(page, /^Got it/);
  await expect(page.getByText('Exam review done')).toBeVisible();
  await captureScreen(page, 'goals-review-summary');

  await openApp(page, '/exams/biology-paper/review');
  await expect(page.getByText('Nothing to practise')).toBeVisible();
  await captureScreen(page, 'goals-review-empty');
});
