import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { QueryContent } from '@/components/ui/QueryContent';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { useServices } from '@/context/ServicesContext';
import { useCardPages } from '@/hooks/cards/use-cards';
import { useNextPage } from '@/hooks/use-next-page';
import { useOnTimestamp, useToday } from '@/hooks/use-time';
import type { CardFilter, CardListItem } from '@/services/storage/queries/cards';
import type { DeckWithSubject } from '@/services/storage/queries/decks';

import { CardRow } from './CardRow';

type Props = {
  filter: CardFilter;
  /** Labels each card with its deck. */
  decks?: DeckWithSubject[];
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A time that is recent enough to tell which of `cards` are due. It updates as each falls due. */
function useDueCheckTime(cards: CardListItem[]): number {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.now());
  const nextDueAt = cards.reduce(
    (earliest, { dueAt }) => (dueAt > checkedAt ? Math.min(earliest, dueAt) : earliest),
    Infinity,
  );
  useOnTimestamp(nextDueAt === Infinity ? null : nextDueAt, () => setCheckedAt(clock.now()));
  return checkedAt;
}

/** The cards that match `filter`, read a page at a time as the list scrolls. */
export function CardList({ filter, decks, header, emptyState }: Props): ReactNode {
  const { bottomInset } = usePageLayout();
  const today = useToday();
  const cardsQuery = useCardPages(filter);
  const requestNextPage = useNextPage(cardsQuery);
  const checkedAt = useDueCheckTime(cardsQuery.data ?? []);
  const listRef = useRef<FlatList<CardListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.deckId, filter.query]);

  return (
    <QueryContent query={cardsQuery}>
      {(cards) => (
        <FlatList
          ref={listRef}
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <CardRow
              card={item}
              isDue={item.dueAt <= checkedAt}
              today={today}
              deck={decks?.find(({ id }) => id === item.deckId)}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          onEndReached={requestNextPage}
          onEndReachedThreshold={2}
        />
      )}
    </QueryContent>
  );
}
