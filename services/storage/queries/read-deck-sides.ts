import { and, asc, eq, gt } from 'drizzle-orm';

import type { CardSides } from '@/lib/cards/card';
import type { Database } from '@/services/interfaces/database';
import { cards } from '@/services/storage/schema/cards';

const PAGE_SIZE = 1000;

/**
 * Passes the cards of a deck to `handlePage` in the order they were added. Each page is a read of
 * its own, so that a large deck neither fills memory nor holds up other queries.
 */
export async function readDeckSides(
  database: Database,
  deckId: string,
  handlePage: (page: CardSides[]) => Promise<void> | void,
): Promise<void> {
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const condition = and(eq(cards.deckId, deckId), gt(cards.position, cursor));
    const page: (CardSides & { position: number })[] = await database.read((connection) =>
      connection
        .select({ position: cards.position, front: cards.front, back: cards.back })
        .from(cards)
        .where(condition)
        .orderBy(asc(cards.position))
        .limit(PAGE_SIZE),
    );
    await handlePage(page);
    cursor = page[PAGE_SIZE - 1]?.position;
  }
}
