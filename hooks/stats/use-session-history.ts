import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { displayToast } from '@/components/ui/toast';
import { type DataMutation, useDataMutation } from '@/hooks/use-data-mutation';
import { usePagedDataQuery } from '@/hooks/use-data-query';
import { type HistoryDay, listHistoryDays } from '@/services/storage/queries/session-history';
import { deleteSession, restoreSession } from '@/services/use-cases/session-history';

export function useHistoryDays(): UseInfiniteQueryResult<HistoryDay[]> {
  return usePagedDataQuery({ key: ['history'], readPage: listHistoryDays });
}

/** Deletes the session with the given id and offers Undo. */
export function useDeleteSession(): DataMutation<string> {
  const restoration = useDataMutation(restoreSession, {
    failureMessage: 'Couldn’t restore the session.',
    retryLabel: 'Undo',
  });
  return useDataMutation(deleteSession, {
    failureMessage: 'Couldn’t delete the session.',
    onSuccess: (session) => {
      if (session === null) return;
      displayToast({
        message: 'Session deleted',
        action: { label: 'Undo', onPress: () => restoration.mutate(session) },
      });
    },
  });
}
