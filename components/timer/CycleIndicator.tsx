import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/use-preference';
import type { TimerState } from '@/lib/timer/timer-state';

type Props = { timer: TimerState; tint: string };

/** A dot for each session before the long break. The wide one is the current or next session. */
export function CycleIndicator({ timer: { phase, cycleSessionCount }, tint }: Props): ReactNode {
  const colors = useColors();
  const { longEvery } = usePreference('timer');
  // `longEvery` can change in the middle of a cycle.
  const dotCount =
    phase === 'longBreak' ? cycleSessionCount : Math.max(longEvery, cycleSessionCount + 1);

  return (
    <View
      accessible
      role="img"
      aria-label={`${cycleSessionCount} of ${dotCount} sessions done in this cycle`}
      style={styles.row}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index < cycleSessionCount ? tint : colors.border },
            index === cycleSessionCount && { width: 22, backgroundColor: applyOpacity(tint, 0.5) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
