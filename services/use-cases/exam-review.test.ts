import { findExam } from '@/services/storage/queries/exams';
import { cards, reviewLogs } from '@/services/storage/schema/cards';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam, insertSubjectWithCards } from '@/tests/support/exam-fixtures';
import { failNextStatement, readRows } from '@/tests/support/fixtures';

import { answerExamCard, type ExamReview, startExamReview, undoExamAnswer } from './exam-review';

const MISSED = { isMissed: true };
const REMEMBERED = { isMissed: false };

async function createReview(
  cardFields: Parameters<typeof insertSubjectWithCards>[2],
  now?: string,
) {
  const services = await createTestServices({ now });
  const subjectId = await insertSubjectWithCards(services, 'Law', cardFields);
  const examId = await insertExam(services, { subjectId, examDate: '2027-02-11' });
  const exam = await services.database.read((connection) => findExam(connection, examId));
  if (exam === null) throw new Error(`Exam ${examId} was not stored`);
  return { services, review: await startExamReview(services, exam) };
}

function createNumberedCards(cardCount: number) {
  return Array.from({ length: cardCount }, (_, index) => ({ front: String(index) }));
}

/** Answers every card, and returns the fronts in the order shown. */
async function answerAllCards(services: TestServices, start: ExamReview, answer: typeof MISSED) {
  const fronts: string[] = [];
  let review = start;
  while (review.queue[0]) {
    fronts.push(review.queue[0].front);
    review = await answerExamCard(services, review, answer);
  }
  return fronts;
}

test('cards come by most lapses, then lowest ease, then shortest interval', async () => {
  const { review } = await createReview([
    { front: 'strong' },
    { front: 'short interval', intervalDays: 15 },
    { front: 'low ease', ease: 1.8 },
    { front: 'lapsed', lapses: 2 },
  ]);

  expect(review.queue.map(({ front }) => front)).toEqual([
    'lapsed',
    'low ease',
    'short interval',
    'strong',
  ]);
});

test('a card that is due before the exam is left out', async () => {
  const { review } = await createReview([{ dueTime: '2027-02-10T23:59' }]);

  expect(review).toMatchObject({ queue: [], remainingCount: 0 });
});

test('Missed grades Again', async () => {
  const { services, review } = await createReview([{}], '2027-02-01T10:00');

  await answerExamCard(services, review, MISSED);

  expect(await readRows(services, cards)).toMatchObject([
    { reps: 0, lapses: 1, intervalDays: 0, dueAt: new Date('2027-02-01T10:10').getTime() },
  ]);
  expect(await readRows(services, reviewLogs)).toMatchObject([{ grade: 0 }]);
});

test('Got it leaves the schedule alone', async () => {
  const { services, review } = await createReview([{}]);
  const originalCards = await readRows(services, cards);

  await answerExamCard(services, review, REMEMBERED);

  expect(await readRows(services, cards)).toEqual(originalCards);
  expect(await readRows(services, reviewLogs)).toEqual([]);
});

test('Undo after Missed restores every field and removes the log', async () => {
  const { services, review } = await createReview([{}]);
  const originalCards = await readRows(services, cards);

  await undoExamAnswer(services, await answerExamCard(services, review, MISSED));

  expect(await readRows(services, cards)).toEqual(originalCards);
  expect(await readRows(services, reviewLogs)).toEqual([]);
});

test('Undo returns to the previous card, in an earlier batch too', async () => {
  const { services, review: start } = await createReview(createNumberedCards(60));
  let review = start;
  while (review.answers.length < 50) review = await answerExamCard(services, review, MISSED);

  review = await undoExamAnswer(services, review);

  expect([review.queue[0]?.front, review.remainingCount]).toEqual(['49', 11]);
});

test('only one batch of a large deck is held', async () => {
  const { review } = await createReview(createNumberedCards(120));

  expect([review.queue.length, review.remainingCount]).toEqual([50, 120]);
});

test.each([
  ['remembered before the exam', '2027-02-01T10:00', REMEMBERED],
  ['missed before the exam', '2027-02-01T10:00', MISSED],
  ['missed on exam day', '2027-02-11T07:00', MISSED],
])('every card comes up once when all are %s', async (_, now, answer) => {
  const cardFields = createNumberedCards(120);
  const { services, review } = await createReview(cardFields, now);

  const fronts = await answerAllCards(services, review, answer);

  expect(fronts).toEqual(cardFields.map(({ front }) => front));
});

test('a failed log write leaves the card unchanged', async () => {
  const { services, review } = await createReview([{}]);
  failNextStatement(services, /^insert into "review_logs"/);

  await expect(answerExamCard(services, review, MISSED)).rejects.toThrow();

  expect(await readRows(services, cards)).toMatchObject([{ lapses: 0, intervalDays: 30 }]);
});
