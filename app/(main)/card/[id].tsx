import type { ReactNode } from 'react';

import { CardFormPage } from '@/components/cards/CardFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useCard } from '@/hooks/cards/use-cards';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function EditCardRoute(): ReactNode {
  return (
    <ItemQueryPage query={useCard(useRouteParameter('id'))} itemName="card">
      {(card) => <CardFormPage card={card} />}
    </ItemQueryPage>
  );
}
