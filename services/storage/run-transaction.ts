import type { SqlDriver } from '@/services/interfaces/database';

export async function runTransaction<Result>(
  driver: SqlDriver,
  task: () => Promise<Result>,
): Promise<Result> {
  await driver('BEGIN IMMEDIATE', []);
  try {
    const result = await task();
    await driver('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on errors such as a full disk, and ROLLBACK then fails.
    await driver('ROLLBACK', []).catch(console.warn);
    throw error;
  }
}
