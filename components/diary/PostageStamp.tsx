import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MountainScene } from '@/components/goals/MountainScene';
import { useColors, useThemeScheme } from '@/context/ThemeContext';

import { ENVELOPE_COLORS, PAPER_COLORS } from './stationery-colors';

// Both are multiples of PERFORATION_SPACING, so that a hole falls on every corner.
const WIDTH = 64;
const HEIGHT = 80;
const PERFORATION_SPACING = 8;
const BORDER_WIDTH = 6;
const MOUNTAIN_CROP = { top: 50, bottom: 420 };
const POSTMARK_PATH = [8, 16, 24].map((y) => `M2 ${y}q9-6 18 0t18 0 18 0 18 0`).join('');

export function PostageStamp(): ReactNode {
  const colors = useColors();
  const paperColor = PAPER_COLORS[useThemeScheme()];
  return (
    <View aria-hidden style={styles.stamp}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect x={1} y={1} width={WIDTH - 2} height={HEIGHT - 2} fill={ENVELOPE_COLORS.side} />
        <Rect
          width={WIDTH}
          height={HEIGHT}
          fill="none"
          stroke={paperColor}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[0.01, PERFORATION_SPACING - 0.01]}
        />
      </Svg>
      <MountainScene progress={1} hasFlag height={HEIGHT - 2 * BORDER_WIDTH} crop={MOUNTAIN_CROP} />
      <Svg width={76} height={32} style={styles.postmark}>
        <Path d={POSTMARK_PATH} fill="none" stroke={colors.textSecondary} opacity={0.6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { width: WIDTH, height: HEIGHT, padding: BORDER_WIDTH, transform: [{ rotate: '4deg' }] },
  postmark: { position: 'absolute', left: -52, bottom: 0 },
});
