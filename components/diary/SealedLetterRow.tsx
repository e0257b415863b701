import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useIsTextLarge } from '@/components/ui/use-is-text-large';
import { getDeliveryDate, type UnopenedLetter } from '@/lib/letters/delivery';
import { formatDeliveryDate } from '@/lib/letters/format-letter';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import type { LocalDate } from '@/lib/time/local-date';

import { showLetter } from './diary-navigation';

type Props = { letter: UnopenedLetter; today: LocalDate; isFirst: boolean; isLast: boolean };

export function SealedLetterRow({ letter, today, isFirst, isLast }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const relativeDate = formatRelativeDate(getDeliveryDate(letter.deliverAt), today);
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={Lock}
        title={formatDeliveryDate(letter.deliverAt)}
        subtitle={isTextLarge ? relativeDate : undefined}
        value={isTextLarge ? undefined : relativeDate}
        trailing={null}
        onPress={() => showLetter(letter.id)}
      />
    </RowGroupItem>
  );
}
