import type { ColorScheme } from '@/constants/colors';

export const ENVELOPE_COLORS = {
  flap: '#F6EEDF',
  side: '#EADFCB',
  bottom: '#EFE5D3',
  edge: '#D6C6A8',
  shadow: '#6B4F2426',
  lining: '#464262',
  liningPattern: '#68628C',
  sheet: '#FFFCF5',
  ink: '#2B2620',
};

export const WAX_COLORS = {
  base: '#D8601B',
  shade: '#B4490F',
  center: '#CB5515',
  highlight: '#F2935A',
  emblem: '#FBE3CB',
};

export const PAPER_COLORS: Record<ColorScheme, string> = { light: '#FFFBF2', dark: '#26221E' };
