import * as v from '@badrap/valita';

import { addFallback } from '@/lib/validation/schemas';

export const SOUND_IDS = ['nature', 'lofi', 'whiteNoise', 'rainCafe'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

const VOLUME_SCHEMA = addFallback(
  v.number().assert((volume) => volume >= 0 && volume <= 1),
  0.7,
);

/** The volume of each sound, from 0 to 1. */
export const SOUND_PREFERENCE_SCHEMA = v.object({
  nature: VOLUME_SCHEMA,
  lofi: VOLUME_SCHEMA,
  whiteNoise: VOLUME_SCHEMA,
  rainCafe: VOLUME_SCHEMA,
});
