/** Both paths are drawn in a 64 × 64 box. */
export const LOGO_MOUNTAIN_PATH = 'M32 9 60 55H4Z';
export const LOGO_TRAIL_PATH = 'M15 59 42 47 24 38 36 30 31 24';
