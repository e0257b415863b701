import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/context/ThemeContext';
import { type Timer, useRemainingSeconds } from '@/hooks/timer/use-timer';

type Props = { timer: Timer; size: number; tint: string };

// In the units of a 200 × 200 view box centred on the origin.
const STROKE_WIDTH = 7.5;
const RING_RADIUS = 96;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TICK_OUTER_RADIUS = 85;
const TICK_COUNT = 60;

// Clockwise from the top.
const RING_PATH = `M0 -${RING_RADIUS}${[RING_RADIUS, -RING_RADIUS]
  .map((y) => `A${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${y}`)
  .join('')}`;

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const innerRadius = TICK_OUTER_RADIUS - (index % 5 === 0 ? 6 : 3);
  const [outerPoint, innerPoint] = [TICK_OUTER_RADIUS, innerRadius].map(
    (radius) =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`,
  );
  return `M${outerPoint}L${innerPoint}`;
});
const ALL_TICKS_PATH = TICK_PATHS.join('');

/** The share of the phase that is left. */
export function TimerRing({ timer, size, tint }: Props): ReactNode {
  const colors = useColors();
  const remainingShare = useRemainingSeconds(timer) / (timer.lengthMin * 60);
  const remainingTicksPath = TICK_PATHS.slice(0, Math.ceil(remainingShare * TICK_COUNT)).join('');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200" style={styles.ring}>
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={colors.surfaceRaised}
        strokeWidth={STROKE_WIDTH}
      />
      <Path d={ALL_TICKS_PATH} stroke={colors.border} strokeLinecap="round" />
      {remainingShare > 0 && (
        <>
          <Path
            d={remainingTicksPath}
            stroke={colors.textSecondary}
            strokeOpacity={0.55}
            strokeLinecap="round"
          />
          <Path
            d={RING_PATH}
            fill="none"
            stroke={tint}
            strokeOpacity={timer.status === 'paused' ? 0.45 : 1}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[remainingShare * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute' } });
