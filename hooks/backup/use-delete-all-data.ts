import { displayToast } from '@/components/ui/toast';
import { deleteAllData } from '@/services/use-cases/delete-all-data';

import { useCacheReset } from './use-cache-reset';
import { type LongTask, useLongTask } from './use-long-task';

function announceDeletion(isComplete: boolean): void {
  displayToast({
    message: isComplete
      ? 'All your data has been deleted.'
      : 'Your data is deleted, but some files remain. Restart Switchback to clear them.',
    isError: !isComplete,
  });
}

/** Clearing the preferences returns the app to onboarding. */
export function useDeleteAllData(): LongTask {
  const resetCache = useCacheReset();
  return useLongTask((services) => deleteAllData(services).finally(resetCache), {
    failureMessage: 'Couldn’t delete all your data.',
    onSuccess: announceDeletion,
  });
}
