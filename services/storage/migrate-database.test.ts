import { createSqlJsDriver } from '@/tests/support/sql-js-driver';

import { migrateDatabase, NewerDatabaseError } from './migrate-database';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('kept')"];
const SECOND_MIGRATION = ['alter table notes add column rank integer default 1'];

test('only the migrations after the stored version are applied', async () => {
  const { driver } = await createSqlJsDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);

  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await driver('select * from notes', [])).toEqual([['kept', 1]]);
});

test('a failed migration leaves the previous version whole', async () => {
  const { driver } = await createSqlJsDriver();

  const migration = migrateDatabase(driver, [FIRST_MIGRATION, ['delete from notes', 'not sql']]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await driver('select body, user_version from notes, pragma_user_version', [])).toEqual([
    ['kept', 1],
  ]);
});

test('a database from a newer version is refused', async () => {
  const { driver } = await createSqlJsDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(driver, [FIRST_MIGRATION])).rejects.toThrow(NewerDatabaseError);
});
