import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlDriver, SqlValue } from '@/services/interfaces/database';

/** Real SQLite in memory, behind the driver that the app uses. Call it under real timers. */
export async function createSqlJsDriver(
  fileBytes?: Uint8Array,
): Promise<{ driver: SqlDriver; sqlite: SqlJsDatabase }> {
  const sqlite = new (await initSqlJs()).Database(fileBytes);

  // expo-sqlite is compiled with this default.
  sqlite.run('PRAGMA temp_store = MEMORY');

  async function runStatement(source: string, parameters: SqlValue[]) {
    const statement = sqlite.prepare(source);
    try {
      statement.bind(parameters);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return rows;
    } finally {
      statement.free();
    }
  }

  return { driver: runStatement, sqlite };
}
