import { type ReviewSession, summarizeReview } from '@/lib/cards/review-session';
import { type Grade, GRADES } from '@/lib/cards/schedule-card';
import { insertNewCards } from '@/services/storage/queries/insert-cards';
import { achievements } from '@/services/storage/schema/achievements';
import { cards, reviewLogs } from '@/services/storage/schema/cards';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { failNextStatement, insertSubject, readRows } from '@/tests/support/fixtures';

import { gradeCard, refreshReview, startEarlyReview, startReview, undoGrade } from './review';

const { again, good, easy } = GRADES;
const SEEN = { reps: 2, intervalDays: 3 };

let services: TestServices;
let deckId: string;

beforeEach(async () => {
  services = await createTestServices({ now: '2027-02-01T09:00' });
  deckId = await insertTestDeck(services);
});

async function applyGrades(initialSession: ReviewSession, ...grades: Grade[]) {
  let session = initialSession;
  for (const grade of grades) {
    session = await gradeCard(services, session, { cardId: session.card?.id ?? '', grade });
  }
  return session;
}

/** Grades every card Good, and returns the fronts in the order shown. */
async function listReviewedFronts(initialSession: ReviewSession) {
  let session = initialSession;
  while (session.card) session = await applyGrades(session, good);
  return session.history.map(({ card }) => card.front);
}

async function startWithNewCards(...fronts: string[]) {
  const now = services.clock.now();
  const newCards = fronts.map((front) => ({ id: front, front, back: 'Back', dueAt: now }));
  await services.database.write((connection) =>
    insertNewCards(connection, { deckId, createdAt: now }, newCards),
  );
  return startReview(services, { deckId });
}

test('cards seen before come first, longest due first across decks', async () => {
  const otherDeckId = await insertTestDeck(services, 'Other');
  await insertTestCard(services, deckId, 'new', { dueTime: '2027-01-01T09:00' });
  await insertTestCard(services, deckId, 'third', { ...SEEN, dueTime: '2027-01-31T09:00' });
  await insertTestCard(services, otherDeckId, 'second', { lapses: 1, dueTime: '2027-01-30T09:00' });
  await insertTestCard(services, deckId, 'first', {
    reps: 5,
    intervalDays: 40,
    dueTime: '2027-01-29T09:00',
  });

  const fronts = await listReviewedFronts(await startReview(services, {}));

  expect(fronts).toEqual(['first', 'second', 'third', 'new']);
});

test('new cards come in the order in which they were added', async () => {
  expect(await listReviewedFronts(await startWithNewCards('z', 'a', 'm'))).toEqual(['z', 'a', 'm']);
});

test('a new card with a future due time waits for it', async () => {
  await insertTestCard(services, deckId, 'paced', { dueTime: '2027-02-02T00:00' });

  expect(await startReview(services, {})).toMatchObject({ card: null, laterTodayCount: 0 });
});

test('a subject’s review holds only the cards of its decks', async () => {
  const subjectId = await insertSubject(services, 'Biology');
  await insertTestCard(services, deckId, 'outside');
  await insertTestCard(services, await insertTestDeck(services, 'Cells', subjectId), 'inside');

  expect(await listReviewedFronts(await startReview(services, { subjectId }))).toEqual(['inside']);
});

test('a grade lowers the remaining count without counting the queue', async () => {
  const session = await startWithNewCards('a', 'b', 'c');
  const runStatement = jest.spyOn(services.sql, 'run');

  expect((await applyGrades(session, good)).remainingCount).toBe(2);
  expect(runStatement).not.toHaveBeenCalledWith(
    expect.stringContaining('count(*) from "cards"'),
    expect.anything(),
  );
});

test('a card graded Again rejoins the queue when it is due', async () => {
  const session = await applyGrades(await startWithNewCards('a', 'b', 'c'), again);
  services.clock.setTime('2027-02-01T09:10');

  expect(await applyGrades(session, good)).toMatchObject({
    card: { front: 'a' },
    remainingCount: 2,
  });
});

test('a card that falls due does not replace the one on screen', async () => {
  const session = await applyGrades(await startWithNewCards('a', 'b'), again);
  services.clock.setTime('2027-02-01T09:10');

  expect(await refreshReview(services, session)).toMatchObject({
    card: { front: 'b' },
    remainingCount: 2,
  });
});

test('a grade for a card that is no longer current is ignored', async () => {
  const session = await applyGrades(await startWithNewCards('a', 'b'), good);

  await gradeCard(services, session, { cardId: 'a', grade: good });

  expect(await readRows(services, reviewLogs)).toHaveLength(1);
});

test('undoing every grade restores every field and removes the logs', async () => {
  const firstSession = await startWithNewCards('a', 'b');
  const expectedCards = await readRows(services, cards);
  const lastSession = await applyGrades(firstSession, again, easy);

  const session = await undoGrade(services, await undoGrade(services, lastSession));

  expect(session).toEqual(firstSession);
  expect(await readRows(services, cards)).toEqual(expectedCards);
  expect(await readRows(services, reviewLogs)).toEqual([]);
});

test('in an early review, a card graded Again waits until it is due', async () => {
  await insertTestCard(services, deckId, 'noon', { ...SEEN, dueTime: '2027-02-01T12:00' });
  await insertTestCard(services, deckId, 'evening', { ...SEEN, dueTime: '2027-02-01T22:00' });
  await insertTestCard(services, deckId, 'tomorrow', { ...SEEN, dueTime: '2027-02-02T00:00' });
  const earlySession = await startEarlyReview(services, await startReview(services, {}));

  const fronts = await listReviewedFronts(await applyGrades(earlySession, again));

  expect(fronts).toEqual(['noon', 'evening']);
});

test('undo in an early review returns to the card, although it is not due', async () => {
  await insertTestCard(services, deckId, 'evening', { ...SEEN, dueTime: '2027-02-01T22:00' });
  const earlySession = await startEarlyReview(services, await startReview(services, {}));

  const session = await undoGrade(services, await applyGrades(earlySession, again));

  expect(session).toMatchObject({ card: { front: 'evening' }, remainingCount: 1 });
});

test('the summary counts a card that was missed and then passed once, as missed', async () => {
  const session = await applyGrades(await startWithNewCards('a', 'b'), again, good);
  const { history } = await applyGrades(await startEarlyReview(services, session), good);

  expect(summarizeReview(history)).toMatchObject({
    latestEntries: [{ card: { front: 'a' }, grade: 2 }, { card: { front: 'b' } }],
    rememberedCount: 1,
    missedCount: 1,
  });
});

describe('the hundredth review', () => {
  let session: ReviewSession;

  beforeEach(async () => {
    const fronts = Array.from({ length: 100 }, (_, index) => `Card ${index}`);
    const grades = new Array<Grade>(99).fill(good);
    session = await applyGrades(await startWithNewCards(...fronts), ...grades);
  });

  test('earns its achievement', async () => {
    await applyGrades(session, good);

    expect(await readRows(services, achievements)).toMatchObject([{ code: 'reviews_100' }]);
  });

  test('is rolled back when its achievement cannot be written', async () => {
    failNextStatement(services, /^insert into "achievements"/);

    await expect(applyGrades(session, good)).rejects.toThrow();

    expect(await readRows(services, reviewLogs)).toHaveLength(99);
    expect((await readRows(services, cards)).at(-1)?.reps).toBe(0);
  });
});
