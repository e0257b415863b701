import { getTableName, sql } from 'drizzle-orm';

import type { Connection } from '@/services/interfaces/database';
import { BACKUP_TABLES } from '@/services/storage/backup-tables';
import { entitlement } from '@/services/storage/schema/entitlement';
import { timerState } from '@/services/storage/schema/timer';
import { wallpapers } from '@/services/storage/schema/wallpapers';

/** A table precedes those that it references. */
const STUDY_TABLE_NAMES = [
  getTableName(timerState),
  getTableName(wallpapers),
  ...BACKUP_TABLES.map(({ name }) => name).reverse(),
];

async function listCreateStatements(
  connection: Connection,
  type: 'table' | 'index',
  tableNames: string[],
): Promise<string[]> {
  // The index of a primary key has no statement of its own.
  const rows = await connection.values<[string]>(
    sql`select sql from sqlite_master where type = ${type} and tbl_name in ${tableNames} and sql is not null`,
  );
  return rows.flat();
}

async function recreateTables(
  connection: Connection,
  tableNames: string[],
  insertRows?: () => Promise<void>,
): Promise<void> {
  const tableStatements = await listCreateStatements(connection, 'table', tableNames);
  const indexStatements = await listCreateStatements(connection, 'index', tableNames);

  for (const name of tableNames) await connection.run(sql`drop table ${sql.identifier(name)}`);
  for (const statement of tableStatements) await connection.run(sql.raw(statement));
  await insertRows?.();
  // Building an index sorts its keys once, which is faster than inserting them in random order.
  for (const statement of indexStatements) await connection.run(sql.raw(statement));
}

/** Call inside a transaction. Replaces the tables of a restore with new ones that `insertRows` fills. */
export function replaceStudyTables(
  connection: Connection,
  insertRows: () => Promise<void>,
): Promise<void> {
  return recreateTables(connection, STUDY_TABLE_NAMES, insertRows);
}

/** Call inside a transaction. Drops every table but the journal, and creates it again empty. */
export function resetAllTables(connection: Connection): Promise<void> {
  return recreateTables(connection, [getTableName(entitlement), ...STUDY_TABLE_NAMES]);
}

/** Removes deleted text from the database file and its WAL. Call it outside a transaction. */
export async function compactDatabase(connection: Connection): Promise<void> {
  await connection.run(sql`VACUUM`);
  await connection.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
