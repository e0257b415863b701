import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';

export default function StatsRoute(): ReactNode {
  return (
    <Page variant="tab" title="Stats">
      {null}
    </Page>
  );
}
