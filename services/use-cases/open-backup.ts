import { assertIntact, assertWithinLimits, BackupError } from '@/lib/backup/backup-error';
import {
  type BackupManifest,
  getTableEntryName,
  getWallpaperEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  PREFERENCES_ENTRY_NAME,
  type RowCounts,
} from '@/lib/backup/backup-format';
import { parseBackupPreferences } from '@/lib/backup/backup-preferences';
import { readEntryJson } from '@/lib/backup/read-zip-entry';
import { type ByteSource, listZipEntries, type ZipEntry } from '@/lib/backup/zip-directory';
import type { Preferences } from '@/lib/preferences/preference-schemas';
import { BACKUP_TABLES, type BackupTable } from '@/services/storage/backup-tables';
import type { Services } from '@/services/types';

/** A backup whose structure is valid. Its rows and wallpapers are checked as they are restored. */
export type Backup = {
  source: ByteSource;
  exportedAt: number;
  selectedSubjectId: string | null;
  preferences: Partial<Preferences>;
  tables: { table: BackupTable; rowCount: number; entry: ZipEntry }[];
  wallpapers: (BackupManifest['wallpapers'][number] & { entry: ZipEntry })[];
};

/** A zip that was unpacked and packed again has its entries inside a directory. */
function hasRelativeName(entry: ZipEntry, relativeName: string): boolean {
  return `/${entry.name}`.endsWith(`/${relativeName}`);
}

function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, duplicate] = entries.filter((item) => hasRelativeName(item, MANIFEST_ENTRY_NAME));
  if (duplicate) throw new BackupError('multipleBackups', `${duplicate.name} is a second manifest`);
  if (entry) return entry;

  const hasAllTables = BACKUP_TABLES.every(({ name }) =>
    entries.some((item) => hasRelativeName(item, getTableEntryName(name))),
  );
  throw new BackupError(hasAllTables ? 'damaged' : 'foreignFile', 'the manifest is missing');
}

/** Reads what `source` holds. Rejects with a `BackupError` when it cannot be restored. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  assertWithinLimits(source.byteCount);
  const entries = await listZipEntries(source);
  const manifestEntry = findManifestEntry(entries);
  const manifest = parseManifest(await readEntryJson(source, manifestEntry));
  assertWithinLimits(
    source.byteCount,
    entries.reduce((total, entry) => total + entry.unpackedByteCount, 0),
  );

  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(relativeName: string): ZipEntry {
    const entry = entriesByName.get(rootDirectory + relativeName);
    assertIntact(entry !== undefined, `${relativeName} is missing`);
    return entry;
  }

  const preferencesJson = await readEntryJson(source, getEntry(PREFERENCES_ENTRY_NAME));
  return {
    source,
    exportedAt: manifest.exportedAt,
    selectedSubjectId: manifest.selectedSubjectId,
    preferences: parseBackupPreferences(preferencesJson, manifest.exportedAt),
    tables: BACKUP_TABLES.map((table) => {
      const listing = manifest.tables[table.name];
      assertIntact(
        listing?.columns.join() === table.columnNames.join(),
        `the manifest lists unexpected columns for ${table.name}`,
      );
      return { table, rowCount: listing.rowCount, entry: getEntry(getTableEntryName(table.name)) };
    }),
    wallpapers: manifest.wallpapers.map((wallpaper, index) => ({
      ...wallpaper,
      entry: getEntry(getWallpaperEntryName(index)),
    })),
  };
}

export function getBackupRowCounts({ tables, wallpapers }: Backup): RowCounts {
  const entries = tables.map(({ table, rowCount }) => [table.name, rowCount]);
  return { ...Object.fromEntries(entries), wallpapers: wallpapers.length };
}

/** Resolves to null when the user cancels the picker. */
export async function pickBackup({ files }: Services): Promise<Backup | null> {
  const file = await files.pickFile();
  return file && openBackup(file);
}
