import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { RestorePreview } from '@/components/backup/RestorePreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useRestoreFlow } from '@/hooks/backup/use-restore-flow';
import { BackupError } from '@/lib/backup/backup-error';

const PROMPT = {
  icon: ArchiveRestore,
  title: 'Pick up where you left off',
  message:
    'Choose the .zip file that you exported from Switchback. You’ll see what it holds before anything changes.',
};

export default function RestoreRoute(): ReactNode {
  const flow = useRestoreFlow();
  const { selection } = flow;
  if (selection !== null && !(selection instanceof BackupError)) {
    return <RestorePreview backup={selection} flow={flow} />;
  }

  const refusal = selection && {
    icon: FileX,
    title: selection.userTitle,
    message: `${selection.userMessage} Nothing on this phone has changed.`,
  };
  return (
    <Page title="Restore">
      <EmptyState {...(refusal ?? PROMPT)}>
        <ActionButton
          label={refusal ? 'Choose another file' : 'Choose file'}
          isBusy={flow.isPicking}
          onPress={flow.pickFile}
        />
      </EmptyState>
    </Page>
  );
}
