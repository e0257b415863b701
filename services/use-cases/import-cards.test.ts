import { PremiumRequiredError } from '@/lib/premium/limits';
import { cards, decks } from '@/services/storage/schema/cards';
import { createTestServices } from '@/tests/support/create-test-services';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import { createCardSides } from '@/tests/support/import-fixtures';

import { saveDeck } from './decks';
import { importCards } from './import-cards';

const NEW_DECK = { name: 'Spanish', subjectId: null };

it('saves the cards in file order, due at once', async () => {
  const services = await createTestServices();

  const deckId = await importCards(services, {
    cards: createCardSides(2),
    deck: NEW_DECK,
    pace: 'all',
  });

  const dueAt = new Date('2027-02-01T10:00').getTime();
  expect(await readRows(services, cards)).toMatchObject([
    { deckId, front: 'front 0', back: 'back 0', dueAt, stage: 'new' },
    { deckId, front: 'front 1', back: 'back 1', dueAt, stage: 'new' },
  ]);
});

it('spreads due dates across batches', async () => {
  const services = await createTestServices();

  await importCards(services, { cards: createCardSides(501), deck: NEW_DECK, pace: 50 });

  expect((await readRows(services, cards)).slice(-2)).toMatchObject([
    { front: 'front 499', dueAt: new Date('2027-02-10T00:00').getTime() },
    { front: 'front 500', dueAt: new Date('2027-02-11T00:00').getTime() },
  ]);
});

describe('at the free deck limit', () => {
  async function createServicesAtLimit() {
    const services = await createTestServices();
    for (const id of ['a', 'b']) await saveDeck(services, { name: id, subjectId: null });
    return { services, deckId: await saveDeck(services, NEW_DECK) };
  }

  it('refuses a new deck', async () => {
    const { services } = await createServicesAtLimit();

    await expect(
      importCards(services, { cards: createCardSides(1), deck: NEW_DECK, pace: 'all' }),
    ).rejects.toThrow(PremiumRequiredError);
  });

  it('adds to an existing deck', async () => {
    const { services, deckId } = await createServicesAtLimit();

    await importCards(services, { cards: createCardSides(1), deck: deckId, pace: 'all' });

    expect(await readRows(services, cards)).toMatchObject([{ deckId }]);
  });
});

describe('leaves no deck and no card', () => {
  const request = { cards: createCardSides(1200), deck: NEW_DECK, pace: 'all' } as const;

  it('when it is cancelled during the last batch', async () => {
    const services = await createTestServices();
    const controller = new AbortController();

    const deckId = await importCards(services, {
      ...request,
      signal: controller.signal,
      onProgress: (progress) => progress > 0.8 && controller.abort(),
    });

    expect([deckId, await readRows(services, decks), await readRows(services, cards)]).toEqual([
      null,
      [],
      [],
    ]);
  });

  it('when a later batch fails', async () => {
    const services = await createTestServices();

    const result = importCards(services, {
      ...request,
      onProgress: (progress) =>
        progress > 0.8 && failNextStatement(services, /insert into "cards"/),
    });

    await expect(result).rejects.toThrow('insert into "cards"');
    expect([await readRows(services, decks), await readRows(services, cards)]).toEqual([[], []]);
  });
});
