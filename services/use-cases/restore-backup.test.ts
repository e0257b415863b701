import fc from 'fast-check';

import { loadSampleData } from '@/dev/sample-data/load-sample-data';
import { createSubjectNameKey } from '@/lib/subjects/subject';
import { cleanText } from '@/lib/text/validate-text';
import { INITIAL_TIMER_STATE } from '@/lib/timer/timer-state';
import { readTimer } from '@/services/storage/queries/timer';
import {
  createBackupBytes,
  createServicesWithData,
  editBackupEntry,
  insertStudyData,
  insertWallpaper,
  readPortableState,
  readStoredState,
  readTables,
  restoreBackupBytes,
  selectValues,
  startTimer,
} from '@/tests/support/backup-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { createSelectedFile } from '@/tests/support/fake-files';
import { grantPremium } from '@/tests/support/fixtures';
import { type FaultKind, injectWriteFault } from '@/tests/support/inject-write-fault';

import { deleteAllData } from './delete-all-data';
import { launchApp } from './launch-app';
import { openBackup } from './open-backup';
import { restoreBackup } from './restore-backup';

afterEach(() => jest.restoreAllMocks());

const TEXT_ARBITRARY = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.string({ unit: fc.constantFrom('"', '\\', '\n', '\r', '\u2028', '[', '1', 'é', '𠮷') }),
  )
  .map(cleanText)
  .filter((text) => text !== '');

const DATA_ARBITRARY = fc.record({
  texts: fc.uniqueArray(TEXT_ARBITRARY, { selector: createSubjectNameKey, maxLength: 6 }),
  photo: fc.uint8Array({ maxLength: 500, size: 'max' }),
  easeHundredths: fc.integer({ min: 130, max: 2000 }),
  workMin: fc.integer({ min: 1, max: 120 }),
  draftBody: fc.string({ unit: 'binary' }),
});

test('backup export, delete and restore is the identity for random data', async () => {
  await fc.assert(
    fc.asyncProperty(
      DATA_ARBITRARY,
      async ({ texts, photo, easeHundredths, workMin, draftBody }) => {
        const services = await createTestServices();
        for (const text of texts) await insertStudyData(services, text);
        await insertWallpaper(services, photo);
        services.sqlite.run('update cards set ease = ?', [easeHundredths / 100]);
        await services.preferences.update('timer', { workMin });
        await services.preferences.update('letterDraft', { body: draftBody });
        const expectedState = await readPortableState(services);

        const bytes = await createBackupBytes(services);
        await deleteAllData(services);
        await restoreBackupBytes(services, bytes);

        expect(await readPortableState(services)).toEqual(expectedState);
      },
    ),
    { numRuns: 30 },
  );
});

test('backup of a semester restores on another phone', async () => {
  const source = await createTestServices();
  await loadSampleData(source);
  const target = await createServicesWithData('Old');

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await readPortableState(target)).toEqual(await readPortableState(source));
});

test('backup keeps multi-byte text that spans read chunks', async () => {
  const source = await createTestServices();
  for (let index = 0; index < 20; index += 1) await insertStudyData(source, `Subject ${index}`);
  source.sqlite.run('update letters set body = ?', ['𠮷é語'.repeat(1666)]);
  const target = await createTestServices();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(readTables(target).letters).toEqual(readTables(source).letters);
});

test('backup keeps a photo that contains zip signatures', async () => {
  const source = await createTestServices();
  const photo = new Uint8Array(Buffer.from('PK\x03\x04 PK\x07\x08 PK\x05\x06 '.repeat(9000)));
  await insertWallpaper(source, photo);
  const target = await createTestServices();

  await restoreBackupBytes(target, await createBackupBytes(source));

  const [restoredPhoto = ''] = target.wallpaperFiles.bytesByFileName.values();
  expect(Buffer.from(restoredPhoto).equals(photo)).toBe(true);
});

test.each<FaultKind>(['failure', 'kill'])(
  'backup restore with a %s at any write leaves the earlier data whole or completes',
  async (kind) => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const source = await createServicesWithData('New');
    await source.preferences.update('app', { colorScheme: 'dark' });
    await source.preferences.update('timer', { workMin: 50 });
    const bytes = await createBackupBytes(source);
    const restoredState = await readPortableState(source);
    const outcomes = new Set<boolean>();

    for (let writeIndex = 0, wasReached = true; wasReached; writeIndex += 1) {
      const target = await createServicesWithData('Old');
      const earlierState = await readStoredState(target);
      const fault = injectWriteFault(target, kind, writeIndex);
      const [{ status }] = await Promise.allSettled([restoreBackupBytes(target, bytes)]);
      wasReached = fault.stop();

      const isRestored = status === 'fulfilled';
      // After a single failure the earlier data must be back without a relaunch.
      if (kind === 'kill' || isRestored) await launchApp(target);
      const state = await (isRestored ? readPortableState(target) : readStoredState(target));
      expect(state).toEqual(isRestored ? restoredState : earlierState);
      outcomes.add(isRestored);
    }
    expect([...outcomes]).toEqual([false, true]);
  },
);

test('backup restore that is cancelled leaves the earlier data whole', async () => {
  const bytes = await createBackupBytes(await createServicesWithData('New'));
  const target = await createServicesWithData('Old');
  const earlierState = await readStoredState(target);
  const backup = await openBackup(createSelectedFile('backup.zip', bytes));

  const restore = restoreBackup(target, backup, (progress) => {
    if (progress === 1) throw new Error('Cancelled');
  });

  await expect(restore).rejects.toThrow('Cancelled');
  expect(await readStoredState(target)).toEqual(earlierState);
});

test('backup restored twice duplicates nothing', async () => {
  const services = await createServicesWithData('Law');
  const expectedState = await readPortableState(services);
  const bytes = await createBackupBytes(services);

  await restoreBackupBytes(services, bytes);
  await restoreBackupBytes(services, bytes);

  expect(await readPortableState(services)).toEqual(expectedState);
});

test('backup cannot grant Premium, even with an entitlement added to it', async () => {
  const source = await createServicesWithData('Law');
  await grantPremium(source);
  const withRows = editBackupEntry(
    await createBackupBytes(source),
    'tables/entitlement.jsonl',
    () => '[1,1,"yearly",4102444800000,0]\n',
  );
  const listing = `"entitlement":{"columns":["id","premium","product_id","expires_at","last_checked_at"],"rowCount":1},`;
  const bytes = editBackupEntry(withRows, 'switchback.json', (text) =>
    text.replace('"tables": {', `$&${listing}`),
  );
  const target = await createTestServices();

  await restoreBackupBytes(target, bytes);

  expect(readTables(target).entitlement).toEqual([]);
});

test('backup restore keeps the Premium of this phone', async () => {
  const target = await createTestServices();
  await grantPremium(target);

  await restoreBackupBytes(target, await createBackupBytes(await createTestServices()));

  expect(selectValues(target, 'select premium from entitlement')).toEqual([[1]]);
});

test('backup made while the timer ran restores a stopped timer with the same subject', async () => {
  const services = await createServicesWithData('Law');
  await startTimer(services);
  const bytes = await createBackupBytes(services);

  await restoreBackupBytes(services, bytes);

  const timer = await services.database.read(readTimer);
  expect(timer).toEqual({ ...INITIAL_TIMER_STATE, subjectId: 'id-000001' });
});

test('backup restore replaces the pending notifications with those of the restored data', async () => {
  const bytes = await createBackupBytes(await createServicesWithData('Law'));
  const target = await createTestServices();
  await startTimer(target);

  await restoreBackupBytes(target, bytes);

  const fireTimes = target.notifications.getPending().map(({ fireAt }) => new Date(fireAt));
  expect(fireTimes).toEqual([new Date('2030-06-01T08:00')]);
});

test('backup restore derives name keys and search text from the restored text', async () => {
  const original = await createBackupBytes(await createServicesWithData('Law'));
  const bytes = ['tables/subjects.jsonl', 'tables/cards.jsonl'].reduce(
    (edited, name) => editBackupEntry(edited, name, (text) => text.replaceAll('Law', 'Été')),
    original,
  );
  const target = await createTestServices();

  await restoreBackupBytes(target, bytes);

  expect(selectValues(target, 'select name_key, search_text from subjects, cards')).toEqual([
    ['ÉTÉ', 'ete\nete'],
  ]);
});

test('backup restore uses no id from the file as a path', async () => {
  const original = await createBackupBytes(await createServicesWithData('Law'));
  const bytes = editBackupEntry(original, 'switchback.json', (text) =>
    text.replace(/"id": "[^"]+"/, '"id": "../SQLite/switchback.db"'),
  );
  const target = await createTestServices();

  await restoreBackupBytes(target, bytes);

  expect(await target.wallpaperFiles.listFileNames()).toEqual(['id-000001.jpg']);
});

test('backup restore leaves the permission prompts of this phone as they are', async () => {
  const source = await createTestServices();
  await source.preferences.update('notifications', { hasAskedPermission: true });
  const target = await createTestServices();

  await restoreBackupBytes(target, await createBackupBytes(source));

  expect(await target.preferences.read('notifications')).toMatchObject({
    hasAskedPermission: false,
  });
});
