import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLastExportLabel } from '@/hooks/backup/use-last-export-label';

export function DataRowGroup(): ReactNode {
  return (
    <RowGroup title="Your data">
      <ListRow
        icon={Upload}
        title="Export data"
        subtitle={useLastExportLabel()}
        onPress={() => router.navigate('/export')}
      />
      <ListRow
        icon={Download}
        title="Restore from export"
        onPress={() => router.navigate('/restore')}
      />
      <ListRow
        icon={Trash}
        title="Delete all data"
        isDestructive
        onPress={() => router.navigate('/delete-data')}
      />
    </RowGroup>
  );
}
