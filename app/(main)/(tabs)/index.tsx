import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueCardsShortcut } from '@/components/cards/DueCardsShortcut';
import { NextExamShortcut } from '@/components/goals/NextExamShortcut';
import { SoundsButton } from '@/components/sounds/SoundsButton';
import { FocusTimer } from '@/components/timer/FocusTimer';
import { TodayFigures } from '@/components/timer/TodayFigures';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryContent } from '@/components/ui/QueryContent';
import { useSubjects } from '@/hooks/subjects/use-subjects';
import { useFocusSummary } from '@/hooks/timer/use-focus-summary';
import { useTimer, useTimerQuery } from '@/hooks/timer/use-timer';

export default function FocusRoute(): ReactNode {
  const timer = useTimer();
  const timerQuery = useTimerQuery();
  const summaryQuery = useFocusSummary();
  const subjectsQuery = useSubjects();

  return (
    <Page
      variant="tab"
      title="Focus"
      actions={
        <>
          <IconButton icon={Clock} label="Flip clock" onPress={() => router.navigate('/clock')} />
          <SoundsButton />
          <IconButton
            icon={SlidersHorizontal}
            label="Timer settings"
            onPress={() => router.navigate('/timer-settings')}
          />
        </>
      }
    >
      <QueryContent query={timerQuery}>
        {() =>
          timer &&
          !summaryQuery.isPending &&
          !subjectsQuery.isPending && (
            <>
              <FocusTimer timer={timer} />
              <QueryContent query={summaryQuery}>
                {(summary) => <TodayFigures summary={summary} />}
              </QueryContent>
              <View style={styles.shortcuts}>
                <DueCardsShortcut subjectId={timer.subjectId} />
                <NextExamShortcut />
              </View>
            </>
          )
        }
      </QueryContent>
    </Page>
  );
}

const styles = StyleSheet.create({ shortcuts: { flexDirection: 'row', gap: 12 } });
