import type { ReactNode } from 'react';

import { DeckPage } from '@/components/cards/DeckPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useDeckSummary } from '@/hooks/cards/use-decks';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function DeckRoute(): ReactNode {
  return (
    <ItemQueryPage query={useDeckSummary(useRouteParameter('id'))} itemName="deck">
      {(deck) => <DeckPage deck={deck} />}
    </ItemQueryPage>
  );
}
