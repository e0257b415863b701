import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { shortenExcerpt } from '@/lib/import/describe-import';
import { SKIP_REASON_LABELS } from '@/lib/import/messages';
import type { DescribedSkippedRow } from '@/lib/import/select-cards';
import { formatNumber } from '@/lib/text/format-count';

type Props = { row: DescribedSkippedRow };

export function SkippedRowItem({ row: { line, reason, excerpt } }: Props): ReactNode {
  return (
    <ListRow
      title={SKIP_REASON_LABELS[reason]}
      subtitle={shortenExcerpt(excerpt) || undefined}
      value={`Line ${formatNumber(line)}`}
    />
  );
}
