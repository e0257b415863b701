import * as v from 'valibot';

export const SOUND_IDS = ['nature', 'lofi', 'whiteNoise', 'rainCafe'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

const VOLUME_SCHEMA = v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.7);

/** The volume of each sound, from 0 to 1. */
export const SOUND_PREFERENCE_SCHEMA = v.object(v.entriesFromList(SOUND_IDS, VOLUME_SCHEMA));
