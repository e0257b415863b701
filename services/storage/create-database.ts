import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '@/lib/async/create-task-queue';
import type { Database, SqlDriver, SqlValue } from '@/services/interfaces/database';

import { migrateDatabase } from './migrate-database';
import migrations from './migrations/statements.json';
import { runTransaction } from './run-transaction';

export function createDatabase(driver: SqlDriver): Database {
  const enqueueTask = createTaskQueue();
  const connection = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await driver(statement, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined when there is none.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });

  async function prepareConnection(): Promise<void> {
    // A migration that rebuilds a table drops the old one, which would cascade with foreign keys on.
    await driver('PRAGMA foreign_keys = OFF', []);
    await migrateDatabase(driver, migrations);
    await driver('PRAGMA journal_mode = WAL', []);
    // In bytes. Without it, the WAL file stays as large as the largest restore or import.
    await driver('PRAGMA journal_size_limit = 4194304', []);
    // A limit in KiB. The default of 2 MB is smaller than the indexes of a large card collection.
    await driver('PRAGMA cache_size = -64000', []);
    await driver('PRAGMA foreign_keys = ON', []);
  }

  return {
    open: () => enqueueTask(prepareConnection),
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(driver, () => task(connection))),
  };
}
