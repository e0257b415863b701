import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDataMutation } from '@/hooks/use-data-mutation';
import type { Letter } from '@/services/storage/queries/letters';
import { deleteLetter } from '@/services/use-cases/letters';

type Props = { letter: Letter };

export function DeleteLetterButton({ letter }: Props): ReactNode {
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const deleteMutation = useDataMutation(deleteLetter, {
    failureMessage: 'Couldn’t delete the letter.',
    onSuccess: () => closeScreen(),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this letter?',
      // A message that starts with a right-to-left title is laid out right to left.
      message:
        letter.state === 'opened'
          ? `You’ll lose “${letter.title}” for good.`
          : 'It will be gone for good, and you’ll never read what it says.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(letter.id);
  }

  return <IconButton icon={Trash} label="Delete letter" onPress={confirmDeletion} />;
}
