export const RADIUS = { small: 16, medium: 24, large: 32, pill: 999 } as const;

export const PAGE_INSET = 24;
export const NARROW_PAGE_INSET = 16;
export const NARROW_WINDOW_WIDTH = 360;
export const MAX_CONTENT_WIDTH = 560;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
