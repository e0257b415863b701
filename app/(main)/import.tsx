import type { ReactNode } from 'react';

import { ImportFlow } from '@/components/import/ImportFlow';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ImportRoute(): ReactNode {
  return <ImportFlow initialDeckId={useRouteParameter('deckId')} />;
}
