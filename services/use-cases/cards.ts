import { validateCardSides } from '@/lib/cards/card';
import { assertValid, RuleError } from '@/lib/errors';
import { cleanText } from '@/lib/text/validate-text';
import type { Connection } from '@/services/interfaces/database';
import {
  type CardFields,
  deleteCardRow,
  findCard,
  insertCardRow,
  updateCardFields,
} from '@/services/storage/queries/cards';
import { insertNewCards } from '@/services/storage/queries/insert-cards';
import type { Card } from '@/services/storage/schema/cards';
import type { Services } from '@/services/types';

import { assertDeckExists } from './decks';

async function getCard(connection: Connection, cardId: string): Promise<Card> {
  const card = await findCard(connection, cardId);
  if (!card) throw new RuleError(`Card ${cardId} does not exist`, 'That card has been deleted.');
  return card;
}

/** Updates the card with `id`, which keeps its schedule, or adds a card and optionally its reverse. */
export function saveCard(
  { database, clock, createId }: Services,
  { id, deckId, addsReverse, ...sides }: CardFields & { id?: string; addsReverse?: boolean },
): Promise<void> {
  return database.write(async (connection) => {
    const errors = validateCardSides(sides);
    assertValid('front', errors.front);
    assertValid('back', errors.back);
    await assertDeckExists(connection, deckId);
    const front = cleanText(sides.front);
    const back = cleanText(sides.back);

    if (id !== undefined) {
      await getCard(connection, id);
      return updateCardFields(connection, id, { deckId, front, back });
    }
    const now = clock.now();
    const newCards = [{ id: createId(), front, back, dueAt: now }];
    if (addsReverse) newCards.push({ id: createId(), front: back, back: front, dueAt: now });
    return insertNewCards(connection, { deckId, createdAt: now }, newCards);
  });
}

/** Returns the input for `restoreCard`. */
export function deleteCard({ database }: Services, cardId: string): Promise<Card> {
  return database.write(async (connection) => {
    const card = await getCard(connection, cardId);
    await deleteCardRow(connection, cardId);
    return card;
  });
}

export function restoreCard({ database }: Services, card: Card): Promise<void> {
  return database.write(async (connection) => {
    await assertDeckExists(connection, card.deckId);
    await insertCardRow(connection, card);
  });
}
