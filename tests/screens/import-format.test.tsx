import { fireEvent, screen, within } from '@testing-library/react-native';

import { decks } from '@/services/storage/schema/cards';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';
import { previewFile, previewText, readCardPairs } from '@/tests/support/import-flow';
import { enterText, pressControl } from '@/tests/support/render-app';

const TWO_DECKS = 'Deck,Front,Back\nVerbs,ir,go\nNouns,sol,sun';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

test('another column can be the back', async () => {
  await previewText(services, '犬,いぬ,dog\n猫,ねこ,cat');

  await pressControl(/^Format/);
  await pressControl('Back, Column 2');
  await pressControl('Column 3, dog', 'radio');
  await pressControl('Preview 2 cards');
  await pressControl('Import 2 cards');

  expect(await readCardPairs(services)).toEqual(['犬→dog', '猫→cat']);
});

test('custom separators can be typed when none is detected', async () => {
  await previewText(services, 'aqua~water\nignis~fire');

  const choices = within(screen.getByLabelText('Between front and back'));
  fireEvent.press(choices.getByRole('radio', { name: 'Other' }));
  await enterText('Separator between front and back', '~');
  await pressControl('Preview 2 cards');
  await pressControl('Import 2 cards');

  expect(await readCardPairs(services)).toEqual(['aqua→water', 'ignis→fire']);
});

test('the page that asks for separators has no text outside a Text component', async () => {
  await previewText(services, 'aqua~water\nignis~fire');

  const viewsWithText = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      String(type) === 'View' && children.some((child) => typeof child === 'string'),
  );
  expect(viewsWithText).toHaveLength(0);
});

test('the lines of a long answer can be joined', async () => {
  await previewText(services, 'Mitosis\tProphase\nMetaphase');

  await pressControl('Join lines');
  await pressControl('Import 1 card');

  expect(await readCardPairs(services)).toEqual(['Mitosis→Prophase\nMetaphase']);
});

test('a file in a legacy encoding imports once that encoding is chosen', async () => {
  await previewFile(services, 'French.csv', Buffer.from('été;summer', 'latin1'));

  await pressControl('Choose encoding');
  await pressControl('Western European (Windows), été;summer', 'radio');
  await pressControl('Import 1 card');

  expect(await readCardPairs(services)).toEqual(['été→summer']);
});

test('an unclosed quote mark can be kept as text', async () => {
  await previewText(services, 'a,"b\nc,d');

  await pressControl('Keep quote marks as text');
  await pressControl('Import 2 cards');

  expect(await readCardPairs(services)).toEqual(['a→"b', 'c→d']);
});

test('an Anki package gets directions for exporting text', async () => {
  await previewFile(services, 'Deck.apkg', Buffer.from('PK\x03\x04collection.anki2'));

  expect(screen.getByText(/Notes in Plain Text, then pick that file/)).toBeOnTheScreen();
});

test('several decks can be merged', async () => {
  await previewText(services, TWO_DECKS);

  await pressControl('Merge 2 decks');
  await pressControl('Import 2 cards');

  expect(await readCardPairs(services)).toEqual(['ir→go', 'sol→sun']);
});

test('turning off the header row clears the decks that it named', async () => {
  await previewText(services, TWO_DECKS);
  await pressControl('Merge 2 decks');

  await pressControl(/^Format/);
  await pressControl(/^Header row/, 'switch');

  expect(screen.getByRole('button', { name: 'Preview 3 cards' })).toBeEnabled();
});

test('the decks of a file can be imported one after the other', async () => {
  await previewText(services, TWO_DECKS);

  await pressControl(/^Nouns/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Import 1 card');
  await pressControl('Import another deck');
  await pressControl(/^Verbs/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Import 1 card');

  expect(await readRows(services, decks)).toMatchObject([{ name: 'Verbs' }, { name: 'Nouns' }]);
});
