export const SPRING_CONFIG = { damping: 18, stiffness: 220, mass: 0.8 } as const;

export const PRESSED_SCALE = 0.97;

/** A second press on the same control within this interval is a double tap and is ignored. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
