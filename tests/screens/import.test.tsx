import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { formatCardRows } from '@/lib/import/format-deck';
import { cards, decks } from '@/services/storage/schema/cards';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { createPickedFile } from '@/tests/support/fake-files';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import { createCardSides, insertImportedDeck } from '@/tests/support/import-fixtures';
import {
  enterText,
  getPathname,
  pressControl,
  renderApp,
  waitForIdle,
} from '@/tests/support/render-app';

const TWO_DECKS = 'Deck,Front,Back\nVerbs,ir,go\nNouns,sol,sun';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function previewText(text: string, url = '/import') {
  await renderApp(services, url);
  await enterText('Or paste text', text);
  await pressControl('Preview cards');
}

async function previewFile(name: string, bytes: Uint8Array) {
  services.files.setPickedFile(createPickedFile(name, bytes));
  await renderApp(services, '/import');
  await pressControl('Choose a file');
}

async function readPairs() {
  return (await readRows(services, cards)).map(({ front, back }) => `${front}→${back}`);
}

async function fillFreeDecks() {
  for (const name of ['Law', 'Latin', 'Logic']) await insertImportedDeck(services, [], name);
}

test('pasted cards can be reviewed right after the import', async () => {
  await previewText('sol\tsun\nluna\tmoon');

  await pressControl('Import 2 cards');
  await pressControl('Review now');

  expect(getPathname()).toBe('/review');
  expect(screen.getByText('sol')).toBeOnTheScreen();
});

test('the preview saves nothing', async () => {
  await previewText('sol\tsun');

  expect(screen.getByText('sun')).toBeOnTheScreen();
  expect(await readRows(services, decks)).toEqual([]);
});

test('a double tap on Preview cards does not import', async () => {
  await renderApp(services, '/import');
  await enterText('Or paste text', 'sol,sun');

  fireEvent.press(screen.getByRole('button', { name: 'Preview cards' }));
  await waitForIdle();
  await pressControl('Import 1 card');

  expect(await readPairs()).toEqual([]);
});

test('a new deck is named after the file', async () => {
  await previewFile('Spanish verbs.csv', Buffer.from('ir,go'));

  await pressControl('Import 1 card');

  expect(await readRows(services, decks)).toMatchObject([{ name: 'Spanish verbs' }]);
});

test('a card that is already in the deck is listed by line', async () => {
  const deckId = await insertImportedDeck(services, [{ front: 'luna', back: 'moon' }]);

  await previewText('sol,sun\nluna,moon', `/import?deckId=${deckId}`);

  expect(screen.getByText('Already in the deck')).toBeOnTheScreen();
  expect(screen.getByText('Line 2')).toBeOnTheScreen();
});

test('another column can be the back', async () => {
  await previewText('犬,いぬ,dog\n猫,ねこ,cat');

  await pressControl(/^Format/);
  await pressControl('Back, Column 2');
  await pressControl('Column 3, dog', 'radio');
  await pressControl('Preview 2 cards');
  await pressControl('Import 2 cards');

  expect(await readPairs()).toEqual(['犬→dog', '猫→cat']);
});

test('custom separators can be typed when none is detected', async () => {
  await previewText('aqua~water\nignis~fire');

  const choices = within(screen.getByLabelText('Between front and back'));
  fireEvent.press(choices.getByRole('radio', { name: 'Other' }));
  await enterText('Separator between front and back', '~');
  await pressControl('Preview 2 cards');
  await pressControl('Import 2 cards');

  expect(await readPairs()).toEqual(['aqua→water', 'ignis→fire']);
});

test('the page that asks for separators has no text outside a Text component', async () => {
  await previewText('aqua~water\nignis~fire');

  const viewsWithText = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      String(type) === 'View' && children.some((child) => typeof child === 'string'),
  );
  expect(viewsWithText).toHaveLength(0);
});

test('the lines of a long answer can be joined', async () => {
  await previewText('Mitosis\tProphase\nMetaphase');

  await pressControl('Join lines');
  await pressControl('Import 1 card');

  expect(await readPairs()).toEqual(['Mitosis→Prophase\nMetaphase']);
});

test('a file in a legacy encoding imports once that encoding is chosen', async () => {
  await previewFile('French.csv', Buffer.from('été;summer', 'latin1'));

  await pressControl('Choose encoding');
  await pressControl('Western European (Windows), été;summer', 'radio');
  await pressControl('Import 1 card');

  expect(await readPairs()).toEqual(['été→summer']);
});

test('an unclosed quote mark can be kept as text', async () => {
  await previewText('a,"b\nc,d');

  await pressControl('Keep quote marks as text');
  await pressControl('Import 2 cards');

  expect(await readPairs()).toEqual(['a→"b', 'c→d']);
});

test('an Anki package gets directions for exporting text', async () => {
  await previewFile('Deck.apkg', Buffer.from('PK\x03\x04collection.anki2'));

  expect(screen.getByText(/Notes in Plain Text, then pick that file/)).toBeOnTheScreen();
});

test('several decks can be merged', async () => {
  await previewText(TWO_DECKS);

  await pressControl('Merge 2 decks');
  await pressControl('Import 2 cards');

  expect(await readPairs()).toEqual(['ir→go', 'sol→sun']);
});

test('turning off the header row clears the decks that it named', async () => {
  await previewText(TWO_DECKS);
  await pressControl('Merge 2 decks');

  await pressControl(/^Format/);
  await pressControl(/^Header row/, 'switch');

  expect(screen.getByRole('button', { name: 'Preview 3 cards' })).toBeEnabled();
});

test('the decks of a file can be imported one after the other', async () => {
  await previewText(TWO_DECKS);

  await pressControl(/^Nouns/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Import 1 card');
  await pressControl('Import another deck');
  await pressControl(/^Verbs/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Import 1 card');

  expect(await readRows(services, decks)).toMatchObject([{ name: 'Verbs' }, { name: 'Nouns' }]);
});

test('over 100 cards can start at 20 a day', async () => {
  await previewText(formatCardRows(createCardSides(101)));

  await pressControl('20 a day', 'radio');
  await pressControl('Import 101 cards');

  const rows = await readRows(services, cards);
  expect(rows.filter(({ dueAt }) => dueAt <= services.clock.now())).toHaveLength(20);
});

test('a new deck beyond the free limit opens the Paywall', async () => {
  await fillFreeDecks();
  await previewText('sol,sun');

  await pressControl('New deck, Premium', 'radio');

  expect(getPathname()).toBe('/paywall');
});

test('an existing deck can be chosen at the free limit', async () => {
  await fillFreeDecks();
  await previewText('sol,sun');

  await pressControl('Choose a deck');
  await pressControl('Latin', 'radio');
  await pressControl('Import 1 card');

  expect(screen.getByText('Added to “Latin”.')).toBeOnTheScreen();
});

test('Cancel during a large import adds nothing', async () => {
  await previewText(formatCardRows(createCardSides(600)));
  const runStatement = services.sql.run;
  services.sql.run = async (statement, parameters) => {
    if (statement.includes('insert into "cards"'))
      await new Promise((resolve) => setTimeout(resolve, 5000));
    return runStatement(statement, parameters);
  };

  await pressControl('Import 600 cards');
  await pressControl('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await waitForIdle();

  expect(screen.getByText('Import cancelled. Nothing was added.')).toBeOnTheScreen();
  expect(await readPairs()).toEqual([]);
});

test('a failed import is reported and keeps the preview', async () => {
  await previewText('sol,sun');

  failNextStatement(services, /insert into "cards"/);
  await pressControl('Import 1 card');

  expect(screen.getByText(/so nothing was added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 card' })).toBeEnabled();
});

test('closing asks before discarding pasted text', async () => {
  await previewText('sol,sun');

  await pressControl('Back');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Or paste text')).toHaveDisplayValue('sol,sun');
});
