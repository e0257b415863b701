import { strToU8, unzipSync, zipSync } from 'fflate';

import { BackupError } from '@/lib/backup/backup-error';
import {
  createBackupBytes,
  createServicesWithData,
  editBackupEntry,
  readPortableState,
  readStoredState,
  restoreBackupBytes,
} from '@/tests/support/backup-fixtures';
import type { TestServices } from '@/tests/support/create-test-services';

import { openBackup } from './open-backup';

const GIGABYTE = 2 ** 30;
const DIRECTORY_HEADER_BYTES = 46;

let source: TestServices;
let target: TestServices;
let backupBytes: Uint8Array;

beforeEach(async () => {
  source = await createServicesWithData('New');
  target = await createServicesWithData('Old');
  backupBytes = await createBackupBytes(source);
});

/** Restores `bytes` into `target`, and checks that a refusal changed nothing. */
async function getRestoreOutcome(bytes: Uint8Array) {
  const earlierState = await readStoredState(target);
  try {
    await restoreBackupBytes(target, bytes);
  } catch (error) {
    expect(await readStoredState(target)).toEqual(earlierState);
    return error instanceof BackupError ? error.problem : error;
  }
  expect(await readPortableState(target)).toEqual(await readPortableState(source));
  return 'restored';
}

function renameEntries(rename: (name: string) => string) {
  const entries = Object.entries(unzipSync(backupBytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [rename(name), bytes]).reverse());
}

function findDirectoryHeader(zip: Buffer, entryName: string) {
  return zip.lastIndexOf(entryName) - DIRECTORY_HEADER_BYTES;
}

test('backup with any byte flipped is reported as damaged, unless the byte is unused', async () => {
  const outcomes = new Set<unknown>();

  for (let offset = 0; offset < backupBytes.length; offset += 7) {
    const bytes = backupBytes.map((byte, index) => (index === offset ? byte ^ 0x11 : byte));
    outcomes.add(await getRestoreOutcome(bytes));
  }

  expect(outcomes).toEqual(new Set(['damaged', 'restored']));
});

test('backup with a flipped byte in a wallpaper is reported as damaged', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes.write('Q', bytes.indexOf('Photo of New'));

  expect(await getRestoreOutcome(bytes)).toBe('damaged');
});

test('backup truncated at any length is reported as damaged', async () => {
  const outcomes = new Set<unknown>();

  for (let byteCount = 0; byteCount < backupBytes.length; byteCount += 13) {
    outcomes.add(await getRestoreOutcome(backupBytes.subarray(0, byteCount)));
  }

  expect(outcomes).toEqual(new Set(['damaged']));
});

test.each<[string, string, (text: string) => string]>([
  ['an out-of-range value', 'tables/sessions.jsonl', (text) => text.replace(',25,', ',-25,')],
  ['a value of the wrong type', 'tables/decks.jsonl', (text) => text.replace('"New"', '7')],
  ['an impossible date', 'tables/exams.jsonl', (text) => text.replace('06-01', '02-30')],
  ['overlong text', 'tables/subjects.jsonl', (text) => text.replace('New', 'x'.repeat(41))],
  ['an extra value', 'tables/cards.jsonl', (text) => text.replace(']', ',1]')],
  ['a missing row', 'tables/letters.jsonl', () => ''],
  ['a repeated id', 'tables/letters.jsonl', (text) => text + text],
  ['a card in no deck', 'tables/cards.jsonl', (text) => text.replace(',"id-', ',"x-')],
  ['an endless line', 'tables/letters.jsonl', () => ' '.repeat(2 ** 20)],
  ['unknown columns', 'switchback.json', (text) => text.replace('"front"', '"question"')],
  ['unreadable preferences', 'preferences.json', (text) => text.slice(1)],
])('backup with %s is reported as damaged', async (_, entryName, edit) => {
  expect(await getRestoreOutcome(editBackupEntry(backupBytes, entryName, edit))).toBe('damaged');
});

test.each([
  ['a spreadsheet', strToU8('Subject,Date\r\n"Law",2027-01-31\r\n')],
  ['a zip of another app', zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['an empty zip', zipSync({})],
])('backup restore refuses %s as a foreign file', async (_, bytes) => {
  expect(await getRestoreOutcome(bytes)).toBe('foreignFile');
});

test('backup from a newer version is refused as newer, whatever else it holds', async () => {
  const bytes = zipSync({ 'switchback.json': strToU8('{"version":2}') });

  expect(await getRestoreOutcome(bytes)).toBe('newerVersion');
});

test('backup above the file size limit is refused without being read', async () => {
  const readBytes = jest.fn();

  await expect(openBackup({ byteCount: GIGABYTE + 1, readBytes })).rejects.toMatchObject({
    problem: 'fileTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('backup above the unpacked size limit is refused', async () => {
  const bytes = Buffer.from(backupBytes);
  const headerOffset = findDirectoryHeader(bytes, 'tables/cards.jsonl');
  bytes.writeUInt32LE(GIGABYTE / 2, headerOffset + 20);
  bytes.writeUInt32LE(2 * GIGABYTE, headerOffset + 24);

  expect(await getRestoreOutcome(bytes)).toBe('contentTooLarge');
});

test('backup with an entry that unpacks to more than it declares is reported as damaged', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt32LE(10, findDirectoryHeader(bytes, 'tables/cards.jsonl') + 24);

  expect(await getRestoreOutcome(bytes)).toBe('damaged');
});

test('backup packed again with a password is refused as unsupported', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes.writeUInt8(1, 6);
  bytes.writeUInt8(1, findDirectoryHeader(bytes, 'switchback.json') + 8);

  expect(await getRestoreOutcome(bytes)).toBe('unsupportedZip');
});

test('backup packed again by Finder restores', async () => {
  const bytes = zipSync({
    'Résumé 2/': new Uint8Array(),
    'Résumé 2/.DS_Store': strToU8('Bud1'),
    '__MACOSX/Résumé 2/._switchback.json': strToU8('Mac OS X'),
    ...renameEntries((name) => `Résumé 2/${name}`),
  });

  expect(await getRestoreOutcome(bytes)).toBe('restored');
});

test('backup packed again on Windows, with backslashes and no compression, restores', async () => {
  const entries = renameEntries((name) => `Backup/${name}`.replaceAll('/', '\\'));

  expect(await getRestoreOutcome(zipSync(entries, { level: 0 }))).toBe('restored');
});

test('backup with a table saved by Notepad restores', async () => {
  const bytes = editBackupEntry(
    backupBytes,
    'tables/cards.jsonl',
    (text) => `\uFEFF${text.replace('\n', '\r\n')}\r\n`,
  );

  expect(await getRestoreOutcome(bytes)).toBe('restored');
});

test('backup packed together with another is refused as ambiguous', async () => {
  const bytes = zipSync({
    ...renameEntries((name) => `a/${name}`),
    ...renameEntries((name) => `b/${name}`),
  });

  expect(await getRestoreOutcome(bytes)).toBe('multipleBackups');
});
