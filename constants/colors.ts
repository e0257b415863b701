export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#141414',
  surface: '#222120',
  surfaceRaised: '#2E2D2B',
  tabBar: '#1C1C1C',
  border: '#35332F',
  text: '#F0EDE8',
  textSecondary: '#A8A29E',
  primary: '#F0EDE8',
  onPrimary: '#141414',
  toast: '#45423E',
  onToast: '#F0EDE8',
  accent: '#FF8A3D',
  danger: '#F87171',
  success: '#4ADE80',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorRole = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: '#F9F8F6',
  surface: '#FFFFFF',
  surfaceRaised: '#EFECE7',
  tabBar: '#FFFFFF',
  border: '#E6E2DB',
  text: '#1A1918',
  textSecondary: '#6B6560',
  primary: '#1A1918',
  onPrimary: '#FFFFFF',
  toast: '#57524D',
  onToast: '#FFFFFF',
  accent: '#C2490A',
  danger: '#C62F2F',
  success: '#1B7A43',
  scrim: '#1A191866',
  shadow: '#1A191824',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/** Appends an alpha channel, from 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
