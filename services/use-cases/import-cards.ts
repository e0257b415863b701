import type { CardSides } from '@/lib/cards/card';
import type { DeckFields } from '@/lib/cards/deck';
import { CancellationError, type TaskControls, throwIfAborted } from '@/lib/import/run-steps';
import { type DailyPace, spreadDueDates } from '@/lib/import/spread-due-dates';
import type { Connection } from '@/services/interfaces/database';
import { insertNewCards } from '@/services/storage/queries/insert-cards';
import type { Services } from '@/services/types';

import { assertDeckExists, createDeck } from './decks';

export type ImportRequest = {
  /** The cards of an `ImportPreview`. */
  cards: CardSides[];
  /** The id of an existing deck, or the fields of a new one. */
  deck: string | DeckFields;
  pace: DailyPace;
};

const BATCH_SIZE = 500;
const ID_INDEX_LENGTH = 6;

async function insertImport(
  connection: Connection,
  services: Services,
  { cards, deck, pace, signal, onProgress }: ImportRequest & TaskControls,
): Promise<string> {
  const deckId = typeof deck === 'string' ? deck : await createDeck(connection, services, deck);
  await assertDeckExists(connection, deckId);
  const createdAt = services.clock.now();
  const dueTimes = spreadDueDates(cards.length, pace, createdAt);
  // Ids that sort in file order fill the id index page by page, which keeps the time linear.
  const idPrefix = services.createId();

  for (let startIndex = 0; startIndex < cards.length; startIndex += BATCH_SIZE) {
    if (cards.length > BATCH_SIZE) onProgress?.(startIndex / cards.length);
    const batch = cards
      .slice(startIndex, startIndex + BATCH_SIZE)
      .map(({ front, back }, offset) => ({
        id: `${idPrefix}-${String(startIndex + offset).padStart(ID_INDEX_LENGTH, '0')}`,
        front,
        back,
        dueAt: dueTimes[startIndex + offset] ?? createdAt,
      }));
    await insertNewCards(connection, { deckId, createdAt }, batch);
    throwIfAborted(signal);
  }
  return deckId;
}

/** Saves all of the cards or none. Returns the deck's id, or null when `signal` cancelled it. */
export async function importCards(
  services: Services,
  request: ImportRequest & TaskControls,
): Promise<string | null> {
  try {
    return await services.database.write((connection) =>
      insertImport(connection, services, request),
    );
  } catch (error) {
    if (error instanceof CancellationError) return null;
    throw error;
  }
}
