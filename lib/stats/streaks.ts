import { toDayNumber } from '@/lib/time/local-date';

export type Streaks = { currentStreak: number; bestStreak: number };

/**
 * The current streak is the run of consecutive study days that ends today or yesterday.
 * `localDates` may be unordered, repeat, and include dates after `today`.
 */
export function calculateStreaks(localDates: string[], today: string): Streaks {
  const todayNumber = toDayNumber(today);
  const dayNumbers = [...new Set(localDates.map(toDayNumber))].sort((a, b) => a - b);

  let currentStreak = 0;
  let bestStreak = 0;
  let runLength = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of dayNumbers) {
    runLength = dayNumber === previousDayNumber + 1 ? runLength + 1 : 1;
    bestStreak = Math.max(bestStreak, runLength);
    if (dayNumber === todayNumber - 1 || dayNumber === todayNumber) currentStreak = runLength;
    previousDayNumber = dayNumber;
  }
  return { currentStreak, bestStreak };
}
