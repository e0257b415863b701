import type { ReactNode } from 'react';

import { CardFormPage } from '@/components/cards/CardFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useDeckSummary } from '@/hooks/cards/use-decks';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function NewCardRoute(): ReactNode {
  return (
    <ItemQueryPage query={useDeckSummary(useRouteParameter('deckId'))} itemName="deck">
      {(deck) => <CardFormPage card={{ deckId: deck.id, front: '', back: '' }} />}
    </ItemQueryPage>
  );
}
