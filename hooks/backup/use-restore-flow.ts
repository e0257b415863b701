import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { reportFailure } from '@/hooks/use-data-mutation';
import { BackupError } from '@/lib/backup/backup-error';
import { type Backup, pickBackup } from '@/services/use-cases/open-backup';
import { restoreBackup } from '@/services/use-cases/restore-backup';

import { useCacheReset } from './use-cache-reset';
import { type LongTask, useLongTask } from './use-long-task';

export type RestoreFlow = {
  /** The chosen backup, the reason why the chosen file is refused, or null before any choice. */
  selection: Backup | BackupError | null;
  isPicking: boolean;
  pickFile: () => void;
  restore: LongTask<Backup>;
};

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const resetCache = useCacheReset();
  const [selection, setSelection] = useState<RestoreFlow['selection']>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isRestored, setIsRestored] = useState(false);

  function showRefusal(error: unknown): boolean {
    const isRefusal = error instanceof BackupError;
    if (isRefusal) setSelection(error);
    return isRefusal;
  }

  function pickFile(): void {
    setIsPicking(true);
    pickBackup(services)
      .then((backup) => backup && setSelection(backup))
      .catch((error: unknown) => {
        if (showRefusal(error)) return;
        // The attempt may have replaced the cached copy of the previous file.
        setSelection(null);
        reportFailure(error, 'Couldn’t read that file.');
      })
      .finally(() => setIsPicking(false));
  }

  const restore = useLongTask(
    (_, onProgress, backup: Backup) => restoreBackup(services, backup, onProgress).then(resetCache),
    {
      failureMessage: 'Couldn’t restore, so nothing has changed. Your phone may be low on storage.',
      onSuccess: () => setIsRestored(true),
      handleError: showRefusal,
    },
  );

  // Navigation waits for the render that unblocks Back and, after onboarding, admits Focus.
  useEffect(() => {
    if (!isRestored) return;
    router.dismissTo('/');
    showToast({ message: 'Your data has been restored.' });
  }, [isRestored]);

  return { selection, isPicking, pickFile, restore };
}
