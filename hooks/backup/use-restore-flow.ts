import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { displayToast } from '@/components/ui/toast';
import { useServices } from '@/context/ServicesContext';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { reportFailure } from '@/hooks/use-data-mutation';
import { BackupError } from '@/lib/backup/backup-error';
import type { RowCounts } from '@/lib/backup/backup-format';
import { type Backup, getBackupRowCounts, pickBackup } from '@/services/use-cases/open-backup';
import { restoreBackup } from '@/services/use-cases/restore-backup';

import { useCacheReset } from './use-cache-reset';
import { useRowCounts } from './use-export';
import { type LongTask, useLongTask } from './use-long-task';

export type RestoreFlow = {
  /** The chosen backup, the reason why the chosen file is refused, or null before any choice. */
  selection: Backup | BackupError | null;
  /** The rows on this phone. They load while the user picks a file, so the preview has them. */
  currentRowCounts: RowCounts | undefined;
  isPicking: boolean;
  pickFile: () => void;
  restore: LongTask<Backup>;
};

function needsNotifications(backup: Backup): boolean {
  return Boolean(backup.preferences.reminder?.isEnabled || getBackupRowCounts(backup).letters);
}

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const resetCache = useCacheReset();
  const currentRowCounts = useRowCounts().data;
  const permission = useNotificationPermission();
  const [selection, setSelection] = useState<RestoreFlow['selection']>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [restoredBackup, setRestoredBackup] = useState<Backup | null>(null);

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
    async (_, onProgress, backup: Backup) => {
      await restoreBackup(services, backup, onProgress);
      await resetCache();
      return backup;
    },
    {
      failureMessage: 'Couldn’t restore, so nothing has changed. Your phone may be low on storage.',
      onSuccess: setRestoredBackup,
      handleError: showRefusal,
    },
  );

  // A new phone has never asked for the permission, so letters and reminders would stay silent.
  const announceRestore = useEffectEvent((backup: Backup) => {
    const { isDisabled, canPrompt, enableNotifications } = permission;
    displayToast(
      isDisabled && needsNotifications(backup)
        ? {
            message: 'Data restored. Notifications for letters and reminders are off.',
            action: { label: canPrompt ? 'Turn on' : 'Settings', onPress: enableNotifications },
          }
        : { message: 'Your data has been restored.' },
    );
  });

  // Navigation waits for the render that unblocks Back and, after onboarding, admits Focus.
  useEffect(() => {
    if (restoredBackup === null) return;
    router.dismissTo('/');
    announceRestore(restoredBackup);
  }, [restoredBackup]);

  return { selection, currentRowCounts, isPicking, pickFile, restore };
}
