import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { ListRow } from '@/components/ui/ListRow';
import { goBack } from '@/components/ui/navigation';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { displayToast } from '@/components/ui/toast';
import { useExportDeck } from '@/hooks/import/use-export-deck';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { formatCount } from '@/lib/text/format-count';
import type { DeckSummary } from '@/services/storage/queries/decks';
import { deleteDeck } from '@/services/use-cases/decks';

import { openDeckRoute } from './navigation';

type Props = { deck: DeckSummary; isOpen: boolean; onClose: () => void };

export function DeckActionsSheet({ deck, isOpen, onClose }: Props): ReactNode {
  const { id, name, cardCount } = deck;
  const requestConfirmation = useConfirmation();
  const exportMutation = useExportDeck();
  const deleteMutation = useDataMutation(deleteDeck, {
    failureMessage: 'Couldn’t delete the deck.',
    onSuccess: () => displayToast({ message: 'Deck deleted' }),
  });

  function handleEdit(): void {
    onClose();
    router.navigate({ pathname: '/decks/[id]/edit', params: { id } });
  }

  function handleImport(): void {
    onClose();
    openDeckRoute('/import', id);
  }

  function handleExport(): void {
    onClose();
    exportMutation.mutate({ id, name });
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        cardCount === 0
          ? 'It has no cards.'
          : `This also deletes its ${formatCount(cardCount, 'card')}. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id);
    goBack();
  }

  return (
    <Sheet title={name} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <ListRow icon={Pencil} title="Edit name or subject" onPress={handleEdit} />
        <ListRow icon={FileDown} title="Import cards" onPress={handleImport} />
        {cardCount > 0 && <ListRow icon={FileUp} title="Export deck" onPress={handleExport} />}
        <ListRow icon={Trash} title="Delete deck" isDestructive onPress={confirmDeletion} />
      </RowGroup>
    </Sheet>
  );
}
