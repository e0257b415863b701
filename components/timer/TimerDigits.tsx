import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { type Timer, useRemainingSeconds } from '@/hooks/timer/use-timer';
import { formatCountdown, formatSpokenCountdown } from '@/lib/timer/format-countdown';

type Props = { timer: Timer; ringSize: number };

const FONT_SIZE_RATIO = 0.225;
const THREE_DIGIT_FONT_SIZE_RATIO = 0.19;

/** Sized by the ring and not by the system text size, so that it always fits inside. */
export function TimerDigits({ timer, ringSize }: Props): ReactNode {
  const remainingSeconds = useRemainingSeconds(timer);
  const ratio = remainingSeconds >= 100 * 60 ? THREE_DIGIT_FONT_SIZE_RATIO : FONT_SIZE_RATIO;
  return (
    <AppText
      role="timer"
      aria-label={formatSpokenCountdown(remainingSeconds)}
      variant="countdown"
      isTabular
      allowFontScaling={false}
      style={{ fontSize: Math.round(ringSize * ratio), lineHeight: Math.round(ringSize * 0.28) }}
    >
      {formatCountdown(remainingSeconds)}
    </AppText>
  );
}
