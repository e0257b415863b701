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
import { createSelectedFile } from '@/tests/support/fake-files';
import { failNextStatement } from '@/tests/support/fixtures';
import { holdStatements } from '@/tests/support/hold-statements';
import { openUrl } from '@/tests/support/open-url';
import { getPathname, pressControl, renderApp } from '@/tests/support/render-app';

let backupBytes: Uint8Array;

beforeEach(async () => {
  jest.useRealTimers();
  backupBytes = await createBackupBytes(await createServicesWithData('Astronomy'));
});

async function chooseFile(services: TestServices, bytes: Uint8Array) {
  services.files.setSelectedFile(createSelectedFile('export.zip', bytes));
  await pressControl('Choose file');
}

async function confirmRestore() {
  await pressControl('Restore this export');
  await pressControl('Replace');
}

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

test('a restore of letters offers to turn on notifications', async () => {
  const services = await createServicesWithData('Law');
  await renderApp(services, '/restore');
  await chooseFile(services, backupBytes);
  await confirmRestore();

  await pressControl('Turn on');

  expect(await services.notifications.getPermission()).toMatchObject({ granted: true });
});

test('a restore with no letters or reminder does not mention notifications', async () => {
  const services = await createServicesWithData('Law');
  const emptyBackupBytes = await createBackupBytes(await createTestServices());
  await renderApp(services, '/restore');
  await chooseFile(services, emptyBackupBytes);

  await confirmRestore();

  expect(screen.getByText('Your data has been restored.')).toBeOnTheScreen();
});

test('the replacement warning shows on a phone that has settings but no rows', async () => {
  const services = await createTestServices();
  await renderApp(services, '/restore');

  await chooseFile(services, backupBytes);

  expect(screen.getByText('Replaces what’s on this phone')).toBeOnTheScreen();
});

test('a new install restores without a confirmation, even when the database is slow', async () => {
  const services = await createTestServices({ isOnboarded: false });
  await renderApp(services);
  await pressControl('Restore from export');
  const releaseStatements = holdStatements(services, /^select/);
  await chooseFile(services, backupBytes);

  await pressControl('Restore this export');
  await releaseStatements();

  expect(getPathname()).toBe('/');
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
