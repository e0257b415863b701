import { strToU8 } from 'fflate';

import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressListener,
} from '@/lib/async/create-progress-tracker';
import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  getTableEntryName,
  getWallpaperEntryName,
  MANIFEST_ENTRY_NAME,
  PREFERENCES_ENTRY_NAME,
  type RowCounts,
} from '@/lib/backup/backup-format';
import { selectPortablePreferences } from '@/lib/backup/backup-preferences';
import { type AppendBytes, createZipWriter, type ZipWriter } from '@/lib/backup/create-zip-writer';
import { formatSessionsCsv, SESSIONS_CSV_HEADER } from '@/lib/backup/format-sessions-csv';
import { toLocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import type { WallpaperFiles } from '@/services/interfaces/wallpapers';
import { BACKUP_TABLES } from '@/services/storage/backup-tables';
import {
  countBackupRows,
  countSessionRows,
  streamBackupRows,
  streamCsvSessions,
} from '@/services/storage/queries/backup';
import { readTimer } from '@/services/storage/queries/timer';
import type { Services } from '@/services/types';

import { listWallpapers } from './wallpapers';

export type ExportedFile = { uri: string; exportedAt: number };

const CHUNK_BYTES = 32 * 1024;
/** A larger table is mostly random ids: deflating would only halve it, at thrice the time. */
const MAX_DEFLATED_ROW_COUNT = 100_000;
/** Progress counts rows; a wallpaper takes about as long as this many. */
const WALLPAPER_PROGRESS_UNITS = 1000;

/** What an export would hold now. */
export async function countBackupContent(
  connection: Connection,
  wallpaperFiles: WallpaperFiles,
): Promise<RowCounts> {
  const wallpapers = await listWallpapers(connection, wallpaperFiles);
  return { ...(await countBackupRows(connection)), wallpapers: wallpapers.length };
}

/** Writes a file in one database task, which makes its content a consistent snapshot. */
async function writeExportFile(
  { clock, database, files }: Services,
  fileNamePattern: string,
  writeContent: (connection: Connection, appendBytes: AppendBytes, now: number) => Promise<void>,
): Promise<ExportedFile> {
  const now = clock.now();
  const file = await files.createExportFile(fileNamePattern.replace('{date}', toLocalDate(now)));
  try {
    await database.read((connection) => writeContent(connection, file.appendBytes, now));
    return { uri: await file.finish(), exportedAt: now };
  } catch (error) {
    await file.discard().catch(console.error);
    throw error;
  }
}

/** Appends `bytes` in chunks that each fit a time slice, and counts them as `unitCount` units. */
async function appendInChunks(
  appendBytes: AppendBytes,
  bytes: Uint8Array,
  unitCount: number,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await appendBytes(chunk);
    await advanceProgress((unitCount * chunk.length) / bytes.length);
  }
}

function addJsonEntry(zip: ZipWriter, name: string, value: object): Promise<void> {
  const bytes = strToU8(JSON.stringify(value, null, 2));
  return zip.addEntry(name, 'deflated', (appendBytes) => appendBytes(bytes));
}

async function writeBackupEntries(
  { preferences, wallpaperFiles }: Services,
  connection: Connection,
  zip: ZipWriter,
  exportedAt: number,
  onProgress?: ProgressListener,
): Promise<void> {
  const rowCounts = await countBackupRows(connection);
  const wallpapers = await listWallpapers(connection, wallpaperFiles);
  const advanceProgress = createProgressTracker(
    BACKUP_TABLES.reduce((total, { name }) => total + (rowCounts[name] ?? 0), 0) +
      wallpapers.length * WALLPAPER_PROGRESS_UNITS,
    onProgress,
  );

  const manifest: BackupManifest = {
    version: BACKUP_FORMAT_VERSION,
    exportedAt,
    selectedSubjectId: (await readTimer(connection)).subjectId,
    tables: Object.fromEntries(
      BACKUP_TABLES.map(({ name, columnNames }) => [
        name,
        { columns: columnNames, rowCount: rowCounts[name] ?? 0 },
      ]),
    ),
    wallpapers: wallpapers.map(({ id, createdAt }) => ({ id, createdAt })),
  };
  await addJsonEntry(zip, MANIFEST_ENTRY_NAME, manifest);
  const portablePreferences = selectPortablePreferences(await preferences.readAll());
  await addJsonEntry(zip, PREFERENCES_ENTRY_NAME, portablePreferences);

  for (const table of BACKUP_TABLES) {
    const isLarge = (rowCounts[table.name] ?? 0) > MAX_DEFLATED_ROW_COUNT;
    await zip.addEntry(
      getTableEntryName(table.name),
      isLarge ? 'stored' : 'deflated',
      (appendBytes) =>
        streamBackupRows(connection, table, (rows) => {
          const bytes = strToU8(rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
          return appendInChunks(appendBytes, bytes, rows.length, advanceProgress);
        }),
    );
  }

  for (const [index, { fileName }] of wallpapers.entries()) {
    const bytes = await wallpaperFiles.readFile(fileName);
    await zip.addEntry(getWallpaperEntryName(index), 'stored', (appendBytes) =>
      appendInChunks(appendBytes, bytes, WALLPAPER_PROGRESS_UNITS, advanceProgress),
    );
  }
}

export function exportBackup(
  services: Services,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  return writeExportFile(services, 'Switchback-{date}.zip', async (connection, append, now) => {
    const zip = createZipWriter(append);
    await writeBackupEntries(services, connection, zip, now, onProgress);
    await zip.finish();
  });
}

export function exportSessionsCsv(
  services: Services,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  return writeExportFile(services, 'Switchback-sessions-{date}.csv', async (connection, append) => {
    const advanceProgress = createProgressTracker(await countSessionRows(connection), onProgress);
    await append(strToU8(SESSIONS_CSV_HEADER));
    await streamCsvSessions(connection, async (sessions) => {
      await append(strToU8(formatSessionsCsv(sessions)));
      await advanceProgress(sessions.length);
    });
  });
}

/** Hands a backup to the share sheet, and records it as the last export. */
export async function shareBackup(
  { preferences, sharing }: Services,
  { uri, exportedAt }: ExportedFile,
): Promise<void> {
  await sharing.shareFile(uri, 'application/zip');
  await preferences.update('backup', { lastExportedAt: exportedAt });
}

export function shareSessionsCsv({ sharing }: Services, { uri }: ExportedFile): Promise<void> {
  return sharing.shareFile(uri, 'text/csv');
}
