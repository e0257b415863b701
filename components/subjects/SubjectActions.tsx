import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { displayToast } from '@/components/ui/toast';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { formatCount } from '@/lib/text/format-count';
import type { SubjectWithTotals } from '@/services/storage/queries/subjects';
import { deleteSubject, setSubjectArchived } from '@/services/use-cases/subjects';

type Props = { subject: SubjectWithTotals; onDeleted: () => void };

export function SubjectActions({ subject, onDeleted }: Props): ReactNode {
  const { id, name, archived, sessionCount } = subject;
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const archiveMutation = useDataMutation(setSubjectArchived, {
    failureMessage: 'Couldn’t update the subject.',
    onSuccess: (_, input) => {
      displayToast({
        message: `${name} ${input.archived ? 'archived' : 'is back in your subjects'}`,
      });
      closeScreen();
    },
  });
  const deleteMutation = useDataMutation(deleteSubject, {
    failureMessage: 'Couldn’t delete the subject.',
    onSuccess: onDeleted,
  });

  async function offerArchive(): Promise<void> {
    const reason = `${name} has ${formatCount(sessionCount, 'session')} in your stats, so it can’t be deleted.`;
    if (archived) return displayToast({ message: reason });

    const isConfirmed = await requestConfirmation({
      title: 'Archive it instead?',
      message: `${reason} Archiving hides it from your subjects and keeps your hours.`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) archiveMutation.mutate({ id, archived: true });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Its decks and exams stay, without a subject.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <RowGroup title="Manage">
      <ListRow
        icon={archived ? ArchiveRestore : Archive}
        title={archived ? 'Unarchive subject' : 'Archive subject'}
        trailing={null}
        onPress={() => archiveMutation.mutate({ id, archived: !archived })}
      />
      <ListRow
        icon={Trash}
        title="Delete subject"
        isDestructive
        onPress={sessionCount > 0 ? offerArchive : confirmDeletion}
      />
    </RowGroup>
  );
}
