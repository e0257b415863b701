import { CancellationError } from '@/lib/import/run-steps';
import { createTestServices } from '@/tests/support/create-test-services';
import { createCardSides, insertImportedDeck } from '@/tests/support/import-fixtures';

import { previewImport } from './preview-import';

const DEFAULT_SETTINGS = { options: {}, deckId: null };

it('skips a card that is on a later page of the deck', async () => {
  const services = await createTestServices();
  const deckId = await insertImportedDeck(services, createCardSides(1001));

  const { preview } = await previewImport(services, {
    options: {},
    deckId,
    source: 'front 1000,back 1000\nfront 1000,other',
  });

  expect(preview).toMatchObject({
    cards: [{ front: 'front 1000', back: 'other' }],
    skippedRows: [{ line: 1, reason: 'duplicate_in_deck' }],
  });
});

it('keeps a card that is only in another deck', async () => {
  const services = await createTestServices();
  await insertImportedDeck(services, createCardSides(1));
  const deckId = await insertImportedDeck(services, []);

  const { preview } = await previewImport(services, {
    options: {},
    deckId,
    source: 'front 0,back 0',
  });

  expect(preview?.cards).toHaveLength(1);
});

it('refuses a file over 20 MB without reading it', async () => {
  const source = { name: 'a.csv', byteCount: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };

  const { problem } = await previewImport(await createTestServices(), {
    ...DEFAULT_SETTINGS,
    source,
  });

  expect(problem).toEqual({ code: 'too_many_bytes' });
  expect(source.readBytes).not.toHaveBeenCalled();
});

it('stops at the next frame when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const outcome = previewImport(await createTestServices(), {
    ...DEFAULT_SETTINGS,
    source: 'front,back\n'.repeat(50_000),
    signal: controller.signal,
    onProgress,
  });

  await expect(outcome).rejects.toThrow(CancellationError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
