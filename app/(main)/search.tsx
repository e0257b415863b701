import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { AddCardsButton } from '@/components/cards/AddCardsButton';
import { CardList } from '@/components/cards/CardList';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotFoundPage } from '@/components/ui/NotFoundPage';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { useDecks, useScopeName } from '@/hooks/cards/use-decks';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function SearchRoute(): ReactNode {
  const [deckId, setDeckId] = useState(useRouteParameter('deckId'));
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const decks = useDecks().data;
  const isSingleDeck = deckId !== undefined;
  const scopeName = useScopeName({ deckId }).data;

  if (scopeName === null) return <NotFoundPage itemName="deck" />;

  return (
    <Page title={scopeName ?? undefined} body="list">
      <TextField
        label="Search"
        placeholder="Words from the front or back"
        role="searchbox"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      <CardList
        filter={{ deckId, query }}
        decks={isSingleDeck ? undefined : decks}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={query === '' ? 'No cards yet' : 'No cards match'}
            message={
              query === ''
                ? 'Add cards to a deck, then find them here.'
                : 'Check the spelling, or try fewer words.'
            }
          >
            {query === '' && <AddCardsButton deckId={deckId} />}
            {isSingleDeck && (
              <ActionButton
                label="Search all decks"
                variant="secondary"
                onPress={() => setDeckId(undefined)}
              />
            )}
          </EmptyState>
        }
      />
    </Page>
  );
}
