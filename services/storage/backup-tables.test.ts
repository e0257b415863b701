import { listTableNames, selectValues } from '@/tests/support/backup-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';

import { BACKUP_TABLES } from './backup-tables';

// A new table belongs in `BACKUP_TABLES`, or here and in `resetAllTables`.
const OMITTED_TABLE_NAMES = [
  'entitlement', // Only the store grants Premium.
  'pending_steps', // Describes work on this phone.
  'sqlite_sequence', // Follows from the restored cards.
  'timer_state', // The manifest holds the selected subject.
  'wallpapers', // The manifest lists them.
];

const OMITTED_COLUMN_NAMES = [
  'decks.is_deleted', // A deleted deck is left out.
  'cards.position', // Follows from the order of the rows.
  'letters.notification_id', // Notifications are rebuilt.
];

test('every table is backed up or deliberately omitted', async () => {
  const backedUpNames = BACKUP_TABLES.map(({ name }) => name);

  const tableNames = listTableNames(await createTestServices());

  expect(tableNames.filter((name) => !backedUpNames.includes(name))).toEqual(OMITTED_TABLE_NAMES);
});

test('every column is backed up, derived or deliberately omitted', async () => {
  const services = await createTestServices();

  const omittedNames = BACKUP_TABLES.flatMap(({ name, columnNames, derivedColumnNames }) =>
    selectValues(services, `select name from pragma_table_info('${name}')`)
      .map(String)
      .filter((columnName) => ![...columnNames, ...derivedColumnNames].includes(columnName))
      .map((columnName) => `${name}.${columnName}`),
  );

  expect(omittedNames).toEqual(OMITTED_COLUMN_NAMES);
});

test('the manifest covers every column of wallpapers but the file name', async () => {
  const services = await createTestServices();

  const columns = selectValues(services, `select name from pragma_table_info('wallpapers')`);

  expect(columns.flat()).toEqual(['id', 'file_name', 'created_at']);
});
