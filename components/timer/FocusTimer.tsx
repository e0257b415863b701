import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useSubject } from '@/hooks/subjects/use-subjects';
import { type Timer, useTimerCommands } from '@/hooks/timer/use-timer';

import { CycleIndicator } from './CycleIndicator';
import { SubjectSelector } from './SubjectSelector';
import { TimerDial } from './TimerDial';

type Props = { timer: Timer };

const MAIN_BUTTON_LABELS = { stopped: 'Start', running: 'Pause', paused: 'Resume' };
/** Below this height the timer is set tighter, so that a toast clears its controls. */
const SHORT_WINDOW_HEIGHT = 640;
const REGULAR_SIZES = { gap: 16, sideButtonSize: 56, mainButtonHeight: 60, paddingBottom: 8 };
const SHORT_SIZES = { gap: 8, sideButtonSize: 48, mainButtonHeight: 52, paddingBottom: 0 };

export function FocusTimer({ timer }: Props): ReactNode {
  const colors = useColors();
  const commands = useTimerCommands();
  const subject = useSubject(timer.subjectId);
  const tint = subject?.color ?? colors.primary;
  const isRunning = timer.status === 'running';
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { gap, sideButtonSize, mainButtonHeight, paddingBottom } = isShort
    ? SHORT_SIZES
    : REGULAR_SIZES;

  return (
    <View style={[styles.timer, { gap, paddingBottom }]}>
      <SubjectSelector subject={subject} onSelect={commands.selectSubject} />
      <View style={[styles.progress, { gap }]}>
        <TimerDial timer={timer} tint={tint} onExtend={commands.extendPhase} />
        <CycleIndicator timer={timer} tint={tint} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={RotateCcw}
          label="Reset"
          size={sideButtonSize}
          isDisabled={timer.status === 'stopped'}
          onPress={commands.resetPhase}
        />
        <ActionButton
          label={MAIN_BUTTON_LABELS[timer.status]}
          icon={isRunning ? Pause : Play}
          isIconFilled
          onPress={isRunning ? commands.pauseTimer : commands.startTimer}
          style={[styles.mainButton, { minHeight: mainButtonHeight }]}
        />
        <IconButton
          icon={SkipForward}
          label="Skip"
          size={sideButtonSize}
          onPress={commands.skipPhase}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-around' },
  progress: { alignItems: 'center' },
  controls: {
    width: '100%',
    maxWidth: 308,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  mainButton: { flex: 1, paddingHorizontal: 8, borderRadius: RADIUS.pill },
});
