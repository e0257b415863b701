import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';

export default function CardsRoute(): ReactNode {
  return (
    <Page variant="tab" title="Cards">
      {null}
    </Page>
  );
}
