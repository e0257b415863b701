import type { CardSides } from '@/lib/cards/card';
import { saveDeck } from '@/services/use-cases/decks';
import { importCards } from '@/services/use-cases/import-cards';

import type { TestServices } from './create-test-services';

export function createCardSides(cardCount: number): CardSides[] {
  return Array.from({ length: cardCount }, (_, index) => ({
    front: `front ${index}`,
    back: `back ${index}`,
  }));
}

export async function insertImportedDeck(
  services: TestServices,
  cards: CardSides[],
  name = 'Spanish',
) {
  const deckId = await saveDeck(services, { name, subjectId: null });
  await importCards(services, { cards, deck: deckId, pace: 'all' });
  return deckId;
}
