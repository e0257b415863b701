import { sql } from 'drizzle-orm';

import type { CardSides } from '@/lib/cards/card';
import { createCardSearchText } from '@/lib/cards/search-text';
import type { Connection } from '@/services/interfaces/database';
import { cards } from '@/services/storage/schema/cards';

type NewCard = CardSides & { id: string; dueAt: number };

const BATCH_SIZE = 1000;

/**
 * Adds unreviewed cards, whose sides are already cleaned and valid, to the end of a deck.
 * Cards with the same `dueAt` are reviewed in the order given.
 */
export async function insertNewCards(
  connection: Connection,
  { deckId, createdAt }: { deckId: string; createdAt: number },
  newCards: readonly NewCard[],
): Promise<void> {
  for (let startIndex = 0; startIndex < newCards.length; startIndex += BATCH_SIZE) {
    const rows = newCards
      .slice(startIndex, startIndex + BATCH_SIZE)
      .map(({ id, front, back, dueAt }) => [
        id,
        front,
        back,
        createCardSearchText(front, back),
        dueAt,
      ]);
    // One JSON parameter for the batch: the query builder costs more for each value than SQLite.
    await connection.run(sql`
      insert into ${cards} (deck_id, created_at, id, front, back, search_text, due_at)
      select ${deckId}, ${createdAt}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
      from json_each(${JSON.stringify(rows)})`);
  }
}
