import { type DeckFields, validateDeckName } from '@/lib/cards/deck';
import { assertValid } from '@/lib/errors';
import { canAddDeck, PremiumRequiredError } from '@/lib/premium/limits';
import { cleanText } from '@/lib/text/validate-text';
import type { Connection } from '@/services/interfaces/database';
import {
  countDecks,
  deleteDeckRow,
  insertDeck,
  updateDeck,
} from '@/services/storage/queries/decks';
import { readIsPremium } from '@/services/storage/queries/entitlement';
import type { Services } from '@/services/types';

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
    await updateDeck(connection, id, parseDeckFields(fields));
    return id;
  });
}

export function deleteDeck({ database }: Services, deckId: string): Promise<void> {
  return database.write((connection) => deleteDeckRow(connection, deckId));
}
