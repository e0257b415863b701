import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam, insertSubjectWithCards } from '@/tests/support/exam-fixtures';
import { insertSession, insertSubject } from '@/tests/support/fixtures';

import { findExamDetail } from './exam-detail';

function readDetail({ database, clock }: TestServices, examId: string) {
  return database.read((connection) => findExamDetail(connection, examId, clock.now()));
}

test('sessions count from when the exam was set to the end of exam day', async () => {
  const services = await createTestServices({ now: '2027-02-01T10:00' });
  const subjectId = await insertSubject(services, 'Law');
  const examId = await insertExam(services, { subjectId, examDate: '2027-02-11' });
  await insertSession(services, '2027-02-01T09:00', { subjectId, minutes: 1 });
  await insertSession(services, '2027-02-01T10:00', { subjectId, minutes: 20 });
  await insertSession(services, '2027-02-11T23:50', { subjectId, minutes: 30 });
  await insertSession(services, '2027-02-12T00:00', { subjectId, minutes: 2 });

  expect(await readDetail(services, examId)).toMatchObject({ sessionCount: 2, totalMinutes: 50 });
});

test('a session in another time zone counts by its own date', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubject(services, 'Law');
  const examId = await insertExam(services, { subjectId, examDate: '2027-02-11' });
  await insertSession(services, '2027-02-10T22:30', { subjectId });
  services.sqlite.run(`update sessions set local_date = '2027-02-12'`);

  expect(await readDetail(services, examId)).toMatchObject({ sessionCount: 0 });
});

test('the card counts of a subject add up across its decks', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubjectWithCards(services, 'Law', [{}, { intervalDays: 3 }]);
  await insertSubjectWithCards(services, 'Tort', [{ dueTime: '2027-02-20T10:00' }]);
  services.sqlite.run('update decks set subject_id = ?', [subjectId]);

  expect(await readDetail(services, await insertExam(services, { subjectId }))).toMatchObject({
    cardCount: 3,
    learnedCount: 2,
    lateCount: 3,
    firstLateDueAt: new Date('2027-02-20T10:00').getTime(),
  });
});

test('sessions and cards of other subjects do not count', async () => {
  const services = await createTestServices();
  const otherSubjectId = await insertSubjectWithCards(services, 'Art', [{}]);
  await insertSession(services, '2027-02-02T10:00', { subjectId: otherSubjectId });
  const examId = await insertExam(services, { subjectId: await insertSubject(services, 'Law') });

  expect(await readDetail(services, examId)).toMatchObject({ sessionCount: 0, cardCount: 0 });
});

test('an exam without a subject does not count sessions without a subject', async () => {
  const services = await createTestServices();
  await insertSession(services, '2027-02-02T10:00');

  expect(await readDetail(services, await insertExam(services))).toMatchObject({ sessionCount: 0 });
});

test('a card is learned from an interval of 21 days', async () => {
  const services = await createTestServices();
  const subjectId = await insertSubjectWithCards(services, 'Law', [
    { intervalDays: 20 },
    { intervalDays: 21 },
  ]);

  expect(await readDetail(services, await insertExam(services, { subjectId }))).toMatchObject({
    cardCount: 2,
    learnedCount: 1,
  });
});

test.each([
  ['2027-02-11', '2027-02-10T23:59', '2027-02-11T00:00'],
  ['2027-03-29', '2027-03-28T23:59', '2027-03-29T00:00'],
  ['2028-03-01', '2028-02-29T23:59', '2028-03-01T00:00'],
])('for an exam on %s, cards are late from local midnight', async (examDate, ...dueTimes) => {
  const services = await createTestServices();
  const cardFields = dueTimes.map((dueTime) => ({ dueTime }));
  const subjectId = await insertSubjectWithCards(services, 'Law', cardFields);
  const examId = await insertExam(services, { subjectId, examDate });

  expect(await readDetail(services, examId)).toMatchObject({ lateCount: 1 });
});

test('on exam day, a card that is already due is not late', async () => {
  const services = await createTestServices({ now: '2027-02-11T08:00' });
  const subjectId = await insertSubjectWithCards(services, 'Law', [
    { dueTime: '2027-02-11T08:00' },
    { dueTime: '2027-02-11T20:00' },
  ]);
  const examId = await insertExam(services, { subjectId, examDate: '2027-02-11' });

  expect(await readDetail(services, examId)).toMatchObject({ lateCount: 1 });
});
