import { BACKUP_FIXTURE_PATH, chooseRestoreFile } from '@/e2e/support/backup';
import { expectAccessible } from '@/e2e/support/expect-accessible';
import { openApp, openEmptyApp, pressControl, test } from '@/e2e/support/test';
import { startFirstSession } from '@/e2e/support/timer';
import { pickWallpaper, tapClock } from '@/e2e/support/wallpapers';

// Without entering animations, axe measures contrast at each element's final opacity.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const PLANS = [
  { planName: 'the free plan', query: '?data=sample' },
  { planName: 'Premium', query: '?data=sample&premium=1' },
];

for (const { planName, query } of PLANS) {
  test.describe(`on ${planName}`, () => {
    test('Stats is accessible for each period', async ({ page }) => {
      await openApp(page, `/stats${query}`);
      await page.getByText('current streak').waitFor();
      await expectAccessible(page);

      for (const periodName of [/^Day/, /^Month/]) {
        await pressControl(page, periodName, 'radio');
        await expectAccessible(page);
      }
    });

    test('the share card is accessible', async ({ page }) => {
      await openApp(page, `/share${query}`);
      await page.getByRole('radio', { name: 'Summit' }).waitFor();
      await expectAccessible(page);
    });

    test('Goals and an exam are accessible', async ({ page }) => {
      await openApp(page, `/goals${query}`);
      await page.getByText('Chemistry final').waitFor();
      await expectAccessible(page);

      await pressControl(page, /^Chemistry final/);
      await expectAccessible(page);
    });

    test('the clock and its options are accessible', async ({ page }) => {
      await openApp(page, `/clock${query}`);
      await expectAccessible(page);

      await tapClock(page);
      await pickWallpaper(page, 'assets/images/icon.png');
      await expectAccessible(page);
    });

    test('Sounds is accessible', async ({ page }) => {
      await openApp(page, `/sounds${query}`);
      await pressControl(page, 'Nature', 'switch');
      await expectAccessible(page);
    });
  });
}

test('the empty states of Stats, History and Goals are accessible', async ({ page }) => {
  await openEmptyApp(page, '/stats');
  await expectAccessible(page);

  await pressControl(page, 'History');
  await expectAccessible(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Goals', 'tab');
  await expectAccessible(page);
});

test('History and a session are accessible', async ({ page }) => {
  await openApp(page, '/history?data=sample');
  const sessionRow = page.getByRole('button', { name: /, 25m$/ }).first();
  await sessionRow.waitFor();
  await expectAccessible(page);

  await sessionRow.click();
  await expectAccessible(page);
});

test('Achievements and a badge are accessible', async ({ page }) => {
  await openApp(page, '/achievements?data=sample');
  await page.getByText('First session').waitFor();
  await expectAccessible(page);

  await pressControl(page, /^30-day streak/);
  await expectAccessible(page);
});

test('the exam form is accessible with errors and with its calendar open', async ({ page }) => {
  await openEmptyApp(page, '/exams/new');
  await pressControl(page, 'Save exam');
  await expectAccessible(page);

  await pressControl(page, 'Choose a date');
  await expectAccessible(page);
});

test('exam review and its summary are accessible', async ({ page }) => {
  await openApp(page, '/exams/chemistry-final/review?data=sample');
  await pressControl(page, 'Show answer');
  await expectAccessible(page);

  await pressControl(page, /^Missed/);
  await page.getByText('1 left').waitFor();
  await pressControl(page, 'Show answer');
  await pressControl(page, /^Got it/);
  await page.getByText('Exam review done').waitFor();
  await expectAccessible(page);
});

test('the Diary, an envelope and its letter are accessible', async ({ page }) => {
  await openApp(page, '/diary?data=sample');
  await page.getByText('A letter has arrived').waitFor();
  await expectAccessible(page);

  await pressControl(page, /^Open, A letter has arrived/);
  await expectAccessible(page);

  await pressControl(page, 'Break the seal');
  await page.getByText('Since you wrote this').waitFor();
  await expectAccessible(page);
});

test('the letter form is accessible with errors', async ({ page }) => {
  await openApp(page, '/diary/new?data=sample');
  await pressControl(page, 'Seal letter');
  await expectAccessible(page);
});

test('the reminder is accessible', async ({ page }) => {
  await openEmptyApp(page, '/reminder');
  await pressControl(page, 'Remind me to study', 'switch');
  await pressControl(page, 'Not now');
  await expectAccessible(page);
});

test('the timer on the clock is accessible', async ({ page }) => {
  await openApp(page, '/?data=sample');
  await startFirstSession(page);
  await pressControl(page, 'Flip clock');
  await page.getByRole('button', { name: 'Pause timer' }).waitFor();
  await expectAccessible(page);
});

test('Export is accessible', async ({ page }) => {
  await openApp(page, '/export?data=sample');
  await expectAccessible(page);
});

test('Restore and its preview are accessible', async ({ page }) => {
  await openApp(page, '/restore?data=sample');
  await expectAccessible(page);

  await chooseRestoreFile(page, BACKUP_FIXTURE_PATH);
  await page.getByRole('button', { name: 'Restore this export' }).waitFor();
  await expectAccessible(page);
});

test('Delete all data is accessible', async ({ page }) => {
  await openApp(page, '/delete-data?data=sample');
  await expectAccessible(page);
});
