import * as v from '@badrap/valita';

import { addFallback, createEnumSchema } from '@/lib/validation/schemas';

export const CLOCK_THEME_IDS = ['charcoal', 'paper', 'alpine', 'dusk', 'glacier', 'ember'] as const;

export type ClockThemeId = (typeof CLOCK_THEME_IDS)[number];

export const CLOCK_PREFERENCE_SCHEMA = v.object({
  themeId: addFallback(createEnumSchema(CLOCK_THEME_IDS), 'charcoal'),
  wallpaperId: addFallback(v.string().nullable(), null),
  /** null follows the device's setting. */
  use24h: addFallback(v.boolean().nullable(), null),
  isDimmed: addFallback(v.boolean(), false),
});
