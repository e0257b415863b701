import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SubjectTile } from '@/components/subjects/SubjectTile';
import { ListRow } from '@/components/ui/ListRow';
import { RADIUS } from '@/constants/layout';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles } from '@/context/ThemeContext';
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
  const styles = useStyles();
  const startTime = formatSessionStart(session, useServices().locale.uses24HourClock());
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        leading={<SubjectTile subject={subject} size={40} />}
        title={subject?.name ?? NO_SUBJECT_LABEL}
        subtitle={subject?.archived ? `${startTime} · Archived` : startTime}
        value={formatMinutes(session.actualMin)}
        onPress={() => onPress(session)}
      />
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  last: {
    marginBottom: 16,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
  },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
