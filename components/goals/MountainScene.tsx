import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import {
  createMarkerPath,
  createTrailPath,
  getTrailPosition,
  TRAIL_LENGTH,
} from '@/lib/goals/trail';

import {
  ARTWORK_LEFT,
  ARTWORK_WIDTH,
  CLIMBER_COLOR,
  MOUNTAIN_WIDTH,
  TRAIL_COLOR,
} from './mountain-artwork';
import { MountainBackdrop } from './MountainBackdrop';
import { MountainClimber } from './MountainClimber';

/** A range of y in the artwork: the flag starts at 74, the summit at 118 and the ground at 484. */
export type MountainCrop = { top: number; bottom: number };

type Props = {
  /** The climber's share of the trail, from 0 to 1. */
  progress: number;
  height: number;
  /** The part of the artwork that fills `height`. A negative `top` adds sky. */
  crop?: MountainCrop;
  hasFlag?: boolean;
  /** Walks the climber up to `progress`, unless Reduce Motion is on. */
  isAnimated?: boolean;
  /** The colour of the surface below the scene; the page's background by default. */
  groundColor?: string;
  /** What a screen reader says. Without it the scene is decorative. */
  label?: string;
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

const FULL_CROP: MountainCrop = { top: 0, bottom: 484 };
const TRAIL_VIEW_HEIGHT = 460;
const MIN_WALK_DURATION_MS = 700;
const FULL_WALK_DURATION_MS = 3200;
const WALK_EASING = Easing.inOut(Easing.sin);
const STRIDE_LENGTH = 36;

/** Fills its parent's width, with the mountain in the centre. */
export function MountainScene({
  progress,
  height,
  crop: { top, bottom } = FULL_CROP,
  hasFlag,
  isAnimated,
  groundColor,
  label,
}: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isWalkEnabled = isAnimated && !isMotionReduced;
  const walkedProgress = useSharedValue(isWalkEnabled ? 0 : progress);

  useEffect(() => {
    const distance = Math.abs(progress - walkedProgress.get());
    const duration = MIN_WALK_DURATION_MS + distance * FULL_WALK_DURATION_MS;
    walkedProgress.set(
      isWalkEnabled ? withTiming(progress, { duration, easing: WALK_EASING }) : progress,
    );
  }, [progress, isWalkEnabled, walkedProgress]);

  const position = useDerivedValue(() => getTrailPosition(walkedProgress.get()));
  // The phase counts back from `progress`, so that every walk ends in the same pose.
  const legSwing = useDerivedValue(() =>
    Math.cos(((progress - walkedProgress.get()) * TRAIL_LENGTH * Math.PI) / STRIDE_LENGTH),
  );
  const trailProps = useAnimatedProps(() => ({ d: createTrailPath(position.get()) }));
  const markerProps = useAnimatedProps(() => ({ d: createMarkerPath(position.get()) }));

  const scale = height / (bottom - top);
  const trailWidth = MOUNTAIN_WIDTH * scale;
  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.scene, { height }]}
    >
      <MountainBackdrop
        viewBox={`${ARTWORK_LEFT} ${top} ${ARTWORK_WIDTH} ${bottom - top}`}
        hasFlag={hasFlag}
        groundColor={groundColor}
      />
      {/* A changed path redraws its whole Svg, so the moving parts have their own. */}
      <View style={[styles.movingLayer, { top: -top * scale, width: trailWidth }]}>
        <Svg
          width={trailWidth}
          height={TRAIL_VIEW_HEIGHT * scale}
          viewBox={`0 0 ${MOUNTAIN_WIDTH} ${TRAIL_VIEW_HEIGHT}`}
        >
          <AnimatedPath
            animatedProps={trailProps}
            fill="none"
            stroke={TRAIL_COLOR}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <AnimatedPath
            animatedProps={markerProps}
            fill={CLIMBER_COLOR}
            stroke={TRAIL_COLOR}
            strokeWidth={2}
          />
        </Svg>
        <MountainClimber position={position} legSwing={legSwing} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Centring, unlike `left`, gives the same positions in a right-to-left layout.
  scene: { width: '100%', alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  movingLayer: { position: 'absolute', alignItems: 'center' },
});
