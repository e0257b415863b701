import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, type FontWeight } from '@/constants/typography';

import { toPoints } from './card-layout';

type Props = TextProps & {
  /** In grid units. */
  size: number;
  weight?: FontWeight;
  color?: string;
  /** A share of the font size. */
  tracking?: number;
};

/** Text in an exported image: it follows neither the theme nor the system text size. */
export function CardText({
  size,
  weight = 'medium',
  color = '#FFFFFF',
  tracking = 0,
  style,
  ...textProps
}: Props): ReactNode {
  const fontSize = toPoints(size);
  const textStyle = {
    color,
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: fontSize * 1.25,
    letterSpacing: fontSize * tracking,
  };
  return <Text {...textProps} allowFontScaling={false} style={[textStyle, style]} />;
}
