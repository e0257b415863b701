import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';

import { EnvelopeLayer } from './EnvelopeLayer';
import { getSealLayout } from './SealedEnvelope';
import { ENVELOPE_COLORS } from './stationery-colors';
import { type SealPart, WaxSeal } from './WaxSeal';

export type EnvelopeMotion = 'none' | 'opening' | 'sealing';

type Props = {
  width: number;
  motion: EnvelopeMotion;
  /** Shown on the sheet as it leaves the envelope. */
  title?: string;
};

export const ENVELOPE_ASPECT_RATIO = 1.6;
export const ENVELOPE_MOTION_DURATION_MS = 1800;

const CORNER_RADIUS = 8;
const TEXT_LINE_WIDTHS = ['100%', '92%', '100%', '64%'] as const;

// Ranges of `progress`, which is 0 for a sealed envelope and 1 with the sheet drawn out.
const SEAL_RANGE = [0, 0.34] as const;
const FLAP_RANGE = [0.22, 0.56] as const;
const SHEET_RANGE = [0.56, 0.92] as const;

/** How far `progress` is through `range`, from 0 to 1, eased at both ends. */
function getRangeProgress(progress: number, [start, end]: readonly [number, number]): number {
  'worklet';
  const ratio = Math.min(Math.max((progress - start) / (end - start), 0), 1);
  return ratio * ratio * (3 - 2 * ratio);
}

type SealProps = { part: SealPart; height: number; progress: SharedValue<number> };

/** A whole seal is pressed on from above; a half breaks away to its side and falls. */
function AnimatedSeal({ part, height, progress }: SealProps): ReactNode {
  const { top, size } = getSealLayout(height);
  const direction = { left: -1, whole: 0, right: 1 }[part];
  const sealStyle = useAnimatedStyle(() => {
    const ratio = getRangeProgress(progress.get(), SEAL_RANGE);
    return {
      opacity: 1 - ratio ** 3,
      transform: [
        { translateX: direction * ratio * size * 0.45 },
        { translateY: Math.abs(direction) * ratio ** 3 * size * 0.6 },
        { rotate: `${direction * ratio * 28}deg` },
        { scale: 1 + ratio * (direction === 0 ? 1 : 0.1) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.seal, { top }, sealStyle]}>
      <WaxSeal size={size} part={part} />
    </Animated.View>
  );
}

export function AnimatedEnvelope({ width, motion, title }: Props): ReactNode {
  const height = width / ENVELOPE_ASPECT_RATIO;
  const progress = useSharedValue(motion === 'sealing' ? 1 : 0);

  useEffect(() => {
    const timing = { duration: ENVELOPE_MOTION_DURATION_MS, easing: Easing.linear };
    progress.set(withTiming(motion === 'opening' ? 1 : 0, timing));
  }, [motion, progress]);

  // The flap is two layers: it folds flat in front of the sheet, then unfolds behind it.
  const closedFlapStyle = useAnimatedStyle(() => {
    const scaleY = Math.cos(getRangeProgress(progress.get(), FLAP_RANGE) * Math.PI);
    return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY }] };
  });
  const openFlapStyle = useAnimatedStyle(() => {
    const scaleY = -Math.cos(getRangeProgress(progress.get(), FLAP_RANGE) * Math.PI);
    return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY }] };
  });
  const liningStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -getRangeProgress(progress.get(), SHEET_RANGE) * height * 0.43 }],
  }));

  const sealParts: SealPart[] = motion === 'opening' ? ['left', 'right'] : ['whole'];
  return (
    <View aria-hidden style={[styles.envelope, { width, height }]}>
      <Animated.View style={[styles.lining, liningStyle]} />
      <Animated.View style={[styles.openFlap, { top: 2 - height, height }, openFlapStyle]}>
        <EnvelopeLayer name="openFlap" />
      </Animated.View>
      <Animated.View style={[styles.sheet, sheetStyle]}>
        <AppText variant="letter" allowFontScaling={false} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {TEXT_LINE_WIDTHS.map((lineWidth, index) => (
          <View key={index} style={[styles.textLine, { width: lineWidth }]} />
        ))}
      </Animated.View>
      <EnvelopeLayer name="pocket" cornerRadius={CORNER_RADIUS} />
      <Animated.View style={[styles.closedFlap, closedFlapStyle]}>
        <EnvelopeLayer name="closedFlap" cornerRadius={CORNER_RADIUS} />
      </Animated.View>
      {sealParts.map((part) => (
        <AnimatedSeal key={part} part={part} height={height} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: {
    borderRadius: CORNER_RADIUS,
    backgroundColor: ENVELOPE_COLORS.side,
    boxShadow: `0 16px 32px ${ENVELOPE_COLORS.shadow}`,
  },
  lining: {
    flex: 1,
    marginHorizontal: '4%',
    marginBottom: 4,
    backgroundColor: ENVELOPE_COLORS.lining,
  },
  openFlap: { position: 'absolute', left: 3, right: 3, transformOrigin: 'bottom' },
  closedFlap: { ...StyleSheet.absoluteFill, transformOrigin: 'top' },
  sheet: {
    position: 'absolute',
    top: '8%',
    bottom: '3%',
    left: '8%',
    right: '8%',
    gap: 12,
    padding: 18,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: ENVELOPE_COLORS.side,
    overflow: 'hidden',
    backgroundColor: ENVELOPE_COLORS.sheet,
  },
  title: { color: ENVELOPE_COLORS.ink, fontSize: 22, textAlign: 'center' },
  textLine: { height: 3, borderRadius: 2, backgroundColor: ENVELOPE_COLORS.side },
  seal: { position: 'absolute', alignSelf: 'center' },
});
