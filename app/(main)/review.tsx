import type { ReactNode } from 'react';

import { DueReviewPage } from '@/components/review/DueReviewPage';
import { NotFoundPage } from '@/components/ui/NotFoundPage';
import { useScopeName } from '@/hooks/cards/use-decks';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ReviewRoute(): ReactNode {
  const scope = { deckId: useRouteParameter('deckId'), subjectId: useRouteParameter('subjectId') };
  const scopeName = useScopeName(scope).data;
  if (scopeName === null) {
    return <NotFoundPage itemName={scope.deckId === undefined ? 'subject' : 'deck'} />;
  }
  return <DueReviewPage title={scopeName ?? 'Review'} scope={scope} />;
}
