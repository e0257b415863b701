import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { SessionSheet } from '@/components/history/SessionSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useHistoryDays } from '@/hooks/stats/use-session-history';
import { useSubjects } from '@/hooks/subjects/use-subjects';
import { useNextPage } from '@/hooks/use-next-page';
import type { Session } from '@/services/storage/schema/sessions';

export default function HistoryRoute(): ReactNode {
  const subjectsQuery = useSubjects();
  const daysQuery = useHistoryDays();
  const requestNextPage = useNextPage(daysQuery);
  const [sheet, setSheet] = useState<{ session: Session; isOpen: boolean } | null>(null);

  return (
    <Page title="History" body="list">
      <QueryContent query={daysQuery}>
        {(days) =>
          days.length === 0 ? (
            <EmptyState
              icon={History}
              title="No sessions yet"
              message="Every focus session you finish is listed here, day by day."
            >
              <ActionButton label="Start focusing" onPress={() => router.dismissTo('/')} />
            </EmptyState>
          ) : (
            <QueryContent query={subjectsQuery}>
              {(subjects) => (
                <HistoryList
                  days={days}
                  subjects={subjects}
                  onSessionPress={(session) => setSheet({ session, isOpen: true })}
                  onEndReached={requestNextPage}
                />
              )}
            </QueryContent>
          )
        }
      </QueryContent>
      {sheet && <SessionSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Page>
  );
}
