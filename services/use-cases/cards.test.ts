import { PremiumRequiredError } from '@/lib/premium/limits';
import { cards, decks } from '@/services/storage/schema/cards';
import { insertTestCard, insertTestDeck, readTestCard } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';

import { deleteCard, restoreCard, saveCard } from './cards';
import { deleteDeck } from './decks';
import { gradeCard, startReview } from './review';

let services: TestServices;
let deckId: string;

beforeEach(async () => {
  services = await createTestServices();
  deckId = await insertTestDeck(services);
});

async function insertReviewedCard() {
  const cardId = await insertTestCard(services, deckId, 'Reviewed');
  await gradeCard(services, await startReview(services, {}), { cardId, grade: 2 });
  return cardId;
}

test('a card and its reverse are saved trimmed', async () => {
  await saveCard(services, { deckId, front: ' "犬" ', back: '<b>dog\\\n', addsReverse: true });

  expect(await readRows(services, cards)).toMatchObject([
    { front: '"犬"', back: '<b>dog\\', stage: 'new' },
    { front: '<b>dog\\', back: '"犬"', stage: 'new' },
  ]);
});

test('a side that looks like a number stays text', async () => {
  await saveCard(services, { deckId, front: '007', back: '1.50' });

  expect(await readRows(services, cards)).toMatchObject([{ front: '007', back: '1.50' }]);
});

test('a side holds 1,000 code points and no more', async () => {
  await saveCard(services, { deckId, front: '𠮷'.repeat(1000), back: 'b' });

  await expect(saveCard(services, { deckId, front: 'a', back: 'b'.repeat(1001) })).rejects.toThrow(
    'back is invalid',
  );
  expect(await readRows(services, cards)).toMatchObject([{ front: '𠮷'.repeat(1000) }]);
});

test('editing and moving a card keeps its schedule', async () => {
  const id = await insertReviewedCard();
  const otherDeckId = await insertTestDeck(services, 'Other');

  await saveCard(services, { id, deckId: otherDeckId, front: 'Été', back: 'Summer' });

  expect(await readTestCard(services, id)).toMatchObject({
    deckId: otherDeckId,
    searchText: 'ete\nsummer',
    intervalDays: 1,
    reps: 1,
  });
});

test('restoring a deleted card brings back its schedule and position', async () => {
  const cardId = await insertReviewedCard();
  const expectedCard = await readTestCard(services, cardId);
  const deletedCard = await deleteCard(services, cardId);
  await insertTestCard(services, deckId, 'Added meanwhile');

  await restoreCard(services, deletedCard);

  expect(await readTestCard(services, cardId)).toEqual(expectedCard);
});

test('a card cannot be restored once its deck is deleted', async () => {
  const deletedCard = await deleteCard(services, await insertReviewedCard());
  await deleteDeck(services, deckId);

  await expect(restoreCard(services, deletedCard)).rejects.toMatchObject({
    userMessage: 'That deck has been deleted.',
  });
});

test('a free user cannot save a fourth deck', async () => {
  await insertTestDeck(services, 'Second');
  await insertTestDeck(services, 'Third');

  await expect(insertTestDeck(services, 'Fourth')).rejects.toBeInstanceOf(PremiumRequiredError);
  expect(await readRows(services, decks)).toHaveLength(3);
});
