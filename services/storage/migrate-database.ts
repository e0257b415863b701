import type { SqlDriver } from '@/services/interfaces/database';

import { runTransaction } from './run-transaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version is ${storedVersion}, above the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each migration after `PRAGMA user_version`, in its own transaction. */
export async function migrateDatabase(driver: SqlDriver, migrations: string[][]): Promise<void> {
  const [versionRow] = await driver('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await runTransaction(driver, async () => {
      for (const statement of statements) await driver(statement, []);
      await driver(`PRAGMA user_version = ${storedVersion + offset + 1}`, []);
    });
  }
}
