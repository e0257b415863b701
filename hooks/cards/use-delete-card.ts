import { useQueryClient } from '@tanstack/react-query';

import { displayToast } from '@/components/ui/toast';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { deleteCard, restoreCard } from '@/services/use-cases/cards';

import { REVIEW_QUERY_PREFIX } from './use-review-session';

/** Returns a function that deletes a card and offers Undo. */
export function useDeleteCard(onDeleted: () => void): (cardId: string) => void {
  const queryClient = useQueryClient();
  const restoreMutation = useDataMutation(restoreCard, {
    failureMessage: 'Couldn’t bring the card back.',
    retryLabel: 'Undo',
    // The toast can be showing over a review, which does not follow the data queries.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [REVIEW_QUERY_PREFIX] }),
  });
  return useDataMutation(deleteCard, {
    failureMessage: 'Couldn’t delete the card.',
    onSuccess: (deletedCard) => {
      displayToast({
        message: 'Card deleted',
        action: { label: 'Undo', onPress: () => restoreMutation.mutate(deletedCard) },
      });
      onDeleted();
    },
  }).mutate;
}
