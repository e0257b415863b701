import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/context/ServicesContext';
import { useExport } from '@/hooks/backup/use-export';
import type { RestoreFlow } from '@/hooks/backup/use-restore-flow';
import { usePreference } from '@/hooks/use-preference';
import { formatLocalDate, formatTimeOfDay } from '@/lib/time/format-time';
import { toLocalDate } from '@/lib/time/local-date';
import { type Backup, getBackupRowCounts } from '@/services/use-cases/open-backup';

import { DataSummary } from './DataSummary';
import { ExportOffer } from './ExportOffer';
import { TaskProgress } from './TaskProgress';

type Props = { backup: Backup; flow: RestoreFlow };

export function RestorePreview({ backup, flow }: Props): ReactNode {
  const { restore, isPicking, pickFile, currentRowCounts } = flow;
  const { locale } = useServices();
  const requestConfirmation = useConfirmation();
  const backupExport = useExport('backup');
  const { onboarded } = usePreference('app');

  const hasData =
    onboarded || Object.values(currentRowCounts ?? {}).some((rowCount) => rowCount > 0);
  const isBusy = isPicking || restore.percent !== null || backupExport.percent !== null;
  const exportDate = formatLocalDate(toLocalDate(backup.exportedAt));
  const exportTime = formatTimeOfDay(backup.exportedAt, locale.uses24HourClock());

  async function handleRestore(): Promise<void> {
    const isNewInstall = currentRowCounts !== undefined && !hasData;
    const isConfirmed =
      isNewInstall ||
      (await requestConfirmation({
        title: 'Replace what’s on this phone?',
        message: `Your data and settings will be replaced by the export from ${exportDate}. This can’t be undone.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (isConfirmed) restore.start(backup);
  }

  return (
    <Page
      title="Restore"
      footer={
        <TaskProgress label="Restoring" task={restore}>
          <TaskProgress label="Exporting" task={backupExport}>
            <ActionButton label="Restore this export" isDisabled={isBusy} onPress={handleRestore} />
          </TaskProgress>
        </TaskProgress>
      }
    >
      <DataSummary
        icon={FileArchive}
        title="In this export"
        subtitle={`${exportDate}, ${exportTime}`}
        rowCounts={getBackupRowCounts(backup)}
      />
      {hasData && (
        <>
          <Notice
            icon={TriangleAlert}
            iconColor="danger"
            title="Replaces what’s on this phone"
            message="Anything that isn’t in this export will be lost, and the timer stops. Premium isn’t affected."
          />
          <ExportOffer onExport={isBusy ? undefined : () => backupExport.start()} />
        </>
      )}
      <ActionButton
        label="Choose another file"
        variant="plain"
        isDisabled={isBusy}
        onPress={pickFile}
      />
    </Page>
  );
}
