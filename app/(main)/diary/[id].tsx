import type { ReactNode } from 'react';

import { LetterPage } from '@/components/diary/LetterPage';
import { ItemQueryPage } from '@/components/ui/ItemQueryPage';
import { useLetter } from '@/hooks/diary/use-letters';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function LetterRoute(): ReactNode {
  const letterQuery = useLetter(useRouteParameter('id') ?? '');
  const wasJustSealed = useRouteParameter('sealed') === '1';
  return (
    <ItemQueryPage query={letterQuery} itemName="letter">
      {(letter) => <LetterPage key={letter.id} letter={letter} wasJustSealed={wasJustSealed} />}
    </ItemQueryPage>
  );
}
