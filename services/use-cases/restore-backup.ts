import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressListener,
} from '@/lib/async/create-progress-tracker';
import { assertIntact, BackupError, decodeEntry } from '@/lib/backup/backup-error';
import { readEntryBytes, streamEntryJsonLines } from '@/lib/backup/read-zip-entry';
import { INITIAL_TIMER_STATE } from '@/lib/timer/timer-state';
import type { Connection } from '@/services/interfaces/database';
import { insertBackupRows, isConstraintError } from '@/services/storage/queries/backup';
import { deletePendingSteps, insertPendingSteps } from '@/services/storage/queries/pending-steps';
import { replaceStudyTables } from '@/services/storage/queries/reset-tables';
import { writeTimer } from '@/services/storage/queries/timer';
import { insertWallpaperRow } from '@/services/storage/queries/wallpapers';
import type { Services } from '@/services/types';

import type { Backup } from './open-backup';
import { runPendingSteps, writePreferences } from './pending-steps';

async function restoreTables(
  connection: Connection,
  { source, tables }: Backup,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const { table, rowCount, entry } of tables) {
    let insertedRowCount = 0;

    async function insertRows(values: unknown[]): Promise<void> {
      const rows = decodeEntry(entry.name, () => values.map(table.parseRow));
      await insertBackupRows(connection, table, rows);
      insertedRowCount += rows.length;
    }

    await streamEntryJsonLines(source, entry, insertRows, advanceProgress);
    assertIntact(
      insertedRowCount === rowCount,
      `${entry.name} has ${insertedRowCount} rows, expected ${rowCount}`,
    );
  }
}

async function restoreWallpapers(
  { createId, wallpaperFiles }: Services,
  connection: Connection,
  { source, wallpapers }: Backup,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (const { entry, ...row } of wallpapers) {
    // A new name leaves the current wallpapers intact, and takes no path from the backup.
    const fileName = `${createId()}.jpg`;
    await wallpaperFiles.writeFile(fileName, await readEntryBytes(source, entry, advanceProgress));
    await insertWallpaperRow(connection, { ...row, fileName });
  }
}

/**
 * Replaces all data with `backup`, or rejects and leaves it unchanged. One commit decides: until
 * then the journal holds the steps that undo the writes outside the database.
 */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, preferences } = services;
  const advanceProgress = createProgressTracker(
    [...backup.tables, ...backup.wallpapers].reduce(
      (byteCount, { entry }) => byteCount + entry.unpackedByteCount,
      0,
    ),
    onProgress,
  );

  await runPendingSteps(services);
  const earlierPreferences = JSON.stringify(await preferences.readAll());
  await database.write((connection) =>
    insertPendingSteps(connection, [
      { name: 'revertPreferences', payload: earlierPreferences },
      { name: 'deleteUnusedWallpapers' },
    ]),
  );

  try {
    await database.write(async (connection) => {
      await replaceStudyTables(connection, () =>
        restoreTables(connection, backup, advanceProgress),
      );
      await restoreWallpapers(services, connection, backup, advanceProgress);
      await writeTimer(connection, { ...INITIAL_TIMER_STATE, subjectId: backup.selectedSubjectId });
      await writePreferences(services, backup.preferences);
      await deletePendingSteps(connection, ['revertPreferences']);
      await insertPendingSteps(connection, [{ name: 'resetNotifications' }]);
    });
  } catch (error) {
    if (!isConstraintError(error)) throw error;
    throw new BackupError('damaged', 'a row repeats a key or references a missing row');
  } finally {
    // The outcome is already decided; the next launch runs any step that fails here.
    await runPendingSteps(services).catch(console.error);
  }
}
