import { showToast } from '@/components/ui/toast';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { deleteCard, restoreCard } from '@/services/use-cases/cards';

/** Returns a function that deletes a card and offers Undo. */
export function useDeleteCard(onDeleted: () => void): (cardId: string) => void {
  const restoreMutation = useDataMutation(restoreCard, {
    failureMessage: 'Couldn’t bring the card back.',
  });
  return useDataMutation(deleteCard, {
    failureMessage: 'Couldn’t delete the card.',
    onSuccess: (deletedCard) => {
      showToast({
        message: 'Card deleted',
        action: { label: 'Undo', onPress: () => restoreMutation.mutate(deletedCard) },
      });
      onDeleted();
    },
  }).mutate;
}
