import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { SUBJECT_COLORS } from '@/constants/subjects';
import { createCardSearchText } from '@/lib/cards/search-text';
import { upsertSubject } from '@/services/storage/queries/subjects';
import { cards, decks, reviewLogs } from '@/services/storage/schema/cards';
import { exams } from '@/services/storage/schema/exams';
import { letters } from '@/services/storage/schema/letters';
import { wallpapers } from '@/services/storage/schema/wallpapers';
import { awardAchievements } from '@/services/use-cases/award-achievements';
import { type ExportedFile, exportBackup } from '@/services/use-cases/export-data';
import { openBackup } from '@/services/use-cases/open-backup';
import { restoreBackup } from '@/services/use-cases/restore-backup';
import { syncNotifications } from '@/services/use-cases/sync-notifications';
import { updateTimer } from '@/services/use-cases/timer';

import { createTestServices, type TestServices } from './create-test-services';
import { createSelectedFile } from './fake-files';
import { insertSession } from './fixtures';

export async function insertWallpaper(services: TestServices, bytes: Uint8Array) {
  const id = services.createId();
  const fileName = `${id}.jpg`;
  await services.wallpaperFiles.writeFile(fileName, bytes);
  await services.database.write((connection) =>
    connection.insert(wallpapers).values({ id, fileName, createdAt: services.clock.now() }),
  );
}

/** Adds one row to every table that a backup holds. Each text is `text`; the letter is sealed. */
export async function insertStudyData(services: TestServices, text: string) {
  const id = services.createId();
  const createdAt = services.clock.now();
  const subject = { id, name: text, color: SUBJECT_COLORS.Teal, icon: 'atom' as const, createdAt };
  await services.database.write((connection) => upsertSubject(connection, subject));
  await insertSession(services, '2027-01-31T10:00', { subjectId: id });
  await insertWallpaper(services, strToU8(`Photo of ${text}`));

  await services.database.write(async (connection) => {
    const named = { id, name: text, subjectId: id, createdAt };
    const sides = { front: text, back: text, searchText: createCardSearchText(text, text) };
    const deliverAt = new Date('2030-06-01T00:00').getTime();
    await connection.insert(decks).values(named);
    await connection
      .insert(cards)
      .values({ id, deckId: id, ...sides, dueAt: createdAt, createdAt });
    await connection
      .insert(reviewLogs)
      .values({ id, cardId: id, grade: 2, reviewedAt: createdAt, newInterval: 1 });
    await connection.insert(exams).values({ ...named, examDate: '2027-06-01' });
    await connection
      .insert(letters)
      .values({ id, title: text, body: text, writtenAt: createdAt, deliverAt, state: 'sealed' });
    await awardAchievements(connection, 'letter', createdAt);
  });
}

/** Services with `insertStudyData` applied. */
export async function createServicesWithData(text: string) {
  const services = await createTestServices();
  await insertStudyData(services, text);
  services.sqlite.run('update achievements set is_celebrated = 1');
  return services;
}

export function getExportBytes(services: TestServices, { uri }: ExportedFile) {
  const bytes = services.files.exportsByUri.get(uri);
  if (!bytes) throw new Error(`No export has the uri ${uri}`);
  return bytes;
}

export async function createBackupBytes(services: TestServices) {
  return getExportBytes(services, await exportBackup(services));
}

export async function restoreBackupBytes(services: TestServices, bytes: Uint8Array) {
  await restoreBackup(services, await openBackup(createSelectedFile('backup.zip', bytes)));
}

/** Packs the backup again with the text of one entry changed or added. */
export function editBackupEntry(bytes: Uint8Array, name: string, edit: (text: string) => string) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries[name] ?? new Uint8Array());
  return zipSync({ ...entries, [name]: strToU8(edit(text)) });
}

export function selectValues({ sqlite }: Pick<TestServices, 'sqlite'>, statement: string) {
  return sqlite.exec(statement)[0]?.values ?? [];
}

export function listTableNames(services: Pick<TestServices, 'sqlite'>) {
  const statement = `select name from sqlite_master where type = 'table' order by name`;
  return selectValues(services, statement).flat().map(String);
}

/** Every row of every table, by table name. */
export function readTables(services: Pick<TestServices, 'sqlite'>) {
  return Object.fromEntries(
    listTableNames(services).map((name) => [
      name,
      selectValues(services, `select * from ${name} order by rowid`),
    ]),
  );
}

/** All stored state: tables, preferences and wallpaper files. */
export async function readStoredState(services: TestServices) {
  return {
    tables: readTables(services),
    preferences: await services.preferences.readAll(),
    wallpaperFiles: new Map(services.wallpaperFiles.bytesByFileName),
  };
}

/** The state that a restore reproduces. Wallpapers get new file names, so their bytes stand in. */
export async function readPortableState(services: TestServices) {
  const { tables, preferences, wallpaperFiles } = await readStoredState(services);
  return {
    ...tables,
    timer_state: null,
    wallpapers: tables.wallpapers?.map(([id, fileName, createdAt]) => [
      id,
      wallpaperFiles.get(String(fileName)),
      createdAt,
    ]),
    wallpaperFileCount: wallpaperFiles.size,
    preferences: { ...preferences, backup: null },
  };
}

/** Starts a work phase and waits until its notification is scheduled. */
export async function startTimer(services: TestServices) {
  await updateTimer(services, { type: 'start' });
  await syncNotifications(services);
}
