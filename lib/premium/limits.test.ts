import fc from 'fast-check';

import { CLOCK_THEME_IDS } from '@/lib/clock/clock-preference';
import { SOUND_IDS } from '@/lib/sounds/sound-preference';

import {
  canAddDeck,
  canAddWallpaper,
  canPlaySound,
  canUseClockTheme,
  canViewStatsPeriod,
} from './limits';

test('a free user can add decks up to the third', () => {
  expect([2, 3, 5].map((deckCount) => canAddDeck(false, deckCount))).toEqual([true, false, false]);
});

test('a free user can add one wallpaper', () => {
  expect([0, 1].map((wallpaperCount) => canAddWallpaper(false, wallpaperCount))).toEqual([
    true,
    false,
  ]);
});

test('two clock themes are free', () => {
  expect(CLOCK_THEME_IDS.filter((id) => canUseClockTheme(false, id))).toEqual([
    'charcoal',
    'paper',
  ]);
});

test('one sound is free', () => {
  expect(SOUND_IDS.filter((id) => canPlaySound(false, id))).toEqual(['nature']);
});

test('Day and Week are free', () => {
  const periods = ['day', 'week', 'month'] as const;

  expect(periods.filter((period) => canViewStatsPeriod(false, period))).toEqual(['day', 'week']);
});

test('Premium has no count limit', () => {
  fc.assert(
    fc.property(fc.nat(), (count) => canAddDeck(true, count) && canAddWallpaper(true, count)),
  );
});
