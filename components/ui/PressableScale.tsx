import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING_CONFIG } from '@/constants/motion';

import { useDoubleTapGuard } from './use-double-tap-guard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Accepts presses in quick succession, as steppers and selectors need. */
  isRepeatable?: boolean;
};

/** The base of every control: it shrinks while pressed and treats a double tap as one press. */
export function PressableScale({
  onPress,
  onPressOut,
  style,
  isRepeatable,
  ...pressableProps
}: Props): ReactNode {
  const scale = useSharedValue(1);
  const acceptPress = useDoubleTapGuard(isRepeatable);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={(event) => acceptPress(event) && onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING_CONFIG));
        onPressOut?.(event);
      }}
      style={[style, scaleStyle]}
    />
  );
}
