import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { CardsEmptyState } from '@/components/cards/CardsEmptyState';
import { DeckList } from '@/components/cards/DeckList';
import { openDeckRoute } from '@/components/cards/navigation';
import { PromoBanner } from '@/components/premium/PromoBanner';
import { IconButton } from '@/components/ui/IconButton';
import { openPaywall } from '@/components/ui/navigation';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useDeckSummaries } from '@/hooks/cards/use-decks';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { canAddDeck } from '@/lib/premium/limits';

export default function CardsRoute(): ReactNode {
  const decksQuery = useDeckSummaries();
  const isPremium = useIsPremium();
  const deckCount = decksQuery.data?.length ?? 0;

  function handleNewDeck(): void {
    if (canAddDeck(isPremium, deckCount)) router.navigate('/decks/new');
    else openPaywall('decks');
  }

  return (
    <Page
      variant="tab"
      title="Cards"
      body={deckCount > 0 ? 'list' : 'scroll'}
      actions={
        <>
          {deckCount > 0 && (
            <IconButton
              icon={Search}
              label="Search cards"
              onPress={() => openDeckRoute('/search')}
            />
          )}
          <IconButton
            icon={Plus}
            label={deckCount > 0 ? 'New deck' : 'Add deck'}
            onPress={handleNewDeck}
          />
        </>
      }
    >
      <QueryContent query={decksQuery}>
        {(decks) =>
          decks.length > 0 ? (
            <DeckList decks={decks} />
          ) : (
            <>
              <CardsEmptyState
                title="No decks yet — create one"
                createLabel="New deck"
                onCreate={handleNewDeck}
              />
              <PromoBanner benefit="unlimited decks" />
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}
