import {
  createServicesWithData,
  readStoredState,
  selectValues,
  startTimer,
} from '@/tests/support/backup-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { failNextStatement, grantPremium, insertSubject } from '@/tests/support/fixtures';
import { injectWriteFault } from '@/tests/support/inject-write-fault';

import { deleteAllData } from './delete-all-data';
import { exportBackup } from './export-data';
import { launchApp } from './launch-app';
import { refreshEntitlement } from './premium';

afterEach(() => jest.restoreAllMocks());

async function createUsedServices() {
  const services = await createServicesWithData('Confidential');
  await grantPremium(services);
  await startTimer(services);
  await services.preferences.update('letterDraft', { body: 'Confidential' });
  await exportBackup(services);
  return services;
}

async function readRemainingState(services: TestServices) {
  return {
    ...(await readStoredState(services)),
    preferenceKeys: [...services.keyValueStorage.values.keys()],
    exportCount: services.files.exportsByUri.size,
    notifications: services.notifications.getPending(),
    hasTextInFile: Buffer.from(services.sqlite.export()).includes('Confidential'),
  };
}

async function readNewInstallState() {
  return readRemainingState(await createTestServices({ isOnboarded: false }));
}

test('deletion leaves the state of a new install, with no text in the file', async () => {
  const services = await createUsedServices();

  await deleteAllData(services);

  expect(await readRemainingState(services)).toEqual(await readNewInstallState());
});

test('deletion keeps the schema of a new install', async () => {
  const statement = 'select name, sql from sqlite_master order by name';
  const services = await createUsedServices();

  await deleteAllData(services);

  expect(selectValues(services, statement)).toEqual(
    selectValues(await createTestServices(), statement),
  );
});

test('deletion truncates the WAL after it vacuums', async () => {
  const services = await createUsedServices();
  const runStatement = jest.spyOn(services.sql, 'run');

  await deleteAllData(services);

  const statements = runStatement.mock.calls.map(([statement]) => statement);
  expect(statements.filter((statement) => /^(VACUUM|PRAGMA wal_)/.test(statement))).toEqual([
    'VACUUM',
    'PRAGMA wal_checkpoint(TRUNCATE)',
  ]);
});

test('deletion stops the sound', async () => {
  const services = await createTestServices();
  await services.audio.playAmbient('nature', 1);

  await deleteAllData(services);

  expect(services.audio.getPlayingSoundId()).toBeNull();
});

test('deletion that is killed after its first commit finishes at the next launch', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const expectedState = await readNewInstallState();
  // BEGIN, two statements and COMMIT record the deletion in the journal.
  const journalWriteCount = 4;

  for (let index = journalWriteCount, wasReached = true; wasReached; index += 1) {
    const services = await createUsedServices();
    const fault = injectWriteFault(services, 'kill', index);
    await Promise.allSettled([deleteAllData(services)]);
    wasReached = fault.stop();

    await launchApp(services);

    expect(await readRemainingState(services)).toEqual(expectedState);
  }
});

test('deletion that fails before any row is gone deletes nothing later', async () => {
  const services = await createUsedServices();
  const earlierState = await readStoredState(services);
  failNextStatement(services, /^drop table "cards"/);

  await expect(deleteAllData(services)).rejects.toThrow();
  await launchApp(services);

  expect(await readStoredState(services)).toEqual(earlierState);
});

test('deletion with unfinished cleanup spares data that is added afterwards', async () => {
  const services = await createUsedServices();
  failNextStatement(services, /^VACUUM/);
  expect(await deleteAllData(services)).toBe(false);
  await insertSubject(services, 'Law');

  await launchApp(services);

  expect(selectValues(services, 'select name from subjects')).toEqual([['Law']]);
  expect(await readRemainingState(services)).toMatchObject({ hasTextInFile: false });
});

test('deletion gives Premium back at the next check', async () => {
  const services = await createUsedServices();
  await deleteAllData(services);

  await refreshEntitlement(services);

  expect(selectValues(services, 'select premium from entitlement')).toEqual([[1]]);
});
