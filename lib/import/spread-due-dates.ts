import { addCalendarDays, toLocalDate, toTimestamp } from '@/lib/time/local-date';

export const DAILY_PACES = ['all', 20, 50] as const;

/** How many imported cards first become due on each day. */
export type DailyPace = (typeof DAILY_PACES)[number];

const MAX_UNPACED_CARD_COUNT = 100;

export function shouldOfferPace(cardCount: number): boolean {
  return cardCount > MAX_UNPACED_CARD_COUNT;
}

/**
 * Returns the first due time of each card in epoch milliseconds: `now` for the first day's cards,
 * then the local start of each following calendar day.
 */
export function spreadDueDates(cardCount: number, pace: DailyPace, now: number): number[] {
  const dueTimes = new Array<number>(cardCount).fill(now);
  if (pace === 'all') return dueTimes;
  const today = toLocalDate(now);
  for (let index = pace; index < cardCount; index += pace) {
    dueTimes.fill(toTimestamp(addCalendarDays(today, index / pace)), index, index + pace);
  }
  return dueTimes;
}
