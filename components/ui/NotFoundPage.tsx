import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { goBack } from './navigation';
import { Page } from './Page';

type Props = {
  /** What the link pointed to, such as "deck". */
  itemName: string;
};

export function NotFoundPage({ itemName }: Props): ReactNode {
  return (
    <Page>
      <EmptyState
        icon={Signpost}
        title={`We can’t find that ${itemName}`}
        message="It may have been deleted, or the link may be out of date."
      >
        <ActionButton label="Go back" onPress={goBack} />
      </EmptyState>
    </Page>
  );
}
