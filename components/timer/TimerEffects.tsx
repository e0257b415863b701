import { Portal } from '@gorhom/portal';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AchievementBanner } from '@/components/achievements/AchievementBanner';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { ThemeContext } from '@/context/ThemeContext';
import { useCelebration } from '@/hooks/achievements/use-celebration';
import { useNotificationEffects } from '@/hooks/notifications/use-notification-effects';
import { usePhaseCompletion } from '@/hooks/timer/use-phase-completion';
import { usePhaseEndAnnouncement } from '@/hooks/timer/use-phase-end-announcement';
import { type Timer, useTimer, useTimerCommands } from '@/hooks/timer/use-timer';

import { PhaseEndBanner } from './PhaseEndBanner';

type Props = { timer: Timer };

/** How far a banner extends past each side of the page column, so that it covers the header. */
const BANNER_OVERHANG = 8;
/** The screens that show the timer with a Start button of their own. */
const TIMER_PATHNAMES = ['/', '/clock'];

function LoadedTimerEffects({ timer }: Props): ReactNode {
  const pathname = usePathname();
  const { contentWidth, topInset } = usePageLayout();
  const { startTimer } = useTimerCommands();
  const announcement = usePhaseEndAnnouncement(timer);
  const celebration = useCelebration();
  usePhaseCompletion(timer);

  // A celebration waits until the review closes.
  const isCelebrating = celebration !== null && !pathname.endsWith('/review');
  if (!announcement && !isCelebrating) return null;

  const width = contentWidth + 2 * BANNER_OVERHANG;
  // The portal puts the banners above an open sheet. They are dark in both themes, since a white
  // banner glares at night.
  return (
    <Portal>
      <ThemeContext value="dark">
        <View style={[styles.banners, { top: topInset - 4, width }]}>
          {announcement && (
            <PhaseEndBanner
              key={timer.completedPhaseCount}
              {...announcement}
              timer={timer}
              hasTimerControls={TIMER_PATHNAMES.includes(pathname)}
              onStart={startTimer}
            />
          )}
          {isCelebrating && <AchievementBanner key={celebration.rule.code} {...celebration} />}
        </View>
      </ThemeContext>
    </Portal>
  );
}

/**
 * Mounted once, beside the main navigator. On every screen it completes and announces phases,
 * celebrates achievements, and keeps notifications up to date.
 */
export function TimerEffects(): ReactNode {
  const timer = useTimer();
  useNotificationEffects();
  return timer && <LoadedTimerEffects timer={timer} />;
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', alignSelf: 'center', gap: 8 },
});
