import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

const DOUBLE_TAP_RADIUS = 20;

// Shared by all controls, because the first tap can put another control under the finger.
const lastPress = { time: -Infinity, x: NaN, y: NaN };

/**
 * Returns a function that records a press and returns false if it is the second tap of a double
 * tap: on the same control unless `isRepeatable`, or at the same point on another control.
 */
export function useDoubleTapGuard(
  isRepeatable = false,
): (event?: GestureResponderEvent) => boolean {
  const ownPressTimeRef = useRef(-Infinity);

  return function acceptPress(event) {
    const time = performance.now();
    // A press from a keyboard or a screen reader has no coordinates.
    const { pageX: x = NaN, pageY: y = NaN } = event?.nativeEvent ?? {};
    const isSecondTap =
      time - ownPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS
        ? !isRepeatable
        : time - lastPress.time < DOUBLE_TAP_INTERVAL_MS &&
          Math.hypot(x - lastPress.x, y - lastPress.y) < DOUBLE_TAP_RADIUS;
    if (isSecondTap) return false;
    ownPressTimeRef.current = time;
    Object.assign(lastPress, { time, x, y });
    return true;
  };
}
