import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';

export default function GoalsRoute(): ReactNode {
  return (
    <Page variant="tab" title="Goals">
      {null}
    </Page>
  );
}
