import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import type { DeckSummary } from '@/services/storage/queries/decks';

import { CardList } from './CardList';
import { CardsEmptyState } from './CardsEmptyState';
import { DeckActionsSheet } from './DeckActionsSheet';
import { DeckOverview } from './DeckOverview';
import { openDeckRoute } from './navigation';

type Props = { deck: DeckSummary };

export function DeckPage({ deck }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasCards = deck.cardCount > 0;

  function openCardForm(): void {
    openDeckRoute('/card/new', deck.id);
  }

  return (
    <Page
      title={deck.name}
      body={hasCards ? 'list' : 'scroll'}
      actions={
        <IconButton icon={Ellipsis} label="Deck options" onPress={() => setIsSheetOpen(true)} />
      }
      footer={
        hasCards && (
          <ActionButton label="Add card" icon={Plus} variant="secondary" onPress={openCardForm} />
        )
      }
    >
      {hasCards ? (
        <CardList filter={{ deckId: deck.id }} header={<DeckOverview deck={deck} />} />
      ) : (
        <CardsEmptyState
          title="No cards yet — add one"
          createLabel="Add card"
          onCreate={openCardForm}
          deckId={deck.id}
        />
      )}
      <DeckActionsSheet deck={deck} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Page>
  );
}
