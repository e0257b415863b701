import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';

export default function FocusRoute(): ReactNode {
  return (
    <Page variant="tab" title="Focus">
      {null}
    </Page>
  );
}
