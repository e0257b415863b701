import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';

export default function MoreRoute(): ReactNode {
  return (
    <Page variant="tab" title="More">
      {null}
    </Page>
  );
}
