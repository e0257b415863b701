import type { ReactNode } from 'react';

import { SubjectTile } from '@/components/subjects/SubjectTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { useServices } from '@/context/ServicesContext';
import { formatSessionStart } from '@/lib/stats/format-stats';
import type { Subject } from '@/lib/subjects/subject';
import { formatMinutes } from '@/lib/time/format-time';
import type { Session } from '@/services/storage/schema/sessions';

type Props = {
  session: Session;
  subject: Subject | null;
  /** The rows of a day are separate list items that together look like one panel. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (session: Session) => void;
};

export function SessionRow({ session, subject, isFirst, isLast, onPress }: Props): ReactNode {
  const startTime = formatSessionStart(session, useServices().locale.uses24HourClock());
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<SubjectTile subject={subject} size={40} />}
        title={subject?.name ?? NO_SUBJECT_LABEL}
        subtitle={subject?.archived ? `${startTime} · Archived` : startTime}
        value={formatMinutes(session.actualMin)}
        onPress={() => onPress(session)}
      />
    </RowGroupItem>
  );
}
