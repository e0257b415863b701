import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import type { ClockTheme } from '@/constants/clock-themes';
import { applyOpacity } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useSubject } from '@/hooks/subjects/use-subjects';
import { type Timer, useRemainingSeconds, useTimerCommands } from '@/hooks/timer/use-timer';
import { usePreference } from '@/hooks/use-preference';
import { formatCountdown, formatSpokenCountdown } from '@/lib/timer/format-countdown';
import { describePhaseEnd } from '@/lib/timer/timer-messages';
import { PHASE_LABELS, type TimerStatus } from '@/lib/timer/timer-state';

type Props = { timer: Timer; theme: ClockTheme };

const BUTTON_LABELS: Record<TimerStatus, string> = {
  running: 'Pause timer',
  paused: 'Resume timer',
  stopped: 'Start timer',
};
const PHASE_SUFFIXES: Record<TimerStatus, string> = {
  running: '',
  paused: ' paused',
  stopped: ' is next',
};
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** A started timer, or one whose phase has just ended. Its opaque pill is legible on any photo. */
export function ClockTimer({ timer, theme }: Props): ReactNode {
  const settings = usePreference('timer');
  const subject = useSubject(timer.subjectId);
  const remainingSeconds = useRemainingSeconds(timer);
  const { startTimer, pauseTimer } = useTimerCommands();

  const isRunning = timer.status === 'running';
  const hasPhaseEnded = timer.status === 'stopped';
  const phase = PHASE_LABELS[timer.phase] + PHASE_SUFFIXES[timer.status];
  const heading = hasPhaseEnded ? describePhaseEnd(timer, settings).title : subject?.name;
  const lines = heading === undefined ? [phase] : [heading, phase];
  const textStyle = { color: theme.digits };

  return (
    <View style={[styles.pill, { backgroundColor: theme.lowerFlap }]}>
      <View
        accessible
        role="timer"
        aria-label={[...lines, formatSpokenCountdown(remainingSeconds)].join(', ')}
        style={styles.summary}
      >
        {subject && !hasPhaseEnded && (
          <View style={[styles.dot, { backgroundColor: subject.color }]} />
        )}
        <View style={styles.lines}>
          <AppText {...LINE_PROPS} variant="callout" style={textStyle}>
            {lines[0]}
          </AppText>
          {heading !== undefined && (
            <AppText {...LINE_PROPS} variant="caption" style={[textStyle, styles.secondary]}>
              {phase}
            </AppText>
          )}
        </View>
        <AppText
          {...LINE_PROPS}
          variant="heading"
          weight="semibold"
          isTabular
          style={[textStyle, styles.countdown]}
        >
          {formatCountdown(remainingSeconds)}
        </AppText>
      </View>
      <PressableScale
        aria-label={BUTTON_LABELS[timer.status]}
        onPress={isRunning ? pauseTimer : startTimer}
        style={[styles.button, { backgroundColor: applyOpacity(theme.digits, 0.12) }]}
      >
        <Icon icon={isRunning ? Pause : Play} tint={theme.digits} size={16} isFilled />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 440,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 6,
    paddingLeft: 20,
    borderRadius: RADIUS.pill,
  },
  summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  lines: { flexShrink: 1 },
  countdown: { flexShrink: 0 },
  secondary: { opacity: 0.85 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    alignItems: 'center',
  },
});
