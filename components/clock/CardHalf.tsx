import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { ClockTheme } from '@/constants/clock-themes';
import { applyOpacity } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';

export type CardFace = { digits: string; label?: string };

export type CardHalfProps = {
  half: 'upper' | 'lower';
  face: CardFace;
  theme: ClockTheme;
  cardHeight: number;
  /** Drawn over the digits and clipped to the half. */
  children?: ReactNode;
};

/** A card's corner radius divided by its height. */
export const CARD_RADIUS_RATIO = 0.12;

/** Draws a whole face and clips it to one side of the hinge. */
export function CardHalf({ half, face, theme, cardHeight, children }: CardHalfProps): ReactNode {
  const radius = cardHeight * CARD_RADIUS_RATIO;
  const isUpper = half === 'upper';
  const edge = isUpper ? { top: 0 } : { bottom: 0 };
  const corners = isUpper
    ? { borderTopLeftRadius: radius, borderTopRightRadius: radius }
    : { borderBottomLeftRadius: radius, borderBottomRightRadius: radius };
  const backgroundColor = isUpper ? theme.upperFlap : theme.lowerFlap;
  const digitStyle = {
    color: theme.digits,
    fontSize: cardHeight * 0.78,
    letterSpacing: cardHeight * -0.02,
  };
  const labelStyle = {
    color: applyOpacity(theme.digits, 0.8),
    fontSize: cardHeight * 0.062,
    left: cardHeight * 0.085,
    bottom: cardHeight * 0.05,
  };

  return (
    <View style={[styles.half, edge, corners, { backgroundColor }]}>
      <View style={[styles.face, edge, { height: cardHeight }]}>
        <Text allowFontScaling={false} style={[styles.digits, digitStyle]}>
          {face.digits}
        </Text>
      </View>
      {!isUpper && face.label !== undefined && (
        <Text allowFontScaling={false} style={[styles.label, labelStyle]}>
          {face.label}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { position: 'absolute', width: '100%', height: '50%', overflow: 'hidden' },
  face: { position: 'absolute', width: '100%', justifyContent: 'center' },
  digits: {
    fontFamily: FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    includeFontPadding: false,
  },
  label: { position: 'absolute', fontFamily: FONT_FAMILIES.bold, letterSpacing: 0.5 },
});
