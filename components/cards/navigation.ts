import { router } from 'expo-router';

import type { CardScope } from '@/lib/cards/card';

export function openReviewRoute(scope: CardScope = {}): void {
  router.navigate({ pathname: '/review', params: scope });
}

export function openCardEditor(cardId: string): void {
  router.navigate({ pathname: '/card/[id]', params: { id: cardId } });
}

/** Opens a screen for the deck with `deckId`, or for no particular deck. */
export function openDeckRoute(
  pathname: '/card/new' | '/import' | '/search',
  deckId?: string,
): void {
  router.navigate({ pathname, params: { deckId } });
}
