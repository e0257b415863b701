import type { CardSides } from '@/lib/cards/card';
import { parseCards } from '@/lib/import/parse-cards';
import { createTestServices } from '@/tests/support/create-test-services';
import { createCardSides, insertImportedDeck } from '@/tests/support/import-fixtures';

import { exportDeck } from './export-deck';

const EXPORT_URI = 'file:///cache/exports/Spanish.txt';

async function exportAndParse(cardSides: CardSides[]) {
  const services = await createTestServices();
  await insertImportedDeck(services, [{ front: 'another', back: 'deck' }]);
  await exportDeck(services, {
    id: await insertImportedDeck(services, cardSides),
    name: 'Spanish',
  });
  return parseCards(services.files.exportsByUri.get(EXPORT_URI) ?? new Uint8Array()).cards;
}

it.each([1000, 2001])('exports all of %i cards in order', async (cardCount) => {
  const cardSides = createCardSides(cardCount);

  expect(await exportAndParse(cardSides)).toEqual(cardSides);
});

it('keeps quotes, line breaks and other scripts through storage', async () => {
  const cardSides = [{ front: '#𠮷 "a"\t<b>', back: '=مكتبة\n{{c1::b}}' }];

  expect(await exportAndParse(cardSides)).toEqual(cardSides);
});

it('opens the share sheet with the file', async () => {
  const services = await createTestServices();
  const shareFile = jest.spyOn(services.sharing, 'shareFile');

  await exportDeck(services, { id: await insertImportedDeck(services, []), name: 'Spanish' });

  expect(shareFile).toHaveBeenCalledWith(EXPORT_URI, 'text/plain');
});
