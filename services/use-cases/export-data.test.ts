import { strFromU8, unzipSync } from 'fflate';

import { loadSampleData } from '@/dev/sample-data/load-sample-data';
import {
  createBackupBytes,
  createServicesWithData,
  getExportBytes,
  insertStudyData,
  insertWallpaper,
} from '@/tests/support/backup-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import {
  failNextStatement,
  grantPremium,
  insertSession,
  insertSubject,
} from '@/tests/support/fixtures';

import { countBackupContent, exportBackup, exportSessionsCsv, shareBackup } from './export-data';

afterEach(() => jest.restoreAllMocks());

async function exportEntryTexts(services: TestServices) {
  const entries = Object.entries(unzipSync(await createBackupBytes(services)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

async function exportCsvLines(services: TestServices) {
  const bytes = getExportBytes(services, await exportSessionsCsv(services));
  return Buffer.from(bytes).toString().split('\r\n');
}

test('backup holds the manifest, preferences, tables and wallpapers', async () => {
  const entries = await exportEntryTexts(await createServicesWithData('Law'));

  expect(Object.keys(entries)).toEqual([
    'switchback.json',
    'preferences.json',
    'tables/subjects.jsonl',
    'tables/sessions.jsonl',
    'tables/decks.jsonl',
    'tables/cards.jsonl',
    'tables/review_logs.jsonl',
    'tables/exams.jsonl',
    'tables/letters.jsonl',
    'tables/achievements.jsonl',
    'wallpapers/1.jpg',
  ]);
});

test('backup leaves out the entitlement and notification ids', async () => {
  const services = await createServicesWithData('Law');
  await grantPremium(services);
  services.sqlite.run(`update letters set notification_id = 'alarm-17'`);

  const text = Object.values(await exportEntryTexts(services)).join();

  expect(text).not.toMatch(/entitlement|premium|alarm-17/i);
});

test('backup leaves out a wallpaper whose file is missing', async () => {
  const services = await createServicesWithData('Law');
  services.wallpaperFiles.bytesByFileName.clear();

  const entries = await exportEntryTexts(services);

  expect(entries['switchback.json']).toContain('"wallpapers": []');
});

test('backup excludes a write that is requested while it is being made', async () => {
  const services = await createServicesWithData('Law');
  let insertion: Promise<void> | undefined;

  const file = await exportBackup(services, () => {
    insertion ??= insertStudyData(services, 'Latecomer');
  });
  await insertion;

  const entries = Object.values(unzipSync(getExportBytes(services, file)));
  expect(entries.map((bytes) => strFromU8(bytes)).join()).not.toContain('Latecomer');
});

test('backup reports progress that rises to 1', async () => {
  const services = await createTestServices();
  await loadSampleData(services);
  const reports: number[] = [];

  await exportBackup(services, (progress) => reports.push(progress));

  expect(reports).toEqual([...reports].sort((a, b) => a - b));
  expect(reports[0]).toBeLessThan(0.1);
  expect(reports.at(-1)).toBeCloseTo(1);
});

test('backup that fails leaves no partial file', async () => {
  const services = await createServicesWithData('Law');
  failNextStatement(services, /from letters/);

  await expect(exportBackup(services)).rejects.toThrow();

  expect(services.files.exportsByUri.size).toBe(0);
});

test('backup that cannot be shared is not recorded as the last export', async () => {
  const services = await createTestServices();
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('No share sheet'));

  await expect(shareBackup(services, await exportBackup(services))).rejects.toThrow();

  expect(await services.preferences.read('backup')).toEqual({ lastExportedAt: null });
});

test('the CSV lists sessions oldest first, with local dates', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Français');
  await insertSession(services, '2027-01-31T00:10', { subjectId, minutes: 50 });
  await insertSession(services, '2027-01-30T09:05');

  expect(await exportCsvLines(services)).toEqual([
    '\uFEFFSubject,Date,Start time,Minutes,Planned minutes,Started (UTC),Ended (UTC)',
    '"No subject",2027-01-30,09:05,25,25,2027-01-30 08:05:00,2027-01-30 08:30:00',
    '"Français",2027-01-31,00:10,50,50,2027-01-30 23:10:00,2027-01-31 00:00:00',
    '',
  ]);
});

test('a wallpaper whose file is missing is not counted as content', async () => {
  const services = await createTestServices();
  await insertWallpaper(services, Uint8Array.of(1));
  services.wallpaperFiles.bytesByFileName.clear();
  await insertWallpaper(services, Uint8Array.of(2));

  const rowCounts = await services.database.read((connection) =>
    countBackupContent(connection, services.wallpaperFiles),
  );

  expect(rowCounts.wallpapers).toBe(1);
});

test('the CSV keeps the date and time of a session after travel', async () => {
  const services = await createTestServices();
  await insertSession(services, '2027-01-30T15:10');
  setTimeZone('Asia/Kathmandu');

  const [, line] = await exportCsvLines(services);

  expect(line).toContain(',2027-01-30,15:10,');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+44', `"'+44"`],
  ['-A1', `"'-A1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['Law, "EU"', '"Law, ""EU"""'],
  ['Law;=1+1', '"Law;=1+1"'],
])('the CSV keeps the subject %s as text', async (name, expectedCell) => {
  const services = await createServicesWithData(name);

  const [, line] = await exportCsvLines(services);

  expect(line?.split(',2027')[0]).toBe(expectedCell);
});

test('the CSV lists each of many simultaneous sessions once', async () => {
  const services = await createTestServices();
  for (let index = 0; index < 501; index += 1) await insertSession(services, '2027-01-31T10:00');

  expect(await exportCsvLines(services)).toHaveLength(503);
});
