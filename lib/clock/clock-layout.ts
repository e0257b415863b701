type Size = { width: number; height: number };
type Insets = { top: number; right: number; bottom: number; left: number };
export type Rect = Size & { left: number; top: number };

/** A card's width divided by its height. */
export const CARD_ASPECT_RATIO = 1.155;
/** The gap between the two cards divided by a card's height. */
export const CARD_GAP_RATIO = 0.08;
export const TIMER_ROW_HEIGHT = 72;

const MARGIN = 24;
/** With the margin, this keeps the cards clear of the exit button in the corner. */
const EXIT_BUTTON_CLEARANCE = 44;
const SHEET_CONTENT_HEIGHT = 476;
const MAX_SHEET_HEIGHT_RATIO = 0.62;
const MAX_SHEET_WIDTH = 480;
const SIDE_SHEET_WIDTH = 390;
const MAX_SIDE_SHEET_WIDTH_RATIO = 0.56;

/** Where the centre of the cards is, relative to the centre of the window, and their scale. */
export type CardsTransform = { x: number; y: number; scale: number };

type ClockLayout = {
  isLandscape: boolean;
  cardHeight: number;
  /** The lower edge of the cards, before any transform. */
  timerTop: number;
  /** At the bottom in portrait and at the right in landscape, so it never covers the cards. */
  sheet: Rect;
  closedTransform: CardsTransform;
  openTransform: CardsTransform;
};

function getSheetRect({ width, height }: Size, insets: Insets, isLandscape: boolean): Rect {
  const sheetWidth = isLandscape
    ? Math.min(SIDE_SHEET_WIDTH, width * MAX_SIDE_SHEET_WIDTH_RATIO)
    : Math.min(MAX_SHEET_WIDTH, width);
  const sheetHeight = Math.min(
    SHEET_CONTENT_HEIGHT + insets.bottom,
    isLandscape ? height - insets.top - MARGIN / 2 : height * MAX_SHEET_HEIGHT_RATIO,
  );
  const freeWidth = width - sheetWidth;
  return {
    left: isLandscape ? freeWidth - Math.max(insets.right, MARGIN / 2) : freeWidth / 2,
    top: height - sheetHeight,
    width: sheetWidth,
    height: sheetHeight,
  };
}

/** The size of both cards together, in card heights. */
export function getCardsSize(isLandscape: boolean): Size {
  return isLandscape
    ? { width: 2 * CARD_ASPECT_RATIO + CARD_GAP_RATIO, height: 1 }
    : { width: CARD_ASPECT_RATIO, height: 2 + CARD_GAP_RATIO };
}

/** The largest card height at which both cards fit in an area, with a margin. */
function fitCardHeight(width: number, height: number, isLandscape: boolean): number {
  const cardsSize = getCardsSize(isLandscape);
  return Math.min((width - 2 * MARGIN) / cardsSize.width, (height - 2 * MARGIN) / cardsSize.height);
}

export function calculateClockLayout(window: Size, insets: Insets, hasTimer: boolean): ClockLayout {
  const { width, height } = window;
  const isLandscape = width > height;
  const sheet = getSheetRect(window, insets, isLandscape);
  const timerHeight = hasTimer ? TIMER_ROW_HEIGHT : 0;

  // The larger inset applies to both sides, which keeps the cards centred.
  const horizontalInset =
    Math.max(insets.left, insets.right) + (isLandscape ? EXIT_BUTTON_CLEARANCE : MARGIN / 2);
  const verticalInset =
    Math.max(insets.top, insets.bottom) + (isLandscape ? 0 : EXIT_BUTTON_CLEARANCE);
  const safeWidth = width - 2 * horizontalInset;
  const safeHeight = height - 2 * verticalInset - timerHeight;
  // An even height puts the hinge on a whole point.
  const cardHeight = 2 * Math.floor(fitCardHeight(safeWidth, safeHeight, isLandscape) / 2);

  const right = isLandscape ? sheet.left : width - insets.right;
  const bottom = isLandscape ? height - insets.bottom : sheet.top;
  const openCardHeight = fitCardHeight(right - insets.left, bottom - insets.top, isLandscape);

  return {
    isLandscape,
    cardHeight,
    timerTop: (height + cardHeight * getCardsSize(isLandscape).height) / 2,
    sheet,
    closedTransform: { x: 0, y: -timerHeight / 2, scale: 1 },
    openTransform: {
      x: (insets.left + right - width) / 2,
      y: (insets.top + bottom - height) / 2,
      scale: Math.min(1, openCardHeight / cardHeight),
    },
  };
}
