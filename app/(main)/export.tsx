import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { DataSummary } from '@/components/backup/DataSummary';
import { TaskProgress } from '@/components/backup/TaskProgress';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useExport, useRowCounts } from '@/hooks/backup/use-export';
import { useLastExportLabel } from '@/hooks/backup/use-last-export-label';

export default function ExportRoute(): ReactNode {
  const rowCounts = useRowCounts().data;
  const backupExport = useExport('backup');
  const csvExport = useExport('sessionsCsv');
  const runningExport = csvExport.percent === null ? backupExport : csvExport;
  const hasNoSessions = rowCounts?.sessions === 0;
  const canExportCsv = runningExport.percent === null && !hasNoSessions;

  return (
    <Page
      title="Export data"
      footer={
        <TaskProgress label="Exporting" task={runningExport}>
          <ActionButton
            label="Export everything"
            icon={Upload}
            onPress={() => backupExport.start()}
          />
        </TaskProgress>
      }
    >
      <AppText variant="paragraph" color="textSecondary">
        Save everything as one file, to restore here or on a new phone.
      </AppText>
      <DataSummary
        icon={FileArchive}
        title="Full backup"
        subtitle={useLastExportLabel()}
        rowCounts={rowCounts}
      />
      <Notice
        icon={Lock}
        title="It holds sealed letters too"
        message="Anyone who opens the file can read them, so keep it somewhere private."
      />
      <RowGroup title="For spreadsheets">
        <ListRow
          icon={FileSpreadsheet}
          title="Sessions as CSV"
          subtitle={
            hasNoSessions ? 'Finish a focus session first' : 'One row for each focus session'
          }
          onPress={canExportCsv ? () => csvExport.start() : undefined}
        />
      </RowGroup>
    </Page>
  );
}
