import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { MINUTE_MS } from '@/lib/time/units';
import { cards } from '@/services/storage/schema/cards';
import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';
import {
  advanceClock,
  enterText,
  getPathname,
  pressControl,
  renderApp,
  waitForIdle,
} from '@/tests/support/render-app';

let services: TestServices;

/** Two decks: Mechanisms, with SN2 due now and E1 due at 10:05, and Español, with one card. */
async function openCardsTab() {
  services = await createTestServices({ now: '2027-02-01T10:00' });
  const deckId = await insertTestDeck(services, 'Mechanisms');
  await insertTestCard(services, deckId, 'SN2');
  await insertTestCard(services, deckId, 'E1', { lapses: 1, dueTime: '2027-02-01T10:05' });
  await insertTestCard(services, await insertTestDeck(services, 'Español'), 'Árbol');
  await renderApp(services, '/cards');
}

async function openDeck() {
  await openCardsTab();
  await pressControl(/^Mechanisms/);
}

function queryButton(name: RegExp) {
  return screen.queryByRole('button', { name });
}

test('a deck created from the empty state opens, ready for its first card', async () => {
  await renderApp(await createTestServices(), '/cards');

  await pressControl('New deck');
  await enterText('Name', 'Mechanisms');
  await pressControl('Save deck');

  expect(screen.getByText('No cards yet — add one')).toBeOnTheScreen();
});

test('the due count rises when a card falls due', async () => {
  await openCardsTab();
  expect(screen.getByLabelText('2 due now')).toBeOnTheScreen();

  await advanceClock(5 * MINUTE_MS);

  expect(screen.getByLabelText('3 due now')).toBeOnTheScreen();
});

test('a card’s row changes when it falls due', async () => {
  await openDeck();
  expect(queryButton(/^E1.*Due later today/)).toBeOnTheScreen();

  await advanceClock(5 * MINUTE_MS);

  expect(queryButton(/^E1.*Due now/)).toBeOnTheScreen();
});

describe('a list of 160 cards', () => {
  function getListProps() {
    return screen.UNSAFE_getByType(FlatList).props;
  }

  async function scrollToEnd() {
    await act(async () => getListProps().onEndReached());
    await waitForIdle();
  }

  beforeEach(async () => {
    services = await createTestServices();
    const deckId = await insertTestDeck(services);
    for (let index = 0; index < 160; index += 1) await insertTestCard(services, deckId, `${index}`);
    await renderApp(services, '/search');
  });

  test('loads its next page although a refresh starts at the same time', async () => {
    await act(async () => {
      getListProps().onEndReached();
      services.lifecycle.setForeground(true);
    });
    await waitForIdle();

    expect(getListProps().data).toHaveLength(100);
  });

  test('loads only the first page of a new search', async () => {
    await scrollToEnd();
    await scrollToEnd();

    await enterText('Search', 'answer');
    await advanceClock(200);

    expect(getListProps().data).toHaveLength(50);
  });
});

test('a renamed deck shows its new name', async () => {
  await openDeck();

  await pressControl('Deck options');
  await pressControl('Edit name or subject');
  await enterText('Name', 'Reactions');
  await pressControl('Save deck');

  expect(screen.getByRole('heading', { name: 'Reactions' })).toBeOnTheScreen();
});

test('deleting a deck first says how many cards go', async () => {
  await openDeck();

  await pressControl('Deck options');
  await pressControl('Delete deck');
  expect(screen.getByText(/also deletes its 2 cards/)).toBeOnTheScreen();
  await pressControl('Delete');

  expect(queryButton(/^Mechanisms/)).toBeNull();
});

test('"Save and add another" saves the card and its reverse, and empties the form', async () => {
  await openDeck();
  await pressControl('Add card');
  await enterText('Front', 'Acid');
  await enterText('Back', 'Proton donor');
  await pressControl('Also add the reverse', 'switch');

  await pressControl('Save and add another');

  const fronts = (await readRows(services, cards)).map(({ front }) => front);
  expect(fronts.slice(-2)).toEqual(['Acid', 'Proton donor']);
  expect(screen.getByLabelText('Front')).toHaveDisplayValue('');
});

test('a missing back is reported beside its field', async () => {
  await openDeck();
  await pressControl('Add card');
  await enterText('Front', 'Acid');

  await pressControl('Save');

  expect(screen.getByText('Write the answer.')).toBeOnTheScreen();
});

test('the form notes a front that the deck already has', async () => {
  await openDeck();
  await pressControl('Add card');

  await enterText('Front', 'sn2 ');
  await advanceClock(200);

  expect(screen.getByText('This deck already has that front')).toBeOnTheScreen();
});

test('a card opened again after an edit shows the edited text', async () => {
  await openDeck();
  await pressControl(/^SN2/);
  await enterText('Back', 'Inversion');
  await pressControl('Save');

  await pressControl(/^SN2/);

  expect(screen.getByLabelText('Back')).toHaveDisplayValue('Inversion');
});

test('a card moved to another deck leaves the list', async () => {
  await openDeck();
  await pressControl(/^SN2/);

  await pressControl(/^Move to deck/);
  await pressControl('Español', 'radio');
  await pressControl('Save');

  expect(screen.getByText('1 card')).toBeOnTheScreen();
  expect(queryButton(/^SN2/)).toBeNull();
});

test('Undo brings a deleted card back to the list', async () => {
  await openDeck();
  await pressControl(/^SN2/);
  await pressControl('Delete card');
  expect(queryButton(/^SN2/)).toBeNull();

  await pressControl('Undo');

  expect(queryButton(/^SN2/)).toBeOnTheScreen();
});

test('a search with no match in the deck can widen to all decks', async () => {
  await openDeck();
  await pressControl('Search this deck');
  await enterText('Search', 'ARBOL');
  await advanceClock(200);

  await pressControl('Search all decks');

  expect(queryButton(/^Árbol.*Español/)).toBeOnTheScreen();
});

test('"Export deck" opens the share sheet', async () => {
  await openDeck();
  const shareFile = jest.spyOn(services.sharing, 'shareFile');

  await pressControl('Deck options');
  await pressControl('Export deck');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('a search with no cards at all offers to import some', async () => {
  await renderApp(await createTestServices(), '/search');

  await pressControl('Import cards');

  expect(getPathname()).toBe('/import');
});
