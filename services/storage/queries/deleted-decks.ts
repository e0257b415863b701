import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Connection } from '@/services/interfaces/database';
import { cards, decks } from '@/services/storage/schema/cards';

/** Every query that starts from `decks` needs this condition. */
export const IS_LIVE_DECK: SQL = eq(decks.isDeleted, false);

/** Every query that can reach the cards of a deleted deck without `decks` needs this condition. */
export const IS_LIVE_CARD: SQL = sql`${cards.deckId} not in (select id from ${decks} where is_deleted)`;

export async function markDeckDeleted(connection: Connection, deckId: string): Promise<void> {
  await connection.update(decks).set({ isDeleted: true }).where(eq(decks.id, deckId));
}

export async function findDeletedDeckId(connection: Connection): Promise<string | null> {
  const [deck] = await connection
    .select({ id: decks.id })
    .from(decks)
    .where(eq(decks.isDeleted, true))
    .limit(1);
  return deck?.id ?? null;
}

/** Removes up to `cardLimit` cards of one deleted deck, and the deck after its last card. */
export async function purgeDeletedDeckBatch(
  connection: Connection,
  cardLimit: number,
): Promise<void> {
  const deckId = await findDeletedDeckId(connection);
  if (deckId === null) return;

  const batchPositions = connection
    .select({ position: cards.position })
    .from(cards)
    .where(eq(cards.deckId, deckId))
    .limit(cardLimit);
  const deletedCards = await connection
    .delete(cards)
    .where(inArray(cards.position, batchPositions))
    .returning({ position: cards.position });
  if (deletedCards.length < cardLimit) await connection.delete(decks).where(eq(decks.id, deckId));
}
