import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/motion';
import { getBurnInOffset } from '@/lib/clock/clock-face';
import type { CardsTransform } from '@/lib/clock/clock-layout';

type Props = { minuteStart: number; transform: CardsTransform; children: ReactNode };

const SHIFT_TIMING = { duration: 2000 };
const MOVE_SPRING = { ...SPRING_CONFIG, damping: 26 };

/** Centres its children, moves them clear of the sheet and shifts them against burn-in. */
export function ClockStage({ minuteStart, transform, children }: Props): ReactNode {
  const offset = getBurnInOffset(minuteStart);
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offset.x, SHIFT_TIMING) },
      { translateY: withTiming(offset.y, SHIFT_TIMING) },
    ],
  }));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(transform.x, MOVE_SPRING) },
      { translateY: withSpring(transform.y, MOVE_SPRING) },
      { scale: withSpring(transform.scale, MOVE_SPRING) },
    ],
  }));

  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, shiftStyle]}>
      <Animated.View pointerEvents="box-none" style={[styles.centered, positionStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
