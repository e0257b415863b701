import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { SPRING_CONFIG } from '@/constants/motion';
import { createThemedStyles } from '@/context/ThemeContext';

import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch. */
export function ToggleRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
