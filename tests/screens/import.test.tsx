import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { formatCardRows } from '@/lib/import/format-deck';
import { cards, decks } from '@/services/storage/schema/cards';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { failNextStatement, readRows } from '@/tests/support/fixtures';
import { holdStatements } from '@/tests/support/hold-statements';
import { createCardSides, insertImportedDeck } from '@/tests/support/import-fixtures';
import { previewFile, previewText, readCardPairs } from '@/tests/support/import-flow';
import {
  enterText,
  getPathname,
  pressBackButton,
  pressControl,
  renderApp,
  waitForIdle,
} from '@/tests/support/render-app';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function fillFreeDecks() {
  for (const name of ['Law', 'Latin', 'Logic']) await insertImportedDeck(services, [], name);
}

test('pasted cards can be reviewed right after the import', async () => {
  await previewText(services, 'sol\tsun\nluna\tmoon');

  await pressControl('Import 2 cards');
  await pressControl('Review now');

  expect(getPathname()).toBe('/review');
  expect(screen.getByText('sol')).toBeOnTheScreen();
});

test('the preview saves nothing', async () => {
  await previewText(services, 'sol\tsun');

  expect(screen.getByText('sun')).toBeOnTheScreen();
  expect(await readRows(services, decks)).toEqual([]);
});

test('a double tap on Preview cards does not import', async () => {
  await renderApp(services, '/import');
  await enterText('Or paste text', 'sol,sun');

  fireEvent.press(screen.getByRole('button', { name: 'Preview cards' }));
  await waitForIdle();
  await pressControl('Import 1 card');

  expect(await readCardPairs(services)).toEqual([]);
});

test('a new deck is named after the file', async () => {
  await previewFile(services, 'Spanish verbs.csv', Buffer.from('ir,go'));

  await pressControl('Import 1 card');

  expect(await readRows(services, decks)).toMatchObject([{ name: 'Spanish verbs' }]);
});

test('a card that is already in the deck is listed by line', async () => {
  const deckId = await insertImportedDeck(services, [{ front: 'luna', back: 'moon' }]);

  await previewText(services, 'sol,sun\nluna,moon', `/import?deckId=${deckId}`);

  expect(screen.getByText('Already in the deck')).toBeOnTheScreen();
  expect(screen.getByText('Line 2')).toBeOnTheScreen();
});

test('over 100 cards can start at 20 a day', async () => {
  await previewText(services, formatCardRows(createCardSides(101)));

  await pressControl('20 a day', 'radio');
  await pressControl('Import 101 cards');

  const rows = await readRows(services, cards);
  expect(rows.filter(({ dueAt }) => dueAt <= services.clock.now())).toHaveLength(20);
});

test('a new deck beyond the free limit opens the Paywall', async () => {
  await fillFreeDecks();
  await previewText(services, 'sol,sun');

  await pressControl('New deck, Premium', 'radio');

  expect(getPathname()).toBe('/paywall');
});

if (Platform.OS === 'android') {
  test('the Android back button closes the Paywall and keeps the preview beneath it', async () => {
    await fillFreeDecks();
    await previewText(services, 'sol,sun');
    await pressControl('New deck, Premium', 'radio');

    await pressBackButton();

    expect(getPathname()).toBe('/import');
    expect(screen.getByText('sun')).toBeOnTheScreen();
  });
}

test('an existing deck can be chosen at the free limit', async () => {
  await fillFreeDecks();
  await previewText(services, 'sol,sun');

  await pressControl('Choose a deck');
  await pressControl('Latin', 'radio');
  await pressControl('Import 1 card');

  expect(screen.getByText('Added to “Latin”.')).toBeOnTheScreen();
});

test('Cancel during a large import adds nothing', async () => {
  await previewText(services, formatCardRows(createCardSides(600)));
  const releaseStatements = holdStatements(services, /insert into "cards"/);

  await pressControl('Import 600 cards');
  await pressControl('Cancel');
  await releaseStatements();

  expect(screen.getByText('Import cancelled. Nothing was added.')).toBeOnTheScreen();
  expect(await readCardPairs(services)).toEqual([]);
});

test('a failed import is reported and keeps the preview', async () => {
  await previewText(services, 'sol,sun');

  failNextStatement(services, /insert into "cards"/);
  await pressControl('Import 1 card');

  expect(screen.getByText(/so nothing was added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 card' })).toBeEnabled();
});

test('closing asks before discarding pasted text', async () => {
  await previewText(services, 'sol,sun');

  await pressControl('Back');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Or paste text')).toHaveDisplayValue('sol,sun');
});
