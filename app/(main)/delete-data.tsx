import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { DataSummary } from '@/components/backup/DataSummary';
import { ExportOffer } from '@/components/backup/ExportOffer';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { useColors } from '@/context/ThemeContext';
import { useDeleteAllData } from '@/hooks/backup/use-delete-all-data';
import { useExport, useRowCounts } from '@/hooks/backup/use-export';
import { useIsPremium } from '@/hooks/premium/use-entitlement';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteDataRoute(): ReactNode {
  const colors = useColors();
  const isPremium = useIsPremium();
  const backupExport = useExport('backup');
  const deletion = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const isDeleting = deletion.percent !== null;
  const isBusy = isDeleting || backupExport.percent !== null;

  function handleDelete(): void {
    Keyboard.dismiss();
    deletion.start();
  }

  return (
    <Page
      title="Delete all data"
      footer={
        <TaskProgress label="Exporting" task={backupExport}>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            readOnly={isBusy}
            returnKeyType="done"
          />
          <ActionButton
            label={isDeleting ? 'Deleting…' : 'Delete everything'}
            variant="danger"
            isDisabled={typedText.trim() !== CONFIRMATION_WORD}
            isBusy={isDeleting}
            onPress={handleDelete}
          />
        </TaskProgress>
      }
    >
      <DataSummary
        icon={Trash}
        tint={colors.danger}
        title="This can’t be undone"
        subtitle="Settings and drafts go too"
        rowCounts={useRowCounts().data}
      />
      <ExportOffer onExport={isBusy ? undefined : () => backupExport.start()} />
      {isPremium && (
        <Notice
          icon={Sparkles}
          iconColor="accent"
          title="This doesn’t cancel Premium"
          message="It comes back the next time Switchback reaches the store."
        />
      )}
    </Page>
  );
}
