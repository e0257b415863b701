import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SKIP_REASON_LABELS } from '@/lib/import/messages';
import type { DescribedSkippedRow } from '@/lib/import/select-cards';
import { formatNumber } from '@/lib/text/format-count';

type Props = { row: DescribedSkippedRow };

const MAX_SHOWN_LENGTH = 32;

function shortenExcerpt(excerpt: string): string {
  const characters = [...excerpt.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_SHOWN_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SHOWN_LENGTH).join('') + ellipsis;
}

export function SkippedRowItem({ row: { line, reason, excerpt } }: Props): ReactNode {
  return (
    <ListRow
      title={SKIP_REASON_LABELS[reason]}
      subtitle={shortenExcerpt(excerpt) || undefined}
      value={`Line ${formatNumber(line)}`}
    />
  );
}
