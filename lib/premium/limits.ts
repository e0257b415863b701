export const FREE_DECK_COUNT = 3;
const FREE_WALLPAPER_COUNT = 1;

const FREE_CLOCK_THEME_IDS = ['charcoal', 'paper'];
const FREE_SOUND_IDS = ['nature'];
const FREE_STATS_PERIODS = ['day', 'week'];

/** The limit that opened the Paywall. */
export type PremiumLimit = 'decks' | 'wallpapers' | 'clockThemes' | 'sounds' | 'stats';

export class PremiumRequiredError extends Error {
  readonly reason: PremiumLimit;

  constructor(reason: PremiumLimit) {
    super(`The free limit for "${reason}" requires Premium`);
    this.name = 'PremiumRequiredError';
    this.reason = reason;
  }
}

export function canAddDeck(isPremium: boolean, deckCount: number): boolean {
  return isPremium || deckCount < FREE_DECK_COUNT;
}

export function canAddWallpaper(isPremium: boolean, wallpaperCount: number): boolean {
  return isPremium || wallpaperCount < FREE_WALLPAPER_COUNT;
}

export function canUseClockTheme(isPremium: boolean, themeId: string): boolean {
  return isPremium || FREE_CLOCK_THEME_IDS.includes(themeId);
}

export function canPlaySound(isPremium: boolean, soundId: string): boolean {
  return isPremium || FREE_SOUND_IDS.includes(soundId);
}

/** Applies to Stats and to the Share Card. */
export function canViewStatsPeriod(isPremium: boolean, period: 'day' | 'week' | 'month'): boolean {
  return isPremium || FREE_STATS_PERIODS.includes(period);
}

/** The subject breakdown, the hour-of-day heatmap and the year calendar. */
export function canViewAdvancedStats(isPremium: boolean): boolean {
  return isPremium;
}
