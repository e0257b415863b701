import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/colors';

/** Provide a fixed value to give part of a screen one theme, whatever the user chose. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
