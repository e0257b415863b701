import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { SubjectPickerSheet } from '@/components/subjects/SubjectPickerSheet';
import { SubjectTile } from '@/components/subjects/SubjectTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { useDeleteSession } from '@/hooks/stats/use-session-history';
import { useSubject } from '@/hooks/subjects/use-subjects';
import { useDataMutation } from '@/hooks/use-data-mutation';
import { useToday } from '@/hooks/use-time';
import { formatDayLabel, formatSessionStart } from '@/lib/stats/format-stats';
import { formatMinutes } from '@/lib/time/format-time';
import type { Session } from '@/services/storage/schema/sessions';
import { changeSessionSubject } from '@/services/use-cases/session-history';

type Props = { session: Session; isOpen: boolean; onClose: () => void };

/** Stays mounted when closed, because the picker can return later with a newly created subject. */
export function SessionSheet({ session, isOpen, onClose }: Props): ReactNode {
  const { danger } = useColors();
  const today = useToday();
  const subject = useSubject(session.subjectId);
  const startTime = formatSessionStart(session, useServices().locale.uses24HourClock());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const deletion = useDeleteSession();
  const subjectChange = useDataMutation(changeSessionSubject, {
    failureMessage: 'Couldn’t change the subject.',
  });

  function handleChangeSubject(): void {
    onClose();
    setIsPickerOpen(true);
  }

  function handleDelete(): void {
    onClose();
    deletion.mutate(session.id);
  }

  return (
    <>
      <Sheet
        title={`${formatMinutes(session.actualMin)} session`}
        isOpen={isOpen}
        onClose={onClose}
      >
        <RowGroup title={`${formatDayLabel(session.localDate, today)}, ${startTime}`}>
          <ListRow
            leading={<SubjectTile subject={subject} size={36} />}
            title="Change subject"
            subtitle={subject?.name ?? NO_SUBJECT_LABEL}
            onPress={handleChangeSubject}
          />
          <ListRow
            leading={<IconTile icon={Trash} tint={danger} size={36} />}
            title="Delete session"
            isDestructive
            onPress={handleDelete}
          />
        </RowGroup>
      </Sheet>
      <SubjectPickerSheet
        isOpen={isPickerOpen}
        selectedId={session.subjectId}
        onSelect={(subjectId) => subjectChange.mutate({ sessionId: session.id, subjectId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
