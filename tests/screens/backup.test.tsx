import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { strToU8 } from 'fflate';

import {
  createBackupBytes,
  createServicesWithData,
  editBackupEntry,
  selectValues,
} from '@/tests/support/backup-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { createPickedFile } from '@/tests/support/fake-files';
import { failNextStatement } from '@/tests/support/fixtures';
import { openUrl } from '@/tests/support/open-url';
import {
  enterText,
  getPathname,
  pressControl,
  renderApp,
  waitForIdle,
} from '@/tests/support/render-app';

let backupBytes: Uint8Array;

beforeEach(async () => {
  jest.useRealTimers();
  backupBytes = await createBackupBytes(await createServicesWithData('Astronomy'));
});

afterEach(() => jest.restoreAllMocks());

async function chooseFile(services: TestServices, bytes: Uint8Array) {
  services.files.setPickedFile(createPickedFile('export.zip', bytes));
  await pressControl('Choose file');
}

async function confirmRestore() {
  await pressControl('Restore this export');
  await pressControl('Replace');
}

/** Holds statements that match `pattern` until the returned function is called. */
function holdStatements(services: TestServices, pattern: RegExp) {
  const runStatement = services.sql.run;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  services.sql.run = async (statement, parameters) => {
    if (pattern.test(statement)) await released;
    return runStatement(statement, parameters);
  };
  return async function releaseStatements() {
    release();
    await waitForIdle();
  };
}

/** Returns a function that serializes the query cache of the next app to launch. */
function observeQueryCache() {
  const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
  return function readCachedData() {
    const [queryClient] = mountClient.mock.contexts as QueryClient[];
    return JSON.stringify(queryClient?.getQueriesData({}));
  };
}

test('Export everything opens the share sheet with a zip', async () => {
  const services = await createServicesWithData('Law');
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  await renderApp(services, '/export');

  await pressControl('Export everything');

  expect(shareFile.mock.calls).toEqual([
    ['file:///cache/exports/Switchback-2027-02-01.zip', 'application/zip'],
  ]);
});

test('More shows when the last export was made', async () => {
  await renderApp(await createTestServices(), '/more');
  await pressControl('Export data, Not exported yet');

  await pressControl('Export everything');
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: 'Export data, Last exported today' }),
  ).toBeOnTheScreen();
});

test('Sessions as CSV opens the share sheet with a CSV file', async () => {
  const services = await createServicesWithData('Law');
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  await renderApp(services, '/export');

  await pressControl(/^Sessions as CSV/);

  expect(shareFile.mock.calls).toEqual([
    ['file:///cache/exports/Switchback-sessions-2027-02-01.csv', 'text/csv'],
  ]);
});

test('a running export blocks Back', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/export');
  const releaseStatements = holdStatements(services, /from cards/);
  await pressControl('Export everything');

  await pressControl('Back');

  expect(getPathname()).toBe('/export');
  await releaseStatements();
});

test('the screen stays awake until the export ends', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/export');
  const setKeepAwake = jest.spyOn(services.display, 'setKeepAwake');
  const releaseStatements = holdStatements(services, /from cards/);

  await pressControl('Export everything');
  expect(setKeepAwake.mock.calls).toEqual([[true]]);

  await releaseStatements();
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('a cancelled export leaves no file', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/export');
  const releaseStatements = holdStatements(services, /from cards/);
  await pressControl('Export everything');

  await pressControl('Cancel');
  await releaseStatements();

  expect(services.files.exportsByUri.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeOnTheScreen();
});

test('a chosen export shows what it holds', async () => {
  const services = await createTestServices();
  await renderApp(services, '/restore');

  await chooseFile(services, backupBytes);

  expect(screen.getByText('1 February 2027, 10:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 letter')).toBeOnTheScreen();
});

test('a restore from onboarding lands on Focus', async () => {
  const services = await createTestServices({ isOnboarded: false });
  await renderApp(services);
  await pressControl('Restore from export');
  await chooseFile(services, backupBytes);

  await pressControl('Restore this export');

  expect(getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('a restore from More lands on Focus', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/more');
  await pressControl('Restore from export');
  await chooseFile(services, backupBytes);

  await confirmRestore();

  expect(getPathname()).toBe('/');
});

test('a screen that was open before a restore shows the restored data', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/subjects');
  await openUrl('/restore');
  await chooseFile(services, backupBytes);

  await confirmRestore();
  await openUrl('/subjects');

  expect(screen.getByRole('button', { name: 'Astronomy, 1 session, 25m' })).toBeOnTheScreen();
});

test('declining the confirmation restores nothing', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/restore');
  await chooseFile(services, backupBytes);

  await pressControl('Restore this export');
  await pressControl('Cancel');

  expect(selectValues(services, 'select name from subjects')).toEqual([['Law']]);
});

test('a file of another app is refused with its own message', async () => {
  const services = await createTestServices();
  await renderApp(services, '/restore');

  await chooseFile(services, strToU8('Front,Back'));

  expect(screen.getByText('This isn’t a Switchback export')).toBeOnTheScreen();
});

test('damage that is found during the restore is explained on the page', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/restore');
  await chooseFile(
    services,
    editBackupEntry(backupBytes, 'tables/cards.jsonl', () => '[]'),
  );

  await confirmRestore();

  expect(screen.getByText('This export is damaged')).toBeOnTheScreen();
});

test('a restore that cannot write says that nothing has changed', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/restore');
  await chooseFile(services, backupBytes);
  failNextStatement(services, /^insert into cards/);

  await confirmRestore();

  expect(screen.getByText(/^Couldn’t restore, so nothing has changed/)).toBeOnTheScreen();
});

test('Delete everything is disabled until DELETE is typed', async () => {
  await renderApp(await createTestServices(), '/delete-data');

  await enterText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('the delete screen offers an export first', async () => {
  const services = await createServicesWithData('Law');
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  await renderApp(services, '/delete-data');

  await pressControl(/^Export a copy first/);

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('after deletion no query cache holds the deleted text', async () => {
  const readCachedData = observeQueryCache();
  await renderApp(await createServicesWithData('Astronomy'), '/subjects');
  await openUrl('/delete-data');
  expect(readCachedData()).toContain('Astronomy');

  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  expect(readCachedData()).not.toContain('Astronomy');
});
