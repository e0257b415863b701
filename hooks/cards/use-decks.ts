import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import type { CardScope } from '@/lib/cards/card';
import {
  type DeckSummary,
  type DeckWithSubject,
  findScopeName,
  listDecks,
  listDeckSummaries,
} from '@/services/storage/queries/decks';

/** All decks, oldest first, without card counts. */
export function useDecks(): UseQueryResult<DeckWithSubject[]> {
  return useDataQuery({ key: ['decks'], read: listDecks });
}

/** All decks, oldest first, with card counts. */
export function useDeckSummaries(): UseQueryResult<DeckSummary[]> {
  return useDataQuery<DeckSummary[]>({
    key: ['decks', 'summaries'],
    read: listDeckSummaries,
    getExpiry: (summaries) =>
      summaries.reduce((expiry, { nextDueAt }) => Math.min(expiry, nextDueAt ?? expiry), Infinity),
  });
}

/** Its data is null when the deck does not exist. */
export function useDeckSummary(deckId = ''): UseQueryResult<DeckSummary | null> {
  return useDataQuery<DeckSummary | null>({
    key: ['decks', 'summary', deckId],
    read: async (connection, now) => (await listDeckSummaries(connection, now, deckId))[0] ?? null,
    getExpiry: (summary) => summary?.nextDueAt ?? null,
  });
}

/** Its data is null when the scope's deck or subject does not exist. */
export function useScopeName(scope: CardScope): UseQueryResult<string | null> {
  return useDataQuery({
    key: ['scope-name', scope],
    read: (connection) => findScopeName(connection, scope),
  });
}
