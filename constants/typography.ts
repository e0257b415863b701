import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Newsreader_400Regular',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semibold, bold, serif } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  countdown: { fontFamily: semibold, fontSize: 60, lineHeight: 68, letterSpacing: -2 },
  display: { fontFamily: bold, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  callout: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  letter: { fontFamily: serif, fontSize: 19, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
