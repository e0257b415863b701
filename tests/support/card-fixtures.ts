import { eq } from 'drizzle-orm';

import type { CardSchedule } from '@/lib/cards/schedule-card';
import { createCardSearchText } from '@/lib/cards/search-text';
import { cards } from '@/services/storage/schema/cards';
import { saveDeck } from '@/services/use-cases/decks';

import type { TestServices } from './create-test-services';

type CardOptions = Partial<Omit<CardSchedule, 'dueAt'>> & {
  back?: string;
  /** A local time such as `2027-02-01T10:00`; now by default. */
  dueTime?: string;
};

export function insertTestDeck(
  services: TestServices,
  name = 'Mechanisms',
  subjectId: string | null = null,
) {
  return saveDeck(services, { name, subjectId });
}

/** The card is new unless it has `reps` or `lapses`. Returns its id. */
export async function insertTestCard(
  services: TestServices,
  deckId: string,
  front: string,
  { back = `Answer to ${front}`, dueTime, ...progress }: CardOptions = {},
) {
  const id = services.createId();
  const createdAt = services.clock.now();
  const dueAt = dueTime === undefined ? createdAt : new Date(dueTime).getTime();
  const searchText = createCardSearchText(front, back);
  await services.database.write((connection) =>
    connection
      .insert(cards)
      .values({ id, deckId, front, back, searchText, dueAt, createdAt, ...progress }),
  );
  return id;
}

export function readTestCard(services: TestServices, cardId: string) {
  return services.database.read((connection) =>
    connection.select().from(cards).where(eq(cards.id, cardId)).get(),
  );
}
