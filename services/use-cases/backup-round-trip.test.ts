// A restore validates every row, so it must accept the extremes that the use cases can write.
import { SUBJECT_COLORS, SUBJECT_ICON_NAMES } from '@/constants/subjects';
import { type Grade, GRADES } from '@/lib/cards/schedule-card';
import { cards } from '@/services/storage/schema/cards';
import {
  createBackupBytes,
  createServicesWithData,
  insertWallpaper,
  readTables,
  restoreBackupBytes,
  selectValues,
} from '@/tests/support/backup-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';
import { createRunningTimer, updateTimerAt } from '@/tests/support/timer';

import { deleteCard, restoreCard, saveCard } from './cards';
import { saveDeck } from './decks';
import { saveExam } from './exams';
import { importCards } from './import-cards';
import { sealLetter } from './letters';
import { recordGrade } from './record-grade';
import { saveSubject } from './subjects';

async function restoreOnNewPhone(source: TestServices) {
  const target = await createTestServices();
  await restoreBackupBytes(target, await createBackupBytes(source));
  return target;
}

async function gradeOnlyCard(services: TestServices, grade: Grade) {
  const [card] = await readRows(services, cards);
  if (!card) throw new Error('The cards table is empty');
  const record = { card, reviewLogId: services.createId() };
  await services.database.write((connection) =>
    recordGrade(connection, record, grade, services.clock.now()),
  );
}

test('backup keeps the longest text of every field', async () => {
  const source = await createTestServices();
  const name = '𠮷'.repeat(40);
  const title = '𠮷'.repeat(80);
  const side = '𠮷'.repeat(1000);
  const body = '𠮷'.repeat(5000);
  await saveSubject(source, { name, color: SUBJECT_COLORS.Teal, icon: 'atom' });
  const deckId = await saveDeck(source, { name: title, subjectId: null });
  await saveCard(source, { deckId, front: side, back: side });
  await saveExam(source, { name: title, subjectId: null, examDate: '2037-02-01' });
  await sealLetter(source, { id: 'letter', title, body, deliveryDate: '2037-02-01' });

  const target = await restoreOnNewPhone(source);

  const statement = `select subjects.name, decks.name, front, back, exams.name, title, body
    from subjects, decks, cards, exams, letters`;
  expect(selectValues(target, statement)).toEqual([[name, title, side, side, title, title, body]]);
});

test('backup keeps every subject colour and icon', async () => {
  const source = await createTestServices();
  for (const icon of SUBJECT_ICON_NAMES) {
    await saveSubject(source, { name: `Icon ${icon}`, color: SUBJECT_COLORS.Teal, icon });
  }
  for (const color of Object.values(SUBJECT_COLORS)) {
    await saveSubject(source, { name: color, color, icon: 'atom' });
  }

  const target = await restoreOnNewPhone(source);

  expect(readTables(target).subjects).toEqual(readTables(source).subjects);
});

test.each([
  ['longest interval', GRADES.easy, [7, 36_500]],
  ['lowest ease', GRADES.hard, [1.3, 1]],
])('backup keeps a card at the %s', async (_, grade, expectedValues) => {
  const source = await createServicesWithData('Law');
  for (let index = 0; index < 30; index += 1) await gradeOnlyCard(source, grade);

  const target = await restoreOnNewPhone(source);

  expect(selectValues(target, 'select ease, interval_days from cards')).toEqual([expectedValues]);
});

test('backup keeps a session that was extended to the longest phase', async () => {
  const source = await createRunningTimer({ workMin: 118 });
  await updateTimerAt(source, '10:01', { type: 'extend' });
  await updateTimerAt(source, '10:02', { type: 'extend' });
  await updateTimerAt(source, '13:00');

  const target = await restoreOnNewPhone(source);

  expect(selectValues(target, 'select planned_min, actual_min from sessions')).toEqual([
    [118, 120],
  ]);
});

test('backup keeps a session during which the clock moved back by years', async () => {
  const source = await createRunningTimer();
  await updateTimerAt(source, '2019-12-31T09:00');
  await updateTimerAt(source, '2019-12-31T09:25');

  const target = await restoreOnNewPhone(source);

  expect(selectValues(target, 'select local_date from sessions')).toEqual([['2019-12-31']]);
});

test('backup keeps the order of cards after deletions, an undo and a clock change', async () => {
  const source = await createTestServices();
  // More than one export page and one restore batch.
  const sides = Array.from({ length: 1200 }, (_, index) => ({ front: `${index}`, back: 'Back' }));
  const deckId = await saveDeck(source, { name: 'Law', subjectId: null });
  await importCards(source, { cards: sides, deck: deckId, pace: 'all' });
  const [firstId, secondId] = selectValues(source, 'select id from cards order by position').flat();
  await deleteCard(source, String(firstId));
  const deletedCard = await deleteCard(source, String(secondId));
  source.clock.setTime('2020-01-01T10:00');
  await saveCard({ ...source, createId: () => 'a' }, { deckId, front: 'Last', back: 'Back' });
  await restoreCard(source, deletedCard);

  const target = await restoreOnNewPhone(source);

  const fronts = selectValues(target, 'select front from cards order by position').flat();
  expect(fronts).toEqual([...sides.slice(1).map(({ front }) => front), 'Last']);
});

test('backup whose first wallpaper file is missing restores the other one', async () => {
  const source = await createServicesWithData('Law');
  source.wallpaperFiles.bytesByFileName.clear();
  await insertWallpaper(source, Uint8Array.of(7));

  const target = await restoreOnNewPhone(source);

  expect([...target.wallpaperFiles.bytesByFileName.values()]).toEqual([Uint8Array.of(7)]);
});
