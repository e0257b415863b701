import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { type Timer, useRemainingSeconds, useTimer } from '@/hooks/timer/use-timer';
import { formatCountdown, formatSpokenCountdown } from '@/lib/timer/format-countdown';
import { PHASE_LABELS } from '@/lib/timer/timer-state';

type Props = { timer: Timer };

function StartedTimerChip({ timer }: Props): ReactNode {
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(timer);
  const isPaused = timer.status === 'paused';
  const name = `${PHASE_LABELS[timer.phase]}${isPaused ? ' paused' : ''}`;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${name}, ${formatSpokenCountdown(remainingSeconds)}`}
      style={styles.chip}
    >
      <Icon icon={isPaused ? Pause : TimerIcon} color="textSecondary" size={14} />
      <AppText variant="caption" weight="semibold" isTabular maxFontSizeMultiplier={1.3}>
        {formatCountdown(remainingSeconds)}
      </AppText>
    </View>
  );
}

/** The time left, for screens other than Focus. Renders nothing while the timer is stopped. */
export function TimerCountdownChip(): ReactNode {
  const timer = useTimer();
  return timer && timer.status !== 'stopped' && <StartedTimerChip timer={timer} />;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignSelf: 'center',
    minHeight: 32,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
