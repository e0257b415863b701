import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says. */
  label: string;
  tint?: string;
};

export function ProgressBar({ progress, label, tint }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          tint !== undefined && { backgroundColor: tint },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
