import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createServicesWithData } from '@/tests/support/backup-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { holdStatements } from '@/tests/support/hold-statements';
import { openUrl } from '@/tests/support/open-url';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

beforeEach(() => {
  jest.useRealTimers();
});

afterEach(() => jest.restoreAllMocks());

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
