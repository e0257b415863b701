import { cards, decks } from '@/services/storage/schema/cards';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { insertExam, insertSubjectWithCards } from '@/tests/support/exam-fixtures';
import { failThenRetry, pressControls } from '@/tests/support/failed-writes';
import { readRows } from '@/tests/support/fixtures';
import { enterText, pressControl, renderApp } from '@/tests/support/render-app';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

describe('a failed write is reported, and a retry', () => {
  test('saves the typed deck once', async () => {
    await renderApp(services, '/decks/new');
    await enterText('Name', 'Torts');

    await failThenRetry(services, ['Save deck'], 'Couldn’t save the deck.');

    expect(await readRows(services, decks)).toMatchObject([{ name: 'Torts' }]);
  });

  test('deletes a deck', async () => {
    await insertTestDeck(services, 'Torts');
    await renderApp(services, '/cards');

    await failThenRetry(
      services,
      [/^Torts/, 'Deck options', 'Delete deck', 'Delete'],
      'Couldn’t delete the deck.',
    );

    expect(await readRows(services, decks)).toEqual([]);
  });

  test.each(['Save', 'Save and add another'])('of "%s" saves the typed card once', async (name) => {
    await renderApp(services, `/card/new?deckId=${await insertTestDeck(services)}`);
    await enterText('Front', 'sol');
    await enterText('Back', 'sun');

    await failThenRetry(services, [name], 'Couldn’t save the card.');

    expect(await readRows(services, cards)).toMatchObject([{ front: 'sol', back: 'sun' }]);
  });

  describe('for an existing card', () => {
    beforeEach(async () => {
      const cardId = await insertTestCard(services, await insertTestDeck(services), 'sol');
      await renderApp(services, `/card/${cardId}`);
    });

    test('saves the edit', async () => {
      await enterText('Back', 'sun');

      await failThenRetry(services, ['Save'], 'Couldn’t save the card.');

      expect(await readRows(services, cards)).toMatchObject([{ front: 'sol', back: 'sun' }]);
    });

    test('deletes it', async () => {
      await failThenRetry(services, ['Delete card'], 'Couldn’t delete the card.');

      expect(await readRows(services, cards)).toEqual([]);
    });

    test('undoes its deletion', async () => {
      await pressControl('Delete card');

      await failThenRetry(services, ['Undo'], 'Couldn’t bring the card back.');

      expect(await readRows(services, cards)).toMatchObject([{ front: 'sol' }]);
    });

    test('undoes its grade', async () => {
      await renderApp(services, '/review');
      await pressControls(['Show answer', /^Good/]);

      await failThenRetry(services, ['Undo'], 'Couldn’t save that.');

      expect(await readRows(services, cards)).toMatchObject([{ reps: 0 }]);
    });
  });

  test('records one miss in Exam review', async () => {
    const subjectId = await insertSubjectWithCards(services, 'Law', [{}]);
    await renderApp(services, `/exams/${await insertExam(services, { subjectId })}/review`);
    await pressControl('Show answer');

    await failThenRetry(services, [/^Missed/], 'Couldn’t save that.');

    expect(await readRows(services, cards)).toMatchObject([{ lapses: 1 }]);
  });
});
