import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';

import { Banner } from '@/components/ui/Banner';
import { SUBJECT_COLORS } from '@/constants/subjects';
import type { Celebration } from '@/hooks/achievements/use-celebration';

import { AchievementBadge } from './AchievementBadge';

type ParticleProps = { color: string; index: number; progress: SharedValue<number> };

const DURATION_MS = 6000;
const BURST_DURATION_MS = 1200;
const BURST_RADIUS = 44;
const PARTICLE_COLORS = Object.values(SUBJECT_COLORS);
const BADGE_ANIMATION = ZoomIn.springify();

function Particle({ color, index, progress }: ParticleProps): ReactNode {
  const rotation = `${(index * 360) / PARTICLE_COLORS.length}deg`;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [{ rotate: rotation }, { translateY: -BURST_RADIUS * progress.get() }],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, motionStyle]} />;
}

export function AchievementBanner({ rule, onDismiss }: Celebration): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: BURST_DURATION_MS })), [progress]);

  function handlePress(): void {
    onDismiss();
    router.navigate('/achievements');
  }

  return (
    <Banner
      title="Achievement earned"
      message={rule.title}
      leading={
        <View style={styles.badge}>
          {PARTICLE_COLORS.map((color, index) => (
            <Particle key={color} color={color} index={index} progress={progress} />
          ))}
          <Animated.View entering={BADGE_ANIMATION}>
            <AchievementBadge code={rule.code} size={44} />
          </Animated.View>
        </View>
      }
      durationMs={DURATION_MS}
      onPress={handlePress}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 4, height: 8, borderRadius: 2 },
});
