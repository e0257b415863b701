import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';

import { type CardFilter, findCardWithFront, readCardPage } from './cards';
import { listDeckSummaries } from './decks';
import { readForecast } from './due-cards';

let services: TestServices;
let deckId: string;

beforeEach(async () => {
  // Clocks go forward on the next day, 28 March.
  services = await createTestServices({ now: '2027-03-27T10:00' });
  deckId = await insertTestDeck(services);
});

function readPage(filter: CardFilter, cursor: number | null = null) {
  return services.database.read((connection) => readCardPage(connection, filter, cursor));
}

async function searchFronts(query: string, filter: CardFilter = {}) {
  return (await readPage({ ...filter, query })).items.map(({ front }) => front);
}

function findDuplicate(front: string, excludedId?: string) {
  return services.database.read((connection) =>
    findCardWithFront(connection, { deckId, front, excludedId }),
  );
}

test('pages hold 50 cards, newest first, and continue without a gap', async () => {
  for (let index = 1; index <= 52; index += 1) await insertTestCard(services, deckId, `${index}`);

  const firstPage = await readPage({ deckId });
  const secondPage = await readPage({ deckId }, firstPage.nextCursor);

  expect(firstPage.items).toHaveLength(50);
  expect(secondPage).toMatchObject({ items: [{ front: '2' }, { front: '1' }], nextCursor: null });
});

test('search matches every word, on either side, in any order', async () => {
  await insertTestCard(services, deckId, 'Été', { back: 'Summer' });
  await insertTestCard(services, deckId, 'Verano', { back: 'Summer' });

  expect(await searchFronts('SUMMER ete')).toEqual(['Été']);
});

test.each(['%', '_', "'", '"', '<b>', '\\', '*', '?', '[', ']', '[x]'])(
  'search treats %s as text',
  async (symbol) => {
    await insertTestCard(services, deckId, `a${symbol}b`);
    await insertTestCard(services, deckId, 'axb');

    expect(await searchFronts(symbol)).toEqual([`a${symbol}b`]);
  },
);

test('a pasted word of 20,000 characters finds no card', async () => {
  await insertTestCard(services, deckId, '語');

  expect(await searchFronts('語'.repeat(20_000))).toEqual([]);
});

test('search within a deck leaves out other decks', async () => {
  await insertTestCard(services, deckId, 'cell wall');
  await insertTestCard(services, await insertTestDeck(services, 'Other'), 'cell cycle');

  expect(await searchFronts('cell', { deckId })).toEqual(['cell wall']);
});

test('a front that differs only in case is a duplicate', async () => {
  await insertTestCard(services, deckId, 'Été', { back: 'Summer' });

  expect(await findDuplicate('éTÉ')).toEqual({ front: 'Été', back: 'Summer' });
});

test('a front that differs in an accent is not a duplicate', async () => {
  await insertTestCard(services, deckId, 'sí');

  expect(await findDuplicate('si')).toBeNull();
});

test('a card is not its own duplicate', async () => {
  expect(await findDuplicate('sí', await insertTestCard(services, deckId, 'sí'))).toBeNull();
});

test('a deck summary counts a card as learned from 21 days', async () => {
  const dueTime = '2027-04-01T10:00';
  await insertTestCard(services, deckId, 'new');
  await insertTestCard(services, deckId, 'lapsed', { lapses: 1 });
  await insertTestCard(services, deckId, 'learning', { reps: 3, intervalDays: 20, dueTime });
  await insertTestCard(services, deckId, 'learned', { reps: 3, intervalDays: 21, dueTime });

  const summaries = await services.database.read((connection) =>
    listDeckSummaries(connection, services.clock.now()),
  );

  expect(summaries).toMatchObject([
    {
      subject: null,
      cardCount: 4,
      stageCounts: { learned: 1, learning: 2, new: 1 },
      dueCount: 2,
      nextDueAt: new Date(dueTime).getTime(),
    },
  ]);
});

test('the forecast follows calendar days and adds overdue cards to today', async () => {
  const dueTimes = ['01-01T10:00', '03-27T23:59', '03-29T00:00', '04-02T23:59', '04-03T00:00'];
  for (const dueTime of dueTimes) {
    await insertTestCard(services, deckId, dueTime, { dueTime: `2027-${dueTime}` });
  }

  const forecast = await services.database.read((connection) =>
    readForecast(connection, services.clock.now()),
  );

  expect(forecast.map(({ cardCount }) => cardCount)).toEqual([2, 0, 1, 0, 0, 0, 1]);
});
