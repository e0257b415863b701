import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useDataQuery } from '@/hooks/use-data-query';
import type { RowCounts } from '@/lib/backup/backup-format';
import {
  countBackupContent,
  exportBackup,
  exportSessionsCsv,
  shareBackup,
  shareSessionsCsv,
} from '@/services/use-cases/export-data';

import { type LongTask, useLongTask } from './use-long-task';

const EXPORT_KINDS = {
  backup: { exportFile: exportBackup, shareFile: shareBackup },
  sessionsCsv: { exportFile: exportSessionsCsv, shareFile: shareSessionsCsv },
};

/** Writes a file with progress, then opens the share sheet with it. */
export function useExport(kind: keyof typeof EXPORT_KINDS): LongTask {
  const { exportFile, shareFile } = EXPORT_KINDS[kind];
  const share = useDataMutation(shareFile, { failureMessage: 'Couldn’t share the export.' });
  return useLongTask(exportFile, {
    failureMessage: 'Couldn’t export your data. Your phone may be low on storage.',
    onSuccess: share.mutate,
  });
}

export function useRowCounts(): UseQueryResult<RowCounts> {
  const { wallpaperFiles } = useServices();
  return useDataQuery({
    key: ['rowCounts'],
    read: (connection) => countBackupContent(connection, wallpaperFiles),
  });
}
