import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClockTheme } from '@/constants/clock-themes';
import type { ClockDigits } from '@/lib/clock/clock-face';
import { CARD_GAP_RATIO } from '@/lib/clock/clock-layout';

import { FlipCard } from './FlipCard';

type Props = { time: ClockDigits; theme: ClockTheme; cardHeight: number; isStacked?: boolean };

/** Decorative: each digit is drawn several times, so the caller provides the label. */
export function ClockCards({ time, isStacked, ...cardProps }: Props): ReactNode {
  const gap = Math.round(cardProps.cardHeight * CARD_GAP_RATIO);
  return (
    <View aria-hidden style={{ flexDirection: isStacked ? 'column' : 'row', gap }}>
      <FlipCard digits={time.hours} label={time.period} {...cardProps} />
      <FlipCard digits={time.minutes} {...cardProps} />
    </View>
  );
}
