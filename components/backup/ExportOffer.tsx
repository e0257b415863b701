import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLastExportLabel } from '@/hooks/backup/use-last-export-label';

type Props = {
  /** Undefined while a task is running. */
  onExport: (() => void) | undefined;
};

/** Offers a backup before an action that removes the data on this phone. */
export function ExportOffer({ onExport }: Props): ReactNode {
  return (
    <RowGroup footnote="The copy holds sealed letters too.">
      <ListRow
        icon={Upload}
        title="Export a copy first"
        subtitle={useLastExportLabel()}
        onPress={onExport}
      />
    </RowGroup>
  );
}
