import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/services/interfaces/database';

const DATABASE_FILE_NAME = 'switchback.db';

/** Opens the file on first use and never closes it: closing during a query crashes natively. */
export function createSqliteDriver(): SqlDriver {
  let database: SQLiteDatabase | undefined;

  return async (source, parameters) => {
    database ??= await openDatabaseAsync(DATABASE_FILE_NAME);
    const statement = await database.prepareAsync(source);
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // finalizeAsync repeats a failed statement's error with a generic message; keep the original.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    await statement.finalizeAsync();
    return rows;
  };
}
