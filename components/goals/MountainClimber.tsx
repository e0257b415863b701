import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeScheme } from '@/context/ThemeContext';
import type { TrailPosition } from '@/lib/goals/trail';

import { CLIMBER_COLOR, MOUNTAIN_PALETTES, MOUNTAIN_WIDTH, TRAIL_COLOR } from './mountain-artwork';

type Props = {
  position: DerivedValue<TrailPosition>;
  /** From -1 to 1: how far the first leg is ahead of the second. */
  legSwing: DerivedValue<number>;
  /** Points on screen for each unit of the artwork. */
  scale: number;
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

// The figure's feet are at the centre of its view, so that mirroring the view does not move them.
const VIEW_BOX = '-18 -36 36 72';
const HALF_WIDTH = 18 * 1.15;
const HALF_HEIGHT = 36 * 1.15;
const OUTLINE_WIDTH = 2;

function createLegPath(swing: number): string {
  'worklet';
  return `M0-12L${1.5 + 3.5 * swing} ${-7 - swing}L${6 * swing} ${-1.5 - swing / 2}`;
}

export function MountainClimber({ position, legSwing, scale }: Props): ReactNode {
  const { shadedFace } = MOUNTAIN_PALETTES[useThemeScheme()];
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, direction } = position.get();
    return {
      transform: [
        { translateX: (x - MOUNTAIN_WIDTH / 2) * scale },
        { translateY: (y - HALF_HEIGHT) * scale },
        { scaleX: direction },
      ],
    };
  });
  const legProps = useAnimatedProps(() => ({
    d: createLegPath(legSwing.get()) + createLegPath(-legSwing.get()),
  }));

  function renderFigure(bodyColor: string, backpackColor: string, extraWidth: number): ReactNode {
    return (
      <G stroke={bodyColor} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-2-21-3.5-16" stroke={backpackColor} strokeWidth={8 + extraWidth} />
        <Circle cx={3} cy={-29} r={3.8 + extraWidth / 2} fill={bodyColor} stroke="none" />
        <Path d="M1.5-22 0-12" strokeWidth={5 + extraWidth} />
        <AnimatedPath animatedProps={legProps} strokeWidth={3.2 + extraWidth} />
        <Path d="M2-21 6-16 10-17" strokeWidth={2.6 + extraWidth} />
        <Path d="M10-20 12-3" strokeWidth={1.3 + extraWidth} />
      </G>
    );
  }

  return (
    <Animated.View testID="climber" style={[styles.climber, positionStyle]}>
      <Svg width={2 * HALF_WIDTH * scale} height={2 * HALF_HEIGHT * scale} viewBox={VIEW_BOX}>
        {/* The outline keeps the white figure visible against snow and a pale sky. */}
        {renderFigure(shadedFace, shadedFace, OUTLINE_WIDTH)}
        {renderFigure(CLIMBER_COLOR, TRAIL_COLOR, 0)}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ climber: { position: 'absolute', top: 0 } });
