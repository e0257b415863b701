import type { ClockThemeId } from '@/lib/clock/clock-preference';

export type ClockTheme = {
  name: string;
  /** A gradient from top to bottom. */
  background: [string, string];
  upperFlap: string;
  lowerFlap: string;
  hinge: string;
  digits: string;
};

export const CLOCK_THEMES: Record<ClockThemeId, ClockTheme> = {
  charcoal: {
    name: 'Charcoal',
    background: ['#050505', '#050505'],
    upperFlap: '#262524',
    lowerFlap: '#1E1D1C',
    hinge: '#050505',
    digits: '#F0EDE8',
  },
  paper: {
    name: 'Paper',
    background: ['#E9E4DA', '#E9E4DA'],
    upperFlap: '#FFFFFF',
    lowerFlap: '#F5F2EC',
    hinge: '#D6D0C4',
    digits: '#1A1918',
  },
  alpine: {
    name: 'Alpine',
    background: ['#0E2A26', '#24493D'],
    upperFlap: '#173B34',
    lowerFlap: '#12312B',
    hinge: '#0A201C',
    digits: '#DDF0E2',
  },
  dusk: {
    name: 'Dusk',
    background: ['#2A2447', '#B76B58'],
    upperFlap: '#332B52',
    lowerFlap: '#2A2345',
    hinge: '#171229',
    digits: '#FFD9BC',
  },
  glacier: {
    name: 'Glacier',
    background: ['#CFE4F2', '#8FB6D6'],
    upperFlap: '#F5FAFE',
    lowerFlap: '#E4EFF8',
    hinge: '#B3CCE0',
    digits: '#17324A',
  },
  ember: {
    name: 'Ember',
    background: ['#0B0503', '#0B0503'],
    upperFlap: '#24100A',
    lowerFlap: '#1B0B06',
    hinge: '#0B0503',
    digits: '#FF7A2E',
  },
};
