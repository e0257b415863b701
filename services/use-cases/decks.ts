import { type DeckFields, validateDeckName } from '@/lib/cards/deck';
import { assertValid, RuleError } from '@/lib/errors';
import { canAddDeck, PremiumRequiredError } from '@/lib/premium/limits';
import { cleanText } from '@/lib/text/validate-text';
import type { Connection } from '@/services/interfaces/database';
import { countDecks, hasDeck, insertDeck, updateDeck } from '@/services/storage/queries/decks';
import {
  findDeletedDeckId,
  markDeckDeleted,
  purgeDeletedDeckBatch,
} from '@/services/storage/queries/deleted-decks';
import { readIsPremium } from '@/services/storage/queries/entitlement';
import type { Services } from '@/services/types';

/** A query waits in the queue for at most one batch. */
export const PURGE_BATCH_SIZE = 100;
/** Precedes each batch, so that a screen's successive queries run together. */
const PURGE_DELAY_MS = 200;

export async function assertDeckExists(connection: Connection, deckId: string): Promise<void> {
  if (!(await hasDeck(connection, deckId))) {
    throw new RuleError(`Deck ${deckId} does not exist`, 'That deck has been deleted.');
  }
}

function parseDeckFields({ name, subjectId }: DeckFields): DeckFields {
  assertValid('name', validateDeckName(name));
  return { name: cleanText(name), subjectId };
}

/** Call inside a transaction. Returns the new id; throws `PremiumRequiredError` at the free limit. */
export async function createDeck(
  connection: Connection,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  fields: DeckFields,
): Promise<string> {
  const deck = { ...parseDeckFields(fields), id: createId(), createdAt: clock.now() };
  const isPremium = await readIsPremium(connection, deck.createdAt);
  if (!canAddDeck(isPremium, await countDecks(connection))) throw new PremiumRequiredError('decks');
  await insertDeck(connection, deck);
  return deck.id;
}

/** Creates a deck, or updates the one with `id`. Returns its id. */
export function saveDeck(
  services: Services,
  { id, ...fields }: DeckFields & { id?: string },
): Promise<string> {
  return services.database.write(async (connection) => {
    if (id === undefined) return createDeck(connection, services, fields);
    await assertDeckExists(connection, id);
    await updateDeck(connection, id, parseDeckFields(fields));
    return id;
  });
}

/**
 * Removes the rows of deleted decks in batches, between other queries. It does not reject: the
 * rows stay hidden, and the next launch continues.
 */
export async function purgeDeletedDecks({ database }: Services): Promise<void> {
  try {
    while ((await database.read(findDeletedDeckId)) !== null) {
      await new Promise((resolve) => setTimeout(resolve, PURGE_DELAY_MS));
      await database.write((connection) => purgeDeletedDeckBatch(connection, PURGE_BATCH_SIZE));
    }
  } catch (error) {
    console.error(error);
  }
}

/** Hides the deck and its cards at once, whatever their number, and starts the purge. */
export async function deleteDeck(services: Services, deckId: string): Promise<void> {
  await services.database.write((connection) => markDeckDeleted(connection, deckId));
  void purgeDeletedDecks(services);
}
