import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import type { Timer } from '@/hooks/timer/use-timer';
import { formatTimeOfDay } from '@/lib/time/format-time';
import { EXTENSION_MIN, getEndTime, MAX_PHASE_MIN } from '@/lib/timer/countdown';
import { describeSavedSessions } from '@/lib/timer/timer-messages';
import { PHASE_LABELS } from '@/lib/timer/timer-state';

import { TimerDigits } from './TimerDigits';
import { TimerRing } from './TimerRing';

type Props = { timer: Timer; tint: string; onExtend: () => void };

const MIN_RING_SIZE = 196;
const MAX_RING_SIZE = 400;
const MAX_RING_WIDTH_RATIO = 0.86;
/** The height of everything else on Focus, so that the screen fits without scrolling. */
const RESERVED_HEIGHT = 468;
const MAX_FONT_SCALE = 1.3;

function describeStatus(timer: Timer, uses24HourClock: boolean): string {
  const endTime = getEndTime(timer.countdown);
  if (endTime !== null) return `Ends at ${formatTimeOfDay(endTime, uses24HourClock)}`;
  if (timer.status === 'paused') return 'Paused';
  if (timer.savedSessionCount) return describeSavedSessions(timer.savedSessionCount);
  return timer.phase === 'work' ? 'Ready when you are' : 'Take a breather';
}

/** The ring and what is inside it. Only `TimerRing` and `TimerDigits` render on a tick. */
export function TimerDial({ timer, tint, onExtend }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { locale } = useServices();
  const { height } = useWindowDimensions();
  const { contentWidth, isNarrow, topInset, bottomInset } = usePageLayout();
  const freeHeight = height - topInset - bottomInset - RESERVED_HEIGHT;
  const fittedSize = Math.min(freeHeight, contentWidth * MAX_RING_WIDTH_RATIO, MAX_RING_SIZE);
  const size = Math.round(Math.max(fittedSize, MIN_RING_SIZE));
  const detailVariant = isNarrow ? 'footnote' : 'caption';
  const canExtend = timer.status !== 'stopped' && timer.lengthMin < MAX_PHASE_MIN;

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <TimerRing
        timer={timer}
        size={size}
        tint={timer.phase === 'work' ? tint : colors.textSecondary}
      />
      <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {PHASE_LABELS[timer.phase]}
      </AppText>
      <TimerDigits timer={timer} ringSize={size} />
      <AppText variant={detailVariant} color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {describeStatus(timer, locale.uses24HourClock())}
      </AppText>
      {canExtend && (
        <PressableScale
          aria-label={`Add ${EXTENSION_MIN} minutes`}
          isRepeatable
          onPress={onExtend}
          style={[styles.extendButton, { bottom: size * 0.19 - MIN_TOUCH_SIZE / 2 }]}
        >
          <View style={styles.extendPill}>
            <AppText variant={detailVariant} color="textSecondary" maxFontSizeMultiplier={1.1}>
              {`+${EXTENSION_MIN} min`}
            </AppText>
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dial: { alignItems: 'center', justifyContent: 'center' },
  extendButton: { position: 'absolute', height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  extendPill: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
