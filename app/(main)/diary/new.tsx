import type { ReactNode } from 'react';

import { LetterFormPage } from '@/components/diary/LetterFormPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useInitialLetterDraft } from '@/hooks/diary/use-letter-draft';

export default function NewLetterRoute(): ReactNode {
  return (
    <ItemQueryPage query={useInitialLetterDraft()} itemName="draft">
      {(draft) => <LetterFormPage initialDraft={draft} />}
    </ItemQueryPage>
  );
}
