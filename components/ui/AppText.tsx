import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/context/ThemeContext';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives digits equal widths, for figures that change. */
  isTabular?: boolean;
};

// Large type already reads well, so it follows the system text size less far than body text.
const LARGE_FONT_SIZE = 22;
const MAX_LARGE_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  const isLarge = variantStyle.fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyle,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
