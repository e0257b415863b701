import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { Image, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CLOCK_THEMES } from '@/constants/clock-themes';
import { useClockAppearance } from '@/hooks/clock/use-clock-appearance';
import { useCurrentMinute } from '@/hooks/clock/use-current-minute';
import { useTimer } from '@/hooks/timer/use-timer';
import { getClockDigits } from '@/lib/clock/clock-face';
import { calculateClockLayout, TIMER_ROW_HEIGHT } from '@/lib/clock/clock-layout';
import { formatTimeOfDay } from '@/lib/time/format-time';

import { ClockCards } from './ClockCards';
import { ClockExitButton } from './ClockExitButton';
import { ClockOptions } from './ClockOptions';
import { ClockSheet } from './ClockSheet';
import { ClockStage } from './ClockStage';
import { ClockTimer } from './ClockTimer';

export function FlipClock(): ReactNode {
  const appearance = useClockAppearance();
  const minuteStart = useCurrentMinute();
  const timer = useTimer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { themeId, selectedWallpaper, uses24HourClock, isDimmed } = appearance;
  const theme = CLOCK_THEMES[themeId];
  const time = getClockDigits(minuteStart, uses24HourClock);
  const hasTimer = timer !== null && (timer.countdown !== null || timer.savedSessionCount !== null);
  const layout = calculateClockLayout(useWindowDimensions(), useSafeAreaInsets(), hasTimer);

  return (
    <View style={styles.screen}>
      <Pressable
        role="button"
        aria-label="Clock options"
        aria-expanded={isSheetOpen}
        onPress={() => setIsSheetOpen(!isSheetOpen)}
        style={StyleSheet.absoluteFill}
      >
        <LinearGradient colors={theme.background} style={StyleSheet.absoluteFill} />
        {selectedWallpaper && (
          <Image
            aria-hidden
            source={{ uri: selectedWallpaper.uri }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Pressable>
      <ClockStage
        minuteStart={minuteStart}
        transform={isSheetOpen ? layout.openTransform : layout.closedTransform}
      >
        <View
          accessible
          role="img"
          aria-label={formatTimeOfDay(minuteStart, uses24HourClock)}
          style={styles.cards}
        >
          <ClockCards
            time={time}
            theme={theme}
            cardHeight={layout.cardHeight}
            isStacked={!layout.isLandscape}
          />
        </View>
        {hasTimer && !isSheetOpen && (
          <View style={[styles.timerRow, { top: layout.timerTop }]}>
            <ClockTimer timer={timer} theme={theme} />
          </View>
        )}
      </ClockStage>
      {isDimmed && <View testID="clock-dimmer" style={styles.dimmer} />}
      <ClockExitButton isSheetOpen={isSheetOpen} />
      {isSheetOpen && (
        <ClockSheet rect={layout.sheet} onClose={() => setIsSheetOpen(false)}>
          <ClockOptions time={time} appearance={appearance} />
        </ClockSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  cards: { pointerEvents: 'none' },
  timerRow: {
    position: 'absolute',
    left: 12,
    right: 12,
    height: TIMER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: '#00000080', pointerEvents: 'none' },
});
