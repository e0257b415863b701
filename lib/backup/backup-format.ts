// docs/backup-format.md describes this format.
import * as v from '@badrap/valita';

import { createRangeSchema } from '@/lib/validation/schemas';

import { BackupError, decodeEntry } from './backup-error';
import { COUNT_SCHEMA, ID_SCHEMA, TIMESTAMP_SCHEMA } from './value-schemas';

export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'switchback.json';
export const PREFERENCES_ENTRY_NAME = 'preferences.json';

export function getTableEntryName(tableName: string): string {
  return `tables/${tableName}.jsonl`;
}

export function getWallpaperEntryName(index: number): string {
  return `wallpapers/${index + 1}.jpg`;
}

const VERSION_SCHEMA = v.object({ version: createRangeSchema(1, Infinity) });

const MANIFEST_SCHEMA = VERSION_SCHEMA.extend({
  exportedAt: TIMESTAMP_SCHEMA,
  /** All that a backup keeps of the timer: a restored countdown could end in a false session. */
  selectedSubjectId: ID_SCHEMA.nullable(),
  tables: v.record(v.object({ columns: v.array(v.string()), rowCount: COUNT_SCHEMA })),
  wallpapers: v.array(v.object({ id: ID_SCHEMA, createdAt: TIMESTAMP_SCHEMA })),
});

export type BackupManifest = v.Infer<typeof MANIFEST_SCHEMA>;

/** By table name. */
export type RowCounts = Record<string, number>;

export function parseManifest(json: unknown): BackupManifest {
  // A newer manifest may differ in any other field, so the version is checked first.
  const { version } = decodeEntry(MANIFEST_ENTRY_NAME, () =>
    VERSION_SCHEMA.parse(json, { mode: 'strip' }),
  );
  if (version > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version is ${version}`);
  }
  return decodeEntry(MANIFEST_ENTRY_NAME, () => MANIFEST_SCHEMA.parse(json, { mode: 'strip' }));
}
