import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { type CardFace, CardHalf, type CardHalfProps } from './CardHalf';

type Props = Pick<CardHalfProps, 'theme' | 'cardHeight'> & {
  previousFace: CardFace;
  face: CardFace;
};

// The flap's angle in degrees: upright, edge-on to the viewer, and resting on the lower half.
const UPRIGHT = 0;
const EDGE_ON = 90;
const LANDED = 180;
const REBOUND = 166;

const FALL_MS = 520;
const REBOUND_MS = 90;
const PERSPECTIVE_RATIO = 4;

type ShadeProps = { angle: SharedValue<number>; opacities: [number, number, number] };

/** `opacities` apply when the flap is upright, edge-on and landed. */
function Shade({ angle, opacities }: ShadeProps): ReactNode {
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(angle.get(), [UPRIGHT, EDGE_ON, LANDED], opacities),
  }));
  return <Animated.View style={[styles.shade, shadeStyle]} />;
}

/** Plays one flip when it mounts, and then rests on `face`. */
export function FallingFlap({ previousFace, face, ...halfProps }: Props): ReactNode {
  const angle = useSharedValue(UPRIGHT);
  const perspective = halfProps.cardHeight * PERSPECTIVE_RATIO;

  useEffect(() => {
    angle.set(
      withSequence(
        withTiming(LANDED, { duration: FALL_MS, easing: Easing.in(Easing.quad) }),
        withTiming(REBOUND, { duration: REBOUND_MS, easing: Easing.out(Easing.quad) }),
        withTiming(LANDED, { duration: REBOUND_MS, easing: Easing.in(Easing.quad) }),
      ),
    );
  }, [angle]);

  // Each side is a layer of the card's full size, so it rotates about the hinge at its centre.
  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < EDGE_ON ? 1 : 0,
    transform: [{ perspective }, { rotateX: `${-Math.min(angle.get(), EDGE_ON)}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() > EDGE_ON ? 1 : 0,
    transform: [{ perspective }, { rotateX: `${LANDED - Math.max(angle.get(), EDGE_ON)}deg` }],
  }));
  // Once covered it is hidden, or its shaded edge would show around the landed flap.
  const coveredStyle = useAnimatedStyle(() => ({ opacity: angle.get() < LANDED ? 1 : 0 }));

  return (
    <>
      <CardHalf {...halfProps} half="upper" face={face}>
        <Shade angle={angle} opacities={[0.5, 0.1, 0]} />
      </CardHalf>
      <Animated.View style={[StyleSheet.absoluteFill, coveredStyle]}>
        <CardHalf {...halfProps} half="lower" face={previousFace}>
          <Shade angle={angle} opacities={[0, 0.25, 0.55]} />
        </CardHalf>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
        <CardHalf {...halfProps} half="upper" face={previousFace}>
          <Shade angle={angle} opacities={[0, 0.45, 0.45]} />
        </CardHalf>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
        <CardHalf {...halfProps} half="lower" face={face}>
          <Shade angle={angle} opacities={[0.15, 0.15, 0]} />
        </CardHalf>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, backgroundColor: '#000000' },
});
