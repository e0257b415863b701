import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { useToday } from '@/hooks/use-time';
import { formatDayLabel } from '@/lib/stats/format-stats';
import type { Subject } from '@/lib/subjects/subject';
import { formatMinutes } from '@/lib/time/format-time';
import type { HistoryDay } from '@/services/storage/queries/session-history';
import type { Session } from '@/services/storage/schema/sessions';

import { SessionRow } from './SessionRow';

type Props = {
  days: HistoryDay[];
  subjects: Subject[];
  onSessionPress: (session: Session) => void;
  onEndReached: () => void;
};

/** An item without a session is its day's heading. */
type HistoryItem = { day: HistoryDay; session?: Session };

function listItems(day: HistoryDay): HistoryItem[] {
  return [{ day }, ...day.sessions.map((session) => ({ day, session }))];
}

export function HistoryList({ days, subjects, onSessionPress, onEndReached }: Props): ReactNode {
  const today = useToday();
  const { bottomInset } = usePageLayout();

  function renderItem({ item: { day, session } }: { item: HistoryItem }): ReactElement {
    return session ? (
      <SessionRow
        session={session}
        subject={subjects.find(({ id }) => id === session.subjectId) ?? null}
        isFirst={session === day.sessions[0]}
        isLast={session === day.sessions.at(-1)}
        onPress={onSessionPress}
      />
    ) : (
      <View style={styles.heading}>
        <SectionLabel
          title={formatDayLabel(day.date, today)}
          detail={formatMinutes(day.totalMinutes)}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={days.flatMap(listItems)}
      keyExtractor={({ day, session }) => session?.id ?? day.date}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 8 },
});
