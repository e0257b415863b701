import { readFileSync } from 'node:fs';

import { readPortableState, readTables, restoreBackupBytes } from '@/tests/support/backup-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { createSqlJsDriver } from '@/tests/support/sql-js-driver';

import { launchApp } from './launch-app';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(`tests/fixtures/${fileName}`));
}

async function launchVersion1Database() {
  const services = await createTestServices({ databaseBytes: readFixture('database-v1.sqlite') });
  await launchApp(services);
  return services;
}

async function restoreVersion1Backup() {
  const services = await createTestServices();
  await restoreBackupBytes(services, readFixture('backup-v1.zip'));
  return services;
}

test('the version 1 database keeps every row when it is opened', async () => {
  const originalTables = readTables(await createSqlJsDriver(readFixture('database-v1.sqlite')));

  const tables = readTables(await launchVersion1Database());

  expect(originalTables.cards).not.toHaveLength(0);
  for (const [name, rows] of Object.entries(originalTables)) {
    expect([name, tables[name]?.length]).toEqual([name, rows.length]);
  }
});

test('backup version 1 restores the rows of the version 1 database', async () => {
  const ignored = { wallpapers: null, wallpaperFileCount: null, preferences: null };
  const expectedState = await readPortableState(await launchVersion1Database());

  const state = await readPortableState(await restoreVersion1Backup());

  expect({ ...state, ...ignored }).toEqual({ ...expectedState, ...ignored });
});

test('backup version 1 restores its preferences and its wallpaper', async () => {
  const { preferences, wallpaperFiles } = await restoreVersion1Backup();

  expect(await preferences.read('timer')).toMatchObject({ workMin: 50 });
  expect([...wallpaperFiles.bytesByFileName.values()]).toEqual([
    Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  ]);
});
