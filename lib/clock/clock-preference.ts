import * as v from 'valibot';

export const CLOCK_THEME_IDS = ['charcoal', 'paper', 'alpine', 'dusk', 'glacier', 'ember'] as const;

export type ClockThemeId = (typeof CLOCK_THEME_IDS)[number];

export const CLOCK_PREFERENCE_SCHEMA = v.object({
  themeId: v.fallback(v.picklist(CLOCK_THEME_IDS), 'charcoal'),
  wallpaperId: v.fallback(v.nullable(v.string()), null),
  /** null follows the device's setting. */
  use24h: v.fallback(v.nullable(v.boolean()), null),
  isDimmed: v.fallback(v.boolean(), false),
});
