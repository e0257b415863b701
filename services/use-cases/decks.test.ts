import { countBackupRows } from '@/services/storage/queries/backup';
import { findCard, readCardPage } from '@/services/storage/queries/cards';
import { findScopeName, listDecks, listDeckSummaries } from '@/services/storage/queries/decks';
import { markDeckDeleted } from '@/services/storage/queries/deleted-decks';
import { readForecast } from '@/services/storage/queries/due-cards';
import { findExamDetail } from '@/services/storage/queries/exam-detail';
import { cards, decks, reviewLogs } from '@/services/storage/schema/cards';
import { createBackupBytes, restoreBackupBytes } from '@/tests/support/backup-fixtures';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam } from '@/tests/support/exam-fixtures';
import { failNextStatement, insertSubject, readRows } from '@/tests/support/fixtures';

import { deleteDeck, PURGE_BATCH_SIZE, purgeDeletedDecks, saveDeck } from './decks';
import { importCards } from './import-cards';
import { launchApp } from './launch-app';
import { gradeCard, startReview } from './review';

let services: TestServices;
let subjectId: string;
let deckId: string;
let cardId: string;

beforeEach(async () => {
  services = await createTestServices();
  subjectId = await insertSubject(services, 'Chemistry');
  deckId = await insertTestDeck(services, 'Deleted', subjectId);
  cardId = await insertTestCard(services, deckId, 'Deleted card');
  await insertTestCard(services, await insertTestDeck(services, 'Kept', subjectId), 'Kept card');
});

afterEach(() => jest.restoreAllMocks());

function importNumberedCards(cardCount: number) {
  const sides = Array.from({ length: cardCount }, (_, index) => ({ front: `${index}`, back: 'b' }));
  return importCards(services, { cards: sides, deck: deckId, pace: 'all' });
}

async function waitUntilPurged() {
  while ((await readRows(services, decks)).length > 1) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

test('deleting a deck removes its cards, however many batches they take', async () => {
  await importNumberedCards(2 * PURGE_BATCH_SIZE);

  await deleteDeck(services, deckId);
  await waitUntilPurged();

  expect(await readRows(services, cards)).toMatchObject([{ front: 'Kept card' }]);
});

test('deleting a deck keeps its reviews for Stats', async () => {
  await gradeCard(services, await startReview(services, { deckId }), { cardId, grade: 2 });

  await deleteDeck(services, deckId);
  await waitUntilPurged();

  expect(await readRows(services, reviewLogs)).toHaveLength(1);
});

describe('a deleted deck that is not purged yet', () => {
  beforeEach(() => services.database.write((connection) => markDeckDeleted(connection, deckId)));

  test('is not among the decks', async () => {
    expect(await services.database.read(listDecks)).toMatchObject([{ name: 'Kept' }]);
  });

  test('has no summary', async () => {
    const summaries = await services.database.read((connection) =>
      listDeckSummaries(connection, services.clock.now()),
    );

    expect(summaries).toMatchObject([{ name: 'Kept' }]);
  });

  test('cannot be reviewed by its id', async () => {
    const name = await services.database.read((connection) =>
      findScopeName(connection, { deckId }),
    );

    expect(name).toBeNull();
  });

  test('adds no card to a review', async () => {
    expect(await startReview(services, {})).toMatchObject({
      card: { front: 'Kept card' },
      remainingCount: 1,
    });
  });

  test('adds no card to the forecast', async () => {
    const [today] = await services.database.read((connection) =>
      readForecast(connection, services.clock.now()),
    );

    expect(today?.cardCount).toBe(1);
  });

  test('adds no card to a search', async () => {
    const { items } = await services.database.read((connection) =>
      readCardPage(connection, { query: 'card' }, null),
    );

    expect(items).toMatchObject([{ front: 'Kept card' }]);
  });

  test('adds no card to an exam', async () => {
    const examId = await insertExam(services, { subjectId });

    const detail = await services.database.read((connection) =>
      findExamDetail(connection, examId, services.clock.now()),
    );

    expect(detail?.cardCount).toBe(1);
  });

  test('has no card that opens by its id', async () => {
    expect(await services.database.read((connection) => findCard(connection, cardId))).toBeNull();
  });

  test('does not count towards the free limit', async () => {
    await insertTestDeck(services, 'Second');
    await insertTestDeck(services, 'Third');

    expect(await services.database.read(listDecks)).toHaveLength(3);
  });

  test('refuses an import', async () => {
    await expect(importNumberedCards(1)).rejects.toThrow(`Deck ${deckId} does not exist`);
  });

  test('refuses a new name', async () => {
    await expect(saveDeck(services, { id: deckId, name: 'New', subjectId })).rejects.toThrow(
      `Deck ${deckId} does not exist`,
    );
  });

  test('is not counted as data to export', async () => {
    expect(await services.database.read(countBackupRows)).toMatchObject({ decks: 1, cards: 1 });
  });

  test('does not return with a restore', async () => {
    await restoreBackupBytes(services, await createBackupBytes(services));

    expect(await readRows(services, cards)).toMatchObject([{ front: 'Kept card' }]);
  });

  test('is purged at the next launch after a failed purge', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    failNextStatement(services);
    await purgeDeletedDecks(services);
    expect(await readRows(services, cards)).toHaveLength(2);

    await launchApp(services);
    await waitUntilPurged();

    expect(await readRows(services, cards)).toMatchObject([{ front: 'Kept card' }]);
  });
});
