import { and, asc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { RowCounts } from '@/lib/backup/backup-format';
import type { CsvSession } from '@/lib/backup/format-sessions-csv';
import type { Connection, SqlValue } from '@/services/interfaces/database';
import { BACKUP_TABLES, type BackupTable } from '@/services/storage/backup-tables';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';

const PAGE_SIZE = 500;

export async function countBackupRows(connection: Connection): Promise<RowCounts> {
  const rowCounts: RowCounts = {};
  for (const { name, condition } of BACKUP_TABLES) {
    rowCounts[name] = await connection.$count(sql`${sql.identifier(name)}`, condition);
  }
  return rowCounts;
}

/** Passes the table's rows to `onPage` in insertion order, as values of `columnNames`. */
export async function streamBackupRows(
  connection: Connection,
  { name, columnNames, condition }: BackupTable,
  onPage: (rows: SqlValue[][]) => Promise<void>,
): Promise<void> {
  const selection = sql.raw(`select rowid, ${columnNames.join(', ')} from ${name}`);
  let lastRowId: SqlValue | undefined = 0;
  for (;;) {
    const rows: SqlValue[][] = await connection.values(
      sql`${selection} where ${and(sql`rowid > ${lastRowId}`, condition)} order by rowid limit ${PAGE_SIZE}`,
    );
    if (rows.length === 0) return;
    lastRowId = rows.at(-1)?.[0];
    await onPage(rows.map((row) => row.slice(1)));
  }
}

/** Inserts the results of `table.parseRow`. One JSON parameter binds faster than thousands. */
export async function insertBackupRows(
  connection: Connection,
  table: BackupTable,
  rows: unknown[][],
): Promise<void> {
  const columnNames = [...table.columnNames, ...table.derivedColumnNames];
  const values = columnNames.map((_, index) => `fields ->> ${index}`);
  const target = sql.raw(`${table.name} (${columnNames.join(', ')})`);
  const batch = sql`select jsonb(value) as fields from json_each(${JSON.stringify(rows)})`;
  // Without `materialized`, SQLite converts a row to text again for each of its columns.
  await connection.run(sql`insert into ${target}
    with batch as materialized (${batch})
    select ${sql.raw(values.join(', '))} from batch`);
}

export function isConstraintError(error: unknown): boolean {
  // Drizzle wraps the driver's error in one whose message includes the parameters.
  return error instanceof Error && /constraint failed/.test(String(error.cause));
}

export function countSessionRows(connection: Connection): Promise<number> {
  return connection.$count(sessions);
}

/** Passes all sessions to `onPage`, oldest first. */
export async function streamCsvSessions(
  connection: Connection,
  onPage: (page: CsvSession[]) => Promise<void>,
): Promise<void> {
  const { id, localDate, localHour, startedAt } = sessions;
  const sortKey = sql`${localDate}, ${localHour}, ${startedAt}, ${id}`;
  let last: (CsvSession & { id: string }) | undefined;
  do {
    const page = await connection
      .select({ ...getTableColumns(sessions), subjectName: subjects.name })
      .from(sessions)
      .leftJoin(subjects, eq(subjects.id, sessions.subjectId))
      .where(
        last &&
          sql`(${sortKey}) > (${last.localDate}, ${last.localHour}, ${last.startedAt}, ${last.id})`,
      )
      .orderBy(asc(sortKey))
      .limit(PAGE_SIZE);
    last = page.at(-1);
    if (last) await onPage(page);
  } while (last);
}
