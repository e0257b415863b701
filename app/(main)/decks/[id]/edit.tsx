import type { ReactNode } from 'react';

import { DeckFormPage } from '@/components/cards/DeckFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useDeckSummary } from '@/hooks/cards/use-decks';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditDeckRoute(): ReactNode {
  return (
    <ItemQueryPage query={useDeckSummary(useRouteParameter('id'))} itemName="deck">
      {(deck) => <DeckFormPage deck={deck} />}
    </ItemQueryPage>
  );
}
