import { PixelRatio } from 'react-native';

import { formatPeriodLabel } from '@/lib/stats/format-stats';
import { countCharacters } from '@/lib/text/count-characters';
import { createCountFigure } from '@/lib/text/count-figure';
import { formatCount } from '@/lib/text/format-count';
import { formatLocalDate } from '@/lib/time/format-time';
import { SHARE_IMAGE_SIZE, type ShareSummary } from '@/services/use-cases/share-card';

export type TemplateProps = { summary: ShareSummary };

type CardFigure = { value: string; label: string };

/** Templates are designed on a grid of this many units. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;
export const CARD_INSET = 24;

const MAX_FULL_SIZE_LENGTH = 15;

/**
 * Converts grid units to points such that the card is as many device pixels wide as the exported
 * image. view-shot on Android draws a view at its own size and then resamples, which would blur it.
 */
export function toPoints(units: number): number {
  return (units * SHARE_IMAGE_SIZE.widthPx) / CARD_WIDTH / PixelRatio.get();
}

/** `maxSize` for a short value; a longer one shrinks in proportion, down to `minSize`. */
export function fitFontSize(value: string, maxSize: number, minSize: number): number {
  const scale = Math.min(MAX_FULL_SIZE_LENGTH / countCharacters(value), 1);
  return Math.max(maxSize * scale, minSize);
}

/** A date, never "Today", because the image outlives the day. */
export function formatCardPeriod({ period, range, today }: ShareSummary): string {
  return period === 'day' ? formatLocalDate(today) : formatPeriodLabel(period, range, today);
}

export function listCardFigures({
  sessionCount,
  currentStreak,
  topSubjectName,
}: ShareSummary): CardFigure[] {
  return [
    createCountFigure(sessionCount, 'session'),
    { value: formatCount(currentStreak, 'day'), label: 'streak' },
    { value: topSubjectName ?? 'None yet', label: 'top subject' },
  ];
}
